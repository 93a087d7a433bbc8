export { runScheduledChecks } from './runScheduledChecks';
