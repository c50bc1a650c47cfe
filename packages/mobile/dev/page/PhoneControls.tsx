// Rotates the simulated phone and moves the app to the background.
import { simulatorStore, useSimulator } from '../simulatorStore';
import SegmentedControl from './SegmentedControl';

const SKIPPED_MINUTES = 10;

function advanceWallClock() {
  simulatorStore.setState(state => ({
    wallClockOffsetMs: state.wallClockOffsetMs + SKIPPED_MINUTES * 60_000,
  }));
}

export default function PhoneControls() {
  const appState = useSimulator(state => state.appState);

  return (
    <section>
      <SegmentedControl
        name="orientation"
        label="Rotation"
        options={{ landscape: 'Landscape', portrait: 'Portrait' }}
      />
      <SegmentedControl
        name="appState"
        label="App state"
        options={{ foreground: 'Foreground', background: 'Background' }}
      />
      {appState === 'background' && (
        <button onClick={advanceWallClock}>
          Move the clock on {SKIPPED_MINUTES} minutes
        </button>
      )}
    </section>
  );
}
