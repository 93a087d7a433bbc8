export { ClientLogsScreen as default } from '@/src/screens/logs/ClientLogsScreen';
