import { compact } from 'es-toolkit/array/compact';

import { QueryPlaceholder } from '@/src/components/data/QueryPlaceholder';
import { AdjustmentSheet } from '@/src/components/pay/AdjustmentSheet';
import { ModalSheet } from '@/src/components/shared/ModalSheet';
import { CloseVisitSheet } from '@/src/components/visit-records/CloseVisitSheet';
import { formatHours, formatRecordedTime } from '@/src/domain/pay/formatPay';
import { TIMESHEET_LINES } from '@/src/domain/pay/timesheetLine';
import {
  getRecordedMinutes,
  getSuggestedMinutes,
  type TimesheetReview,
} from '@/src/domain/pay/timesheetReview';
import { formatShortDay } from '@/src/domain/time/format';
import { VISITS } from '@/src/domain/visits/visit';
import { useGetStaffName } from '@/src/hooks/useGetStaffName';
import { useLiveDocument } from '@/src/hooks/useLiveDocument';

/** Closes a visit that is in progress, and adjusts any other. */
export function ReviewCorrectionSheet({
  review,
  onClose,
}: {
  review: TimesheetReview;
  onClose: () => void;
}) {
  const { kind, visitId, staffId } = review;
  const carerName = useGetStaffName()(staffId);
  const visit = useLiveDocument(VISITS, kind === 'in_progress' ? visitId : null);
  const line = useLiveDocument(TIMESHEET_LINES, kind === 'rejection' ? visitId : null);

  if (visit.data) return <CloseVisitSheet visit={visit.data} onClose={onClose} />;
  if (kind === 'in_progress' || (kind === 'rejection' && line.data === undefined)) {
    return (
      <ModalSheet title="Check this visit" onClose={onClose}>
        <QueryPlaceholder queries={[visit, line]} />
      </ModalSheet>
    );
  }

  const existingLine = line.data?.staffId === staffId ? line.data : null;
  const recordedTime = existingLine
    ? `${formatHours(existingLine.workedMinutes)} is already on the timesheet`
    : formatRecordedTime(getRecordedMinutes(review), review.plannedMinutes);
  return (
    <AdjustmentSheet
      subtitle={compact([`${carerName} · ${formatShortDay(review.date)}`, recordedTime]).join('\n')}
      staffId={staffId}
      visit={review}
      reviewKind={kind}
      initialMinutes={getSuggestedMinutes(review, kind === 'line' || existingLine !== null)}
      onClose={onClose}
    />
  );
}
