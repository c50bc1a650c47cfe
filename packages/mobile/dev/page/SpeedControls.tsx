// Selects the speed that the location fixes report.
import { simulatorStore, useSimulator } from '../simulatorStore';
import SegmentedControl from './SegmentedControl';

const MAX_SPEED_KMH = 130;

export default function SpeedControls() {
  const speedSource = useSimulator(state => state.speedSource);
  const cameraSource = useSimulator(state => state.cameraSource);
  const speedKmh = useSimulator(state => state.fixedSpeedKmh);

  return (
    <section>
      <SegmentedControl
        name="speedSource"
        label="Speed"
        options={{
          street: 'Follow street',
          fixed: 'Set value',
          none: 'No signal',
        }}
      />
      {speedSource === 'fixed' && (
        <div className="slider">
          <input
            type="range"
            aria-label="Speed in km/h"
            max={MAX_SPEED_KMH}
            value={speedKmh}
            onChange={({ target }) =>
              simulatorStore.setState({ fixedSpeedKmh: target.valueAsNumber })
            }
          />
          <span>{speedKmh} km/h</span>
        </div>
      )}
      {speedSource === 'street' && cameraSource !== 'street' && (
        <p>This camera has no speed to follow. Set a value.</p>
      )}
    </section>
  );
}
