import { QueryPlaceholder } from '@/src/components/data/QueryPlaceholder';
import { AdjustmentSheet } from '@/src/components/pay/AdjustmentSheet';
import { ModalSheet } from '@/src/components/shared/ModalSheet';
import { CloseVisitSheet } from '@/src/components/visit-records/CloseVisitSheet';
import { formatRecordedTime } from '@/src/domain/pay/formatPay';
import {
  getRecordedMinutes,
  getSuggestedMinutes,
  type TimesheetReview,
} from '@/src/domain/pay/timesheetReview';
import { VISITS } from '@/src/domain/visits/visit';
import { useLiveDocument } from '@/src/hooks/useLiveDocument';

/** Closes a visit that is in progress, and adjusts any other. */
export function CorrectionSheet({
  review,
  onClose,
}: {
  review: TimesheetReview;
  onClose: () => void;
}) {
  const isInProgress = review.kind === 'in_progress';
  const visit = useLiveDocument(VISITS, isInProgress ? review.visitId : null);

  if (visit.data) return <CloseVisitSheet visit={visit.data} onClose={onClose} />;
  if (isInProgress) {
    return (
      <ModalSheet title="Close this visit?" onClose={onClose}>
        <QueryPlaceholder queries={[visit]} />
      </ModalSheet>
    );
  }
  return (
    <AdjustmentSheet
      subtitle={formatRecordedTime(getRecordedMinutes(review), review.plannedMinutes)}
      staffId={review.staffId}
      visit={review}
      reviewKind={review.kind}
      initialMinutes={getSuggestedMinutes(review)}
      onClose={onClose}
    />
  );
}
