export { VisitRecordsScreen as default } from '@/src/screens/visit-records/VisitRecordsScreen';
