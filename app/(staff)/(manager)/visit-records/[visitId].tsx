export { VisitRecordScreen as default } from '@/src/screens/visit-records/VisitRecordScreen';
