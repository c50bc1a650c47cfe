// Corrects how much of a drive counts as night driving.
import { useState } from 'react';
import { formatDuration } from '@gapwise/shared/session/format';
import AppText from '../AppText';
import SegmentedControl from '../SegmentedControl';
import Stepper from '../Stepper';

interface NightTimeFieldProps {
  nightSec: number | null;
  durationSec: number;
  onChange(nightSec: number): void;
}

const PERIOD_LABELS = { day: 'Day', both: 'Part night', night: 'Night' };
const STEP_SEC = 60;

function getPeriod(nightSec: number | null, durationSec: number) {
  if (nightSec === null) {
    return null;
  }
  if (nightSec === 0) {
    return 'day';
  }
  return nightSec >= durationSec ? 'night' : 'both';
}

export default function NightTimeField({
  nightSec,
  durationSec,
  onChange,
}: NightTimeFieldProps) {
  const period = getPeriod(nightSec, durationSec);
  const isPartial = nightSec !== null && period === 'both';
  // Returning to "Part night" restores the measured split.
  const [initialPartialSec] = useState(
    isPartial ? nightSec : Math.round(durationSec / 2)
  );
  const nightSecByPeriod = {
    day: 0,
    both: initialPartialSec,
    night: durationSec,
  };

  return (
    <>
      <SegmentedControl
        label="Day or night"
        optionLabels={PERIOD_LABELS}
        value={period}
        onChange={choice => onChange(nightSecByPeriod[choice])}
      />
      {isPartial && (
        <Stepper
          name="night time"
          value={nightSec}
          min={0}
          max={durationSec}
          step={STEP_SEC}
          onChange={onChange}
        >
          <AppText>{formatDuration(nightSec)} at night</AppText>
        </Stepper>
      )}
    </>
  );
}
