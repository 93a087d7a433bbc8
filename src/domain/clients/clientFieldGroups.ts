import { formatMeters } from '../geo/formatDistance';
import type { FieldGroup } from '../schema/mergeEdits';
import { formatDateWithYear } from '../time/format';
import type { ClientDetails, ClientPin } from './clientDetails';
import { formatWarning } from './formatClient';

export const CLIENT_FIELD_GROUPS: FieldGroup<ClientDetails & ClientPin>[] = [
  { label: 'Full name', keys: ['name'], formatValue: ({ name }) => name },
  {
    label: 'Address and map pin',
    keys: ['address', 'lat', 'lng', 'pinPrecision'],
    formatValue: ({ address }) => address,
  },
  {
    label: 'Distance for starting a visit',
    keys: ['geofenceMeters'],
    formatValue: ({ geofenceMeters }) => formatMeters(geofenceMeters),
  },
  { label: 'Phone', keys: ['phone'], formatValue: ({ phone }) => phone },
  {
    label: 'Likes to be called',
    keys: ['preferredName'],
    formatValue: ({ preferredName }) => preferredName,
  },
  {
    label: 'Date of birth',
    keys: ['dateOfBirth'],
    formatValue: ({ dateOfBirth }) => dateOfBirth && formatDateWithYear(dateOfBirth),
  },
  {
    label: 'Warnings',
    keys: ['warnings'],
    formatValue: ({ warnings }) => warnings.map(formatWarning).join(', '),
  },
  { label: 'Access notes', keys: ['accessNotes'], formatValue: ({ accessNotes }) => accessNotes },
  { label: 'Key-safe code', keys: ['keySafeCode'], formatValue: ({ keySafeCode }) => keySafeCode },
  {
    label: 'Contacts',
    keys: ['contacts'],
    formatValue: ({ contacts }) => contacts.map(({ name, phone }) => `${name} ${phone}`).join(', '),
  },
];
