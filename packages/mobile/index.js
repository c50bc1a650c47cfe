// Phone entry: hands the device's services to App.
import { createElement } from 'react';
import { AppRegistry } from 'react-native';
import App from './App';
import { name as appName } from './app.json';
import { phoneServices } from './src/services/phoneServices';

function PhoneApp() {
  return createElement(App, { services: phoneServices });
}

AppRegistry.registerComponent(appName, () => PhoneApp);
