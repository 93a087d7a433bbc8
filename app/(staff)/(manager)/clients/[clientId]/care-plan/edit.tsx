export { EditCarePlanScreen as default } from '@/src/screens/care-plan/EditCarePlanScreen';
