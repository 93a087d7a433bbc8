import { CLIENTS } from '@/src/domain/clients/client';
import { PREVIEW_IMPORT } from '@/src/domain/imports/importCallables';
import { VISIT_SERIES } from '@/src/domain/rota/visitSeries';
import type { CollectionDefinition } from '@/src/domain/schema/collection';
import { STAFF } from '@/src/domain/staff/staff';
import { toLocalDate } from '@/src/domain/time/zonedTime';

import { geocodeAddresses } from '../geocoding/geocodeAddresses';
import { createManagerCallable } from '../shared/callable';
import { getEntities } from '../shared/snapshots';
import { previewClients } from './preview/previewClients';
import { previewStaff } from './preview/previewStaff';
import { previewVisits } from './preview/previewVisits';

/**
 * The server parses the file because read-excel-file inflates a worksheet of over 512 kB in a
 * Worker, which Hermes lacks. A 5 MB workbook inflates to tens of megabytes, hence the options.
 */
export const previewImport = createManagerCallable(
  PREVIEW_IMPORT,
  async ({ kind, fileName, contentBase64 }, { database, organisation, now }) => {
    const file = { name: fileName, bytes: Buffer.from(contentBase64, 'base64') };
    const today = toLocalDate(now, organisation.timeZone);
    const readCollection = async <Entity>(definition: CollectionDefinition<Entity>) =>
      getEntities(await database.getCollection(definition).get());

    switch (kind) {
      case 'staff':
        return previewStaff(file, await readCollection(STAFF));
      case 'clients': {
        const storedClients = await readCollection(CLIENTS);
        return previewClients(file, { storedClients, today, geocodeAddresses });
      }
      case 'visits': {
        const [clients, staff, storedSeries] = await Promise.all([
          readCollection(CLIENTS),
          readCollection(STAFF),
          readCollection(VISIT_SERIES),
        ]);
        return previewVisits(file, { clients, staff, storedSeries, today });
      }
    }
  },
  { memory: '1GiB', concurrency: 1 },
);
