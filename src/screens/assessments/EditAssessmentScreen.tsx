import { AssessmentForm } from './AssessmentForm';
import { AssessmentLoader } from './AssessmentLoader';

export function EditAssessmentScreen() {
  return (
    <AssessmentLoader
      title="Edit assessment"
      renderScreen={(assessment) => <AssessmentForm assessment={assessment} />}
    />
  );
}
