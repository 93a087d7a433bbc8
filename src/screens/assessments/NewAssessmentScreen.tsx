import { AssessmentForm } from './AssessmentForm';

export function NewAssessmentScreen() {
  return <AssessmentForm assessment={null} />;
}
