export { VisitScreen as default } from '@/src/screens/visit/VisitScreen';
