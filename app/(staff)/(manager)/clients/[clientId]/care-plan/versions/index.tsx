export { CarePlanHistoryScreen as default } from '@/src/screens/care-plan/CarePlanHistoryScreen';
