// The trend of reds in the car's path, or of spacing, over recent sessions.
import { useState } from 'react';
import { Circle } from 'react-native-svg';
import type { LogEntry } from '@gapwise/shared/session/logEntry';
import {
  computeTrend,
  TREND_WINDOW_SIZE,
  type TrendPoint,
} from '@gapwise/shared/session/practiceLog';
import { usePalette } from '../../context/PaletteContext';
import {
  getAxisMaximum,
  getPlotY,
  getSlotX,
} from '../../helpers/chartGeometry';
import {
  CHARTED_SESSION_COUNT,
  getSessionAxisLabels,
} from '../../helpers/sessionAxis';
import ChartFrame from '../charts/ChartFrame';
import DataLine from '../charts/DataLine';
import Hint from '../Hint';
import Section from '../Section';
import SegmentedControl from '../SegmentedControl';

interface TrendProps {
  entries: LogEntry[];
}

const METRICS = {
  reds: {
    axisTitle: 'Reds in your path while moving, per 10 min',
    maxValue: null,
    advice: 'Lower is better.',
    getValue: (point: TrendPoint) => point.inPathRedsPerTenMinutes,
    formatValue: (value: number) => value.toFixed(1),
  },
  spacing: {
    axisTitle: '% of following time at 2 s or more',
    maxValue: 100,
    advice: 'Higher is better.',
    getValue: ({ goodGapFraction }: TrendPoint) =>
      goodGapFraction === null ? null : goodGapFraction * 100,
    formatValue: (value: number) => `${Math.round(value)}%`,
  },
};

type MetricName = keyof typeof METRICS;

export default function Trend({ entries }: TrendProps) {
  const palette = usePalette();
  const [metricName, setMetricName] = useState<MetricName>('reds');
  const metric = METRICS[metricName];
  const values = computeTrend(entries, CHARTED_SESSION_COUNT).map(
    metric.getValue
  );
  const latestValue = values[values.length - 1];
  const summary =
    latestValue === null
      ? 'Not measured on recent drives.'
      : `Now ${metric.formatValue(latestValue)}. ${metric.advice}`;

  return (
    <Section title="Trend">
      <SegmentedControl<MetricName>
        label="Trend"
        optionLabels={{ reds: 'Reds in path', spacing: 'Spacing' }}
        value={metricName}
        onChange={setMetricName}
      />
      <ChartFrame
        description={metric.axisTitle}
        valueAxis={{
          title: metric.axisTitle,
          maxValue: metric.maxValue ?? getAxisMaximum(values),
        }}
        horizontalLabels={getSessionAxisLabels(entries)}
      >
        {plot => (
          <>
            <DataLine plot={plot} values={values} slotCount={values.length} />
            {values.map(
              (value, index) =>
                value !== null && (
                  <Circle
                    key={index}
                    cx={getSlotX(plot, index, values.length)}
                    cy={getPlotY(plot, value)}
                    r={3}
                    fill={palette.accent}
                  />
                )
            )}
          </>
        )}
      </ChartFrame>
      <Hint>
        {summary} Each point covers up to {TREND_WINDOW_SIZE} drives, weighted
        by time.
      </Hint>
    </Section>
  );
}
