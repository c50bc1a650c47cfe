// A bar chart of the red events in each of the last 20 sessions.
import { Rect } from 'react-native-svg';
import type { LogEntry } from '@gapwise/shared/session/logEntry';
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
import Section from '../Section';

interface RedEventsChartProps {
  entries: LogEntry[];
}

const MAX_BAR_WIDTH = 28;
/** A session without reds still shows, as a green stub. */
const MIN_BAR_HEIGHT = 3;

export default function RedEventsChart({ entries }: RedEventsChartProps) {
  const palette = usePalette();
  const counts = entries
    .slice(0, CHARTED_SESSION_COUNT)
    .map(entry => entry.redCount)
    .reverse();
  return (
    <Section title="Red events per session">
      <ChartFrame
        description={`Red events per session, oldest first: ${counts.join(', ')}`}
        valueAxis={{ title: 'Reds', maxValue: getAxisMaximum(counts) }}
        horizontalLabels={getSessionAxisLabels(entries)}
      >
        {plot =>
          counts.map((count, index) => {
            const width = Math.min(
              MAX_BAR_WIDTH,
              (0.65 * plot.width) / counts.length
            );
            const height = Math.max(
              MIN_BAR_HEIGHT,
              getPlotY(plot, 0) - getPlotY(plot, count)
            );
            return (
              <Rect
                key={index}
                x={getSlotX(plot, index, counts.length) - width / 2}
                y={getPlotY(plot, 0) - height}
                width={width}
                height={height}
                rx={2}
                fill={count > 0 ? palette.red : palette.green}
              />
            );
          })
        }
      </ChartFrame>
    </Section>
  );
}
