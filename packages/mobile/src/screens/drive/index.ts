// Screens that use the camera.
export { default as LiveDriveScreen } from './LiveDriveScreen';
export { default as ScanScreen } from './ScanScreen';
