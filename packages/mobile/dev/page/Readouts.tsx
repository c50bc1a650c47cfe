// What the simulated phone has done, and how far the practice street has run.
import { useSimulator } from '../simulatorStore';

export default function Readouts() {
  const beepCount = useSimulator(state => state.beepCount);
  const vibrationCount = useSimulator(state => state.vibrationCount);
  const isKeptAwake = useSimulator(state => state.isKeptAwake);
  const streetTime = useSimulator(({ street }) =>
    street ? `${Math.floor(street.timeSec)} s` : '—'
  );

  return (
    <div className="readouts">
      <label>
        Beeps <output>{beepCount}</output>
      </label>
      <label>
        Vibrations <output>{vibrationCount}</output>
      </label>
      <label>
        Kept awake <output>{isKeptAwake ? 'Yes' : 'No'}</output>
      </label>
      <label>
        Street time <output aria-live="off">{streetTime}</output>
      </label>
    </div>
  );
}
