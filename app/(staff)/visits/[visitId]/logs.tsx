export { VisitLogsScreen as default } from '@/src/screens/logs/VisitLogsScreen';
