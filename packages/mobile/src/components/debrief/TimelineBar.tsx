// The timeline's bar: a mark for each event, over watched and unwatched time.
// Yellow marks are half height, so that the levels differ in shape too.
import { Path, Rect } from 'react-native-svg';
import type {
  Session,
  WarningEvent,
} from '@gapwise/shared/session/sessionSchema';
import { usePalette } from '../../context/PaletteContext';
import type { Plot } from '../../helpers/chartGeometry';

interface TimelineBarProps {
  plot: Plot;
  session: Session;
  selectedEvent: WarningEvent | undefined;
}

const MARGIN = 10;
const BAR_HEIGHT = 28;
const MARK_WIDTH = 3;
export const TIMELINE_BAND_HEIGHT = MARGIN + BAR_HEIGHT + 2;

export default function TimelineBar({
  plot,
  session,
  selectedEvent,
}: TimelineBarProps) {
  const palette = usePalette();
  const top = plot.top + plot.height + MARGIN;
  const bottom = top + BAR_HEIGHT;
  const durationMs = Math.max(1, session.durationSec) * 1000;
  const getX = (t: number) =>
    plot.left + plot.width * Math.min(1, t / durationMs);

  const buildMarkPath = (level: WarningEvent['level'], height: number) =>
    session.events
      .filter(event => event.level === level)
      .map(event => `M${getX(event.t).toFixed(1)} ${bottom}v${-height}`)
      .join('');

  return (
    <>
      <Rect
        x={plot.left}
        y={top}
        width={plot.width}
        height={BAR_HEIGHT}
        rx={3}
        fill={palette.watched}
      />
      <Path
        d={session.unwatchedSpans
          .map(
            ({ startMs, endMs }) =>
              `M${getX(startMs)} ${top}H${getX(endMs)}V${bottom}H${getX(startMs)}z`
          )
          .join('')}
        fill={palette.control}
      />
      <Path
        d={buildMarkPath('yellow', BAR_HEIGHT / 2)}
        stroke={palette.yellowMark}
        strokeWidth={MARK_WIDTH}
      />
      <Path
        d={buildMarkPath('red', BAR_HEIGHT)}
        stroke={palette.red}
        strokeWidth={MARK_WIDTH}
      />
      {selectedEvent && (
        <Path
          d={`M${getX(selectedEvent.t)} ${plot.top}V${top - 2}h4V${bottom + 1}h-8V${top - 2}h4`}
          fill="none"
          stroke={palette.text}
          strokeWidth={1.5}
          strokeLinejoin="round"
        />
      )}
    </>
  );
}
