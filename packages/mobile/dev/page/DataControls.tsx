// Loads a sample history or erases the app's data, then restarts the app.
import { useState } from 'react';
import { storage } from '../../src/services/storage';
import { loadSampleHistory } from '../sampleHistory';

const SAMPLE_SIZES = [
  { sessionCount: 1, caption: '1 session' },
  { sessionCount: 20, caption: '20 sessions' },
  { sessionCount: 1000, caption: '1,000 sessions' },
];

async function clearStorage() {
  await storage.removeMany(await storage.getAllKeys());
}

interface DataControlsProps {
  isAppRunning: boolean;
  onAppRunningChange(isAppRunning: boolean): void;
}

export default function DataControls({
  isAppRunning,
  onAppRunningChange,
}: DataControlsProps) {
  const [error, setError] = useState<string | null>(null);

  // The app is stopped meanwhile, so that it cannot overwrite the change.
  async function changeStorage(applyChange: () => Promise<void>) {
    setError(null);
    onAppRunningChange(false);
    try {
      await applyChange();
    } catch (cause) {
      setError(`The app’s data could not be changed. ${cause}`);
    }
    onAppRunningChange(true);
  }

  return (
    <section>
      <fieldset disabled={!isAppRunning}>
        <legend>Load sample history</legend>
        <div className="button-row">
          {SAMPLE_SIZES.map(({ sessionCount, caption }) => (
            <button
              key={sessionCount}
              onClick={() =>
                changeStorage(() => loadSampleHistory(storage, sessionCount))
              }
            >
              {caption}
            </button>
          ))}
        </div>
      </fieldset>
      <button
        className="destructive"
        disabled={!isAppRunning}
        onClick={() => changeStorage(clearStorage)}
      >
        Reset app data
      </button>
      {error && <p role="alert">{error}</p>}
    </section>
  );
}
