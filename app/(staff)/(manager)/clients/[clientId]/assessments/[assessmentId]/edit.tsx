export { EditAssessmentScreen as default } from '@/src/screens/assessments/EditAssessmentScreen';
