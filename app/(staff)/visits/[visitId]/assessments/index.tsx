export { VisitAssessmentsScreen as default } from '@/src/screens/assessments/VisitAssessmentsScreen';
