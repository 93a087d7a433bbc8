import { compact } from 'es-toolkit/array/compact';

import { CANNOT_START_REASON_LABELS, type Alert } from './alert';
import { OVERDUE_THRESHOLD_MINUTES } from './serverAlert';

/** Returns what happened, for a manager. It is empty if the category is all that is known. */
export function describeAlert(alert: Alert): string {
  return compact([describeCause(alert), alert.description]).join(' ');
}

function describeCause({ category, carerId, cannotStartReason }: Alert): string | null {
  if (category === 'visit_missed') {
    return carerId
      ? 'No check-in had arrived by the end time.'
      : 'Nobody was assigned to the visit by its end time.';
  }
  if (category === 'carer_overdue') {
    return `The visit had not ended ${OVERDUE_THRESHOLD_MINUTES} minutes beyond its planned length.`;
  }
  return cannotStartReason && `${CANNOT_START_REASON_LABELS[cannotStartReason]}.`;
}
