export { ClientAssessmentsScreen as default } from '@/src/screens/assessments/ClientAssessmentsScreen';
