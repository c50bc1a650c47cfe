// Browser entry of the app: renders App with the stand-in services.
import { createRoot } from 'react-dom/client';
import App from '../App';
import { services } from './services';

const root = createRoot(document.getElementById('root')!);
root.render(<App services={services} />);

// The simulator store outlives this iframe, so release the subscriptions to it.
window.addEventListener('pagehide', () => root.unmount());
