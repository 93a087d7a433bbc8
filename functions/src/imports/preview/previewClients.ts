import { compact, zip } from 'es-toolkit';

import type { Client } from '@/src/domain/clients/client';
import { MAX_WARNING_COUNT, type ClientDetails } from '@/src/domain/clients/clientDetails';
import { formatWarning } from '@/src/domain/clients/formatClient';
import { MAX_ADDRESS_LENGTH, type GeocodeResult } from '@/src/domain/geo/geocoding';
import type { ImportPreview } from '@/src/domain/imports/importPreview';
import type { LocalDate } from '@/src/domain/schema/fields';
import { formatDateWithYear } from '@/src/domain/time/format';

import { assertDayFirstDates } from '../cells/dates';
import { getFullName } from '../cells/names';
import { getClientIdentity, isSameClient } from '../duplicates';
import type { SpreadsheetFile } from '../spreadsheet/readSheets';
import { readTable } from '../spreadsheet/readTable';
import { buildPreview, type RowOutcome } from './buildPreview';
import {
  createClientRowSchema,
  getClientRowWarnings,
  getFullAddress,
  toClientDetails,
  type ClientColumnKey,
  type ClientRow,
} from './clientRow';
import { CLIENT_COLUMNS } from './columns';

interface ClientPreviewContext {
  storedClients: readonly Client[];
  today: LocalDate;
  geocodeAddresses: (addresses: string[]) => Promise<(GeocodeResult | null)[]>;
}

export async function previewClients(
  file: SpreadsheetFile,
  { storedClients, today, geocodeAddresses }: ClientPreviewContext,
): Promise<ImportPreview> {
  const table = await readTable(file, CLIENT_COLUMNS);
  assertDayFirstDates(table.rows, 'dateOfBirth');

  const addresses = table.rows
    .map((row) => getFullAddress(row.cells))
    .filter((address) => address.length <= MAX_ADDRESS_LENGTH);
  const locationsByAddress = new Map(zip(addresses, await geocodeAddresses(addresses)));
  const knownClientsByName = Map.groupBy(
    storedClients.map((client) => ({
      ...getClientIdentity(client),
      skipReason: describeStoredClient(client),
    })),
    (client) => client.nameKey,
  );

  function evaluateRow(row: ClientRow, rowNumber: number): RowOutcome<ClientColumnKey> {
    const details = toClientDetails(row);
    const identity = getClientIdentity(details);
    const sameNameClients = knownClientsByName.get(identity.nameKey) ?? [];
    const duplicate = sameNameClients.find((client) => isSameClient(client, identity));
    if (duplicate) return { status: 'skipped', reason: duplicate.skipReason };

    const location = locationsByAddress.get(details.address);
    if (!location) {
      const message =
        'This address can’t be found. Check the postcode, and add the town and county';
      return { status: 'invalid', key: 'address', message };
    }
    if (details.warnings.length > MAX_WARNING_COUNT) {
      const message = `List up to ${MAX_WARNING_COUNT} allergies and warnings in all`;
      return { status: 'invalid', key: 'allergies', message };
    }

    knownClientsByName.set(identity.nameKey, [
      ...sameNameClients,
      { ...identity, skipReason: `Same client as row ${rowNumber}` },
    ]);
    const { lat, lng, precision: pinPrecision } = location;
    return {
      status: 'new',
      summary: formatSummary(details),
      warnings: compact([
        sameNameClients.length > 0 &&
          'Another client has this name. Check they are different people',
        ...getClientRowWarnings(row),
      ]),
      record: { kind: 'clients', details: { ...details, lat, lng, pinPrecision } },
    };
  }

  const schema = createClientRowSchema(today);
  return buildPreview(table, { schema, getTitle: getFullName, evaluateRow });
}

function describeStoredClient({ archived, address }: Client): string {
  return archived
    ? 'Already a client, but archived. Restore them from the Archived list'
    : `Already a client, at ${address}`;
}

function formatSummary({ address, dateOfBirth, phone, warnings }: ClientDetails): string {
  const summaryParts = compact([
    dateOfBirth && `Born ${formatDateWithYear(dateOfBirth)}`,
    phone,
    ...warnings.map(formatWarning),
  ]);
  return compact([address, summaryParts.join(' · ')]).join('\n');
}
