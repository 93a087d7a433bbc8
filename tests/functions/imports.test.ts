import { randomUUID } from 'node:crypto';

import { beforeEach, describe, expect, it } from 'vitest';

import { createAgency, type Agency } from '@/dev/fixtures/agency';
import { importFile, previewFile } from '@/dev/fixtures/agencyFiles';
import { buildSeriesDetails } from '@/dev/fixtures/rotaBuilders';
import type { SignedInUser } from '@/dev/fixtures/signedInUser';
import { buildCsvFile, buildWorkbookFile } from '@/dev/fixtures/spreadsheets';
import { AUDIT_EVENTS } from '@/src/domain/audit/auditEvent';
import { CLIENTS } from '@/src/domain/clients/client';
import { SAVE_IMPORT_CHUNK } from '@/src/domain/imports/importCallables';
import { getNewRecords, type ImportKind } from '@/src/domain/imports/importPreview';
import { VISIT_SERIES } from '@/src/domain/rota/visitSeries';
import type { CollectionDefinition } from '@/src/domain/schema/collection';
import { STAFF } from '@/src/domain/staff/staff';
import { VISITS } from '@/src/domain/visits/visit';

import { readEntities, readStaff } from './support/readRecords';
import { NOT_FOUND } from './support/refusals';
import { signInForTest } from './support/signIn';

const FILES = {
  staff: buildCsvFile(['Name,Email', `Zoë Lee,${randomUUID()}@example.com`]),
  clients: buildWorkbookFile({
    Clients: [
      ['Name', 'Address'],
      ['Joan Firth', '2 Oak Road, Leeds'],
    ],
  }),
  visits: buildCsvFile(['Client,Carer,Days,Start,End', 'Margaret Ellis,Amy Khan,Mon,9am,10am']),
};

let agency: Agency;
let manager: SignedInUser;

beforeEach(async () => {
  agency = await createAgency();
  await Promise.all([
    agency.addStaff({ displayName: 'Amy Khan' }),
    agency.addClient({ name: 'Margaret Ellis' }),
  ]);
  manager = await signInForTest(agency.manager);
});

async function previewRecords(kind: ImportKind) {
  return getNewRecords(await previewFile(manager, kind, FILES[kind]));
}

describe.each<[ImportKind, CollectionDefinition<unknown>, number]>([
  ['staff', STAFF, 2],
  ['clients', CLIENTS, 1],
  ['visits', VISIT_SERIES, 0],
])('importing %s', (kind, collection, initialCount) => {
  it('stores nothing for a preview', async () => {
    await previewRecords(kind);

    expect(await readEntities(agency, collection)).toHaveLength(initialCount);
  });

  it('saves a record', async () => {
    await importFile(manager, kind, FILES[kind]);

    expect(await readEntities(agency, collection)).toHaveLength(initialCount + 1);
  });

  it('skips every row of a file that was imported before', async () => {
    await importFile(manager, kind, FILES[kind]);

    const { rows } = await previewFile(manager, kind, FILES[kind]);

    expect(rows).toMatchObject([{ status: 'skipped' }]);
  });

  it('treats a repeated chunk as one request', async () => {
    const records = await previewRecords(kind);
    const firstOutput = await manager.callFunction(SAVE_IMPORT_CHUNK, { records });

    const secondOutput = await manager.callFunction(SAVE_IMPORT_CHUNK, { records });

    expect(secondOutput).toEqual(firstOutput);
    expect(await readEntities(agency, AUDIT_EVENTS)).toMatchObject([{ category: kind }]);
  });

  it('skips a record that was added under another id after the preview', async () => {
    const records = await previewRecords(kind);
    await manager.callFunction(SAVE_IMPORT_CHUNK, { records });
    for (const { details } of records) details.id = randomUUID();

    const { savedIds } = await manager.callFunction(SAVE_IMPORT_CHUNK, { records });

    expect(savedIds).toEqual([]);
    expect(await readEntities(agency, collection)).toHaveLength(initialCount + 1);
  });
});

describe('saveImportChunk', () => {
  it('generates four weeks of visits', async () => {
    await importFile(manager, 'visits', FILES.visits);

    expect(await readEntities(agency, VISITS)).toHaveLength(4);
  });

  it('pairs the visits of a second carer', async () => {
    const file = buildCsvFile([
      'Client,Carer,Second carer,Days,Start,End',
      'Margaret Ellis,Amy Khan,Priya Shah,Mon,9am,10am',
    ]);

    await importFile(manager, 'visits', file);

    const visits = await readEntities(agency, VISITS);
    expect(visits.filter((visit) => visit.pairedCarerId !== null)).toHaveLength(8);
  });

  it('does not overwrite the record that has the same id', async () => {
    const details = { ...agency.manager, email: 'other@example.com', role: 'carer' } as const;

    await manager.callFunction(SAVE_IMPORT_CHUNK, { records: [{ kind: 'staff', details }] });

    expect(await readStaff(agency, agency.manager.id)).toMatchObject({ role: 'manager' });
  });

  it('refuses a client of another organisation', async () => {
    const otherClient = await (await createAgency()).addClient();
    const details = buildSeriesDetails({ clientId: otherClient.id, carerId: null });

    const request = manager.callFunction(SAVE_IMPORT_CHUNK, {
      records: [{ kind: 'visits', details, secondCarerId: null }],
    });

    await expect(request).rejects.toMatchObject(NOT_FOUND);
    expect(await readEntities(agency, VISIT_SERIES)).toEqual([]);
  });
});
