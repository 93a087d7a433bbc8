import { getFirestore } from 'firebase-admin/firestore';
import { onDocumentWritten } from 'firebase-functions/firestore';

import { availabilitySchema } from '@/src/domain/availability/availability';
import { isOwnUnavailability } from '@/src/domain/availability/conflicts';

import { loadOrgContext } from '../shared/context';
import { reportConflict } from './reportConflict';

export const onAvailabilityWritten = onDocumentWritten(
  { document: 'orgs/{orgId}/availability/{availabilityId}', retry: true },
  async ({ data, params }) => {
    if (!data?.after.exists) return;
    if (!isOwnUnavailability(availabilitySchema.parse(data.after.data()))) return;
    await reportConflict(await loadOrgContext(getFirestore(), params.orgId), params.availabilityId);
  },
);
