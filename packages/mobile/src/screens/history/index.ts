// Screens that review drives.
export { default as SessionDetailScreen } from './SessionDetailScreen';
export { default as StatisticsScreen } from './StatisticsScreen';
export { default as SummaryScreen } from './SummaryScreen';
