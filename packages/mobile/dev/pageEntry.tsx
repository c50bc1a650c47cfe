// Entry of the dev page that holds the app's iframe and the control panel.
import { createRoot } from 'react-dom/client';
import DevPage from './page/DevPage';
import { simulatorStore } from './simulatorStore';

// A hidden tab has throttled timers, which the app would report as a fault.
document.addEventListener('visibilitychange', () =>
  simulatorStore.setState({
    appState: document.hidden ? 'background' : 'foreground',
  })
);

createRoot(document.getElementById('root')!).render(<DevPage />);
