export { NewAssessmentScreen as default } from '@/src/screens/assessments/NewAssessmentScreen';
