import { TRAVEL_MODE_LABELS } from '../geo/travel';
import type { FieldGroup } from '../schema/mergeEdits';
import { ROLE_LABELS } from './staff';
import type { StaffDetails } from './staffDetails';

export const STAFF_FIELD_GROUPS: FieldGroup<StaffDetails>[] = [
  { label: 'Full name', keys: ['displayName'], formatValue: ({ displayName }) => displayName },
  { label: 'E-mail address', keys: ['email'], formatValue: ({ email }) => email },
  { label: 'Phone', keys: ['phone'], formatValue: ({ phone }) => phone },
  { label: 'Role', keys: ['role'], formatValue: ({ role }) => ROLE_LABELS[role] },
  {
    label: 'Travels by',
    keys: ['travelMode'],
    formatValue: ({ travelMode }) => TRAVEL_MODE_LABELS[travelMode],
  },
];
