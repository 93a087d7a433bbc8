import { getFirestore } from 'firebase-admin/firestore';
import { onDocumentCreated } from 'firebase-functions/firestore';
import { defineInt } from 'firebase-functions/params';

import { alertSchema } from '@/src/domain/alerts/alert';

import { createOrgDatabase } from '../shared/database';
import { notifyManagersOfAlert } from './notifyManagersOfAlert';

const minInstances = defineInt('ALERT_MIN_INSTANCES', {
  default: 1,
  description:
    'Instances of onAlertCreated to keep warm. With 0 there is no idle cost, and a cold start can delay an SOS.',
});

/** Handles the alerts that phones raise and those that the server raises. */
export const onAlertCreated = onDocumentCreated(
  { document: 'orgs/{orgId}/alerts/{alertId}', retry: true, minInstances },
  async ({ data, params }) => {
    if (!data?.exists) return;
    const database = createOrgDatabase(getFirestore(), params.orgId);
    await notifyManagersOfAlert(database, alertSchema.parse(data.data()));
  },
);
