import type { Control } from 'react-hook-form';
import type * as z from 'zod';

import { DEFAULT_GEOFENCE_METERS, type Client } from '@/src/domain/clients/client';
import type { ClientDetails, clientDetailsSchema } from '@/src/domain/clients/clientDetails';

type ClientFormValues = z.input<typeof clientDetailsSchema>;

export interface ClientFieldsProps {
  control: Control<ClientFormValues, unknown, ClientDetails>;
}

/** Absent text is an empty string, so that typing and deleting it leaves the form clean. */
export function toClientFormValues(id: string, client: Client | null): ClientFormValues {
  return {
    id,
    name: client?.name ?? '',
    address: client?.address ?? '',
    geofenceMeters: client?.geofenceMeters ?? DEFAULT_GEOFENCE_METERS,
    phone: client?.phone ?? '',
    preferredName: client?.preferredName ?? '',
    dateOfBirth: client?.dateOfBirth ?? null,
    warnings: client?.warnings ?? [],
    accessNotes: client?.accessNotes ?? '',
    keySafeCode: client?.keySafeCode ?? '',
    contacts: client?.contacts ?? [],
  };
}
