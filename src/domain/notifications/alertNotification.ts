import { ALERT_CATEGORY_LABELS, type Alert, type AlertCategory } from '../alerts/alert';
import type { StaffNotification } from './notification';

type NotificationText = Pick<StaffNotification, 'title' | 'body'>;

/** Returns the managers' notification of a new alert. `carerName` is null if it has no carer. */
export function buildAlertNotification(
  { id, category }: Pick<Alert, 'id' | 'category'>,
  carerName: string | null,
): NotificationText & Pick<StaffNotification, 'id' | 'kind' | 'route'> {
  return {
    id: `alert-${id}`,
    kind: category === 'sos' ? 'sos' : 'alert',
    route: `/alerts/${id}`,
    ...getNotificationText(category, carerName),
  };
}

function getNotificationText(category: AlertCategory, carerName: string | null): NotificationText {
  const name = carerName ?? 'A carer';
  switch (category) {
    case 'sos':
      return { title: `SOS: ${name} needs help`, body: 'See where they are and call them now.' };
    case 'cannot_start':
      return { title: `${name} can’t start a visit`, body: 'They are waiting for your help.' };
    case 'no_answer':
      return { title: ALERT_CATEGORY_LABELS.no_answer, body: `${name} can’t get in for a visit.` };
    case 'visit_missed':
      return {
        title: 'A visit was missed',
        body: carerName
          ? `${carerName} did not check in, or has no signal.`
          : 'No carer was assigned to it.',
      };
    case 'carer_overdue':
      return { title: `${name} is overdue`, body: 'Their visit has not ended. Check on them.' };
    // These categories are themselves health details, so the text does not name them.
    case 'fall':
    case 'medication':
    case 'safeguarding':
    case 'health_concern':
      return { title: `${name} raised an alert`, body: 'Open it to see what happened.' };
  }
}
