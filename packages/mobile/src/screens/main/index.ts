// Home and the screens that set the app up.
export { default as AboutScreen } from './AboutScreen';
export { default as HomeScreen } from './HomeScreen';
export { default as SettingsScreen } from './SettingsScreen';
