export { saveSettings } from './saveSettings';
