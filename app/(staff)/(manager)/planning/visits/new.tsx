export { NewVisitScreen as default } from '@/src/screens/visit-form/NewVisitScreen';
