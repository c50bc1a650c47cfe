// What was measured on a drive. Summary and Session Detail share it.
import { memo } from 'react';
import { formatDuration } from '@gapwise/shared/session/format';
import { getWatchedSec } from '@gapwise/shared/session/sessionMetrics';
import type { Session } from '@gapwise/shared/session/sessionSchema';
import { formatDateAndTime } from '../../helpers/dates';
import Notice from '../Notice';
import Section from '../Section';
import DriveFigures from './DriveFigures';
import MomentList from './MomentList';
import SpacingFigures from './SpacingFigures';
import Timeline from './Timeline';
import TipList from './TipList';
import WarningCounts from './WarningCounts';

interface DebriefProps {
  session: Session;
}

/** Every drive has about this much unwatched time while the camera starts. */
const CAMERA_STARTUP_SEC = 2;

function Debrief({ session }: DebriefProps) {
  const watchedSec = getWatchedSec(session);
  const unwatchedSec = session.durationSec - watchedSec;
  const watchedPercent = Math.floor((100 * watchedSec) / session.durationSec);
  return (
    <>
      <Section title={formatDateAndTime(session.startedAt)}>
        <DriveFigures session={session} />
        {unwatchedSec > CAMERA_STARTUP_SEC && (
          <Notice
            message={`Gapwise watched ${watchedPercent}% of this drive. For ${formatDuration(unwatchedSec)} it had no clear view of the road.`}
          />
        )}
      </Section>
      <WarningCounts session={session} />
      <Timeline session={session} />
      <TipList session={session} />
      {session.events.length > 0 && <MomentList events={session.events} />}
      <SpacingFigures session={session} />
    </>
  );
}

// Typing in the log form must not redraw the timeline.
export default memo(Debrief);
