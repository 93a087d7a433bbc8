export { saveAssessment } from './saveAssessment';
export { saveCarePlan } from './saveCarePlan';
