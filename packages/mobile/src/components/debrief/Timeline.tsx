// The drive's timeline: speed above, events below. A touch reads out an event.
import { useState } from 'react';
import {
  convertKilometres,
  formatTimer,
  SPEED_UNIT_LABELS,
} from '@gapwise/shared/session/format';
import type { Session } from '@gapwise/shared/session/sessionSchema';
import { useSpeedUnit } from '../../context/AppContext';
import { getAxisMaximum } from '../../helpers/chartGeometry';
import ChartFrame from '../charts/ChartFrame';
import DataLine from '../charts/DataLine';
import Section from '../Section';
import EventReadout from './EventReadout';
import TimelineBar, { TIMELINE_BAND_HEIGHT } from './TimelineBar';
import TimelineLegend from './TimelineLegend';

interface TimelineProps {
  session: Session;
}

export default function Timeline({ session }: TimelineProps) {
  const unit = useSpeedUnit();
  const [selectedIndex, setSelectedIndex] = useState(-1);
  const { durationSec, events, speedTrace } = session;
  const speeds = (speedTrace?.speedsKmh ?? []).map(speedKmh =>
    speedKmh === null ? null : convertKilometres(speedKmh, unit)
  );
  const hasSpeed = speedTrace !== null && speeds.some(speed => speed !== null);

  function selectNearestEvent(fraction: number) {
    const distances = events.map(({ t }) =>
      Math.abs(t - fraction * durationSec * 1000)
    );
    setSelectedIndex(distances.indexOf(Math.min(...distances)));
  }

  return (
    <Section title="Timeline">
      <ChartFrame
        description="Timeline of speed and warnings"
        valueAxis={
          hasSpeed
            ? {
                title: `Speed, ${SPEED_UNIT_LABELS[unit]}`,
                maxValue: getAxisMaximum(speeds),
              }
            : null
        }
        horizontalLabels={[
          formatTimer(0),
          formatTimer(durationSec / 2),
          formatTimer(durationSec),
        ]}
        bandHeight={TIMELINE_BAND_HEIGHT}
        onTouch={selectNearestEvent}
      >
        {plot => (
          <>
            {hasSpeed && (
              <DataLine
                plot={plot}
                values={speeds}
                slotCount={durationSec / speedTrace.intervalSec}
              />
            )}
            <TimelineBar
              plot={plot}
              session={session}
              selectedEvent={events[selectedIndex]}
            />
          </>
        )}
      </ChartFrame>
      <TimelineLegend hasUnwatchedTime={session.unwatchedSpans.length > 0} />
      {events.length > 0 && (
        <EventReadout
          events={events}
          selectedIndex={selectedIndex}
          onSelect={setSelectedIndex}
        />
      )}
    </Section>
  );
}
