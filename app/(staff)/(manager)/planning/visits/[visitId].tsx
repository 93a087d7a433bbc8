export { EditVisitScreen as default } from '@/src/screens/visit-form/EditVisitScreen';
