// The dev page: the app in a phone outline, with the control panel beside it.
import { useState } from 'react';
import iconUrl from '../../src/assets/icon.svg';
import CameraControls from './CameraControls';
import DataControls from './DataControls';
import PermissionControls from './PermissionControls';
import PhoneControls from './PhoneControls';
import PhoneOutline from './PhoneOutline';
import Readouts from './Readouts';
import SpeedControls from './SpeedControls';
import './panel.css';

export default function DevPage() {
  const [isAppRunning, setIsAppRunning] = useState(true);

  return (
    <div className="page">
      <link rel="icon" href={iconUrl} />
      <main className="stage">
        <header className="heading">
          <img src={iconUrl} alt="" />
          <div>
            <h1>Gapwise preview</h1>
            <p>The real app and its detection model, on a simulated phone.</p>
          </div>
        </header>
        <PhoneOutline>
          {isAppRunning ? (
            <iframe title="Gapwise app" src="/app.html" />
          ) : (
            <div className="screen-cover">
              <strong>Updating the app’s data…</strong>
            </div>
          )}
        </PhoneOutline>
        <Readouts />
      </main>
      <aside className="panel" aria-label="Simulator controls">
        <CameraControls />
        <SpeedControls />
        <PermissionControls />
        <PhoneControls />
        <DataControls
          isAppRunning={isAppRunning}
          onAppRunningChange={setIsAppRunning}
        />
      </aside>
    </div>
  );
}
