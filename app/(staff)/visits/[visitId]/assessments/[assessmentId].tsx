export { VisitAssessmentScreen as default } from '@/src/screens/assessments/VisitAssessmentScreen';
