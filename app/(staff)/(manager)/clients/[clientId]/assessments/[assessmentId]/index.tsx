export { ClientAssessmentScreen as default } from '@/src/screens/assessments/ClientAssessmentScreen';
