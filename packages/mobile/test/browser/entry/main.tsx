// Entry for the browser journeys: the real App and storage on a scripted device.
import { AppRegistry } from 'react-native';
import App from '../../../App';
import '../../../dev/app.css';
import { loadSampleHistory } from '../../../dev/sampleHistory';
import { storage } from '../../../src/services/storage';
import {
  createTestDevice,
  type DeviceScript,
  type TestDevice,
} from '../../support/testDevice';

declare global {
  interface Window {
    initialScript?: Partial<DeviceScript>;
    device: TestDevice;
    loadSampleHistory(sessionCount: number): Promise<void>;
  }
}

window.device = createTestDevice(storage, window.initialScript);
window.loadSampleHistory = sessionCount =>
  loadSampleHistory(storage, sessionCount);

AppRegistry.registerComponent('Gapwise', () => App);
AppRegistry.runApplication('Gapwise', {
  rootTag: document.getElementById('root'),
  initialProps: { services: window.device.services },
});
