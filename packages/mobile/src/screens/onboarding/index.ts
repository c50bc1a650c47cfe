// Screens of the first launch.
export { default as SafetyNoticeScreen } from './SafetyNoticeScreen';
