export { CarePlanVersionScreen as default } from '@/src/screens/care-plan/CarePlanVersionScreen';
