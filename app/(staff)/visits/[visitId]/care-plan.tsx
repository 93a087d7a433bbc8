export { VisitCarePlanScreen as default } from '@/src/screens/care-plan/VisitCarePlanScreen';
