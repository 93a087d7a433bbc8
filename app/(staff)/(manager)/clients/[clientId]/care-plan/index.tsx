export { ClientCarePlanScreen as default } from '@/src/screens/care-plan/ClientCarePlanScreen';
