import { randomUUID } from 'node:crypto';

import { noop } from 'es-toolkit';
import Papa from 'papaparse';

import { createAgency, writeEntities } from '@/dev/fixtures/agency';
import { buildLine, SAMPLE_WEEK } from '@/dev/fixtures/payBuilders';
import { requireEntity } from '@/functions/src/shared/snapshots';
import { DEFAULT_INVOICE_SETTINGS } from '@/src/domain/pay/invoiceSettings';
import { START_INVOICE_EXPORT, START_PAYROLL_EXPORT } from '@/src/domain/pay/payCallables';
import { EXPORT_COLLECTIONS, type ExportKey } from '@/src/domain/pay/payExport';
import { TIMESHEET_LINES, type TimesheetLine } from '@/src/domain/pay/timesheetLine';
import type { CollectionDefinition } from '@/src/domain/schema/collection';
import { createDatabase } from '@/src/services/firestore/database';
import { fetchExportContent } from '@/src/services/pay/fetchExportContent';

import { readEntities } from './readRecords';
import { signInForTest } from './signIn';

export type PayScenario = Awaited<ReturnType<typeof createPayScenario>>;

/** Creates a London agency with a carer, a client and a manager who is signed in by `signIn`. */
export async function createPayScenario(signIn = signInForTest) {
  const agency = await createAgency({ timeZone: 'Europe/London' });
  const [carer, client, manager] = await Promise.all([
    agency.addStaff(),
    agency.addClient(),
    signIn(agency.manager),
  ]);
  const managerDatabase = createDatabase(manager.firestore, agency.organisation.id);

  function addEntities<Entity extends { id: string }>(
    collection: CollectionDefinition<Entity>,
    entities: Entity[],
  ): Promise<void> {
    return writeEntities(agency.database.getCollection(collection), entities);
  }

  return {
    agency,
    carer,
    client,
    manager,
    managerDatabase,
    addEntities,
    readEntities: <Entity>(collection: CollectionDefinition<Entity>) =>
      readEntities(agency, collection),
    addLine: async (overrides: Partial<TimesheetLine> = {}) => {
      const line = buildLine({ staffId: carer.id, clientId: client.id, ...overrides });
      await addEntities(TIMESHEET_LINES, [line]);
      return line;
    },
    exportPayroll: async (period = SAMPLE_WEEK): Promise<ExportKey> => {
      const id = randomUUID();
      await manager.callFunction(START_PAYROLL_EXPORT, { id, period });
      return { kind: 'payroll', id };
    },
    exportInvoices: async (settings = DEFAULT_INVOICE_SETTINGS): Promise<ExportKey> => {
      const id = randomUUID();
      await manager.callFunction(START_INVOICE_EXPORT, {
        id,
        period: SAMPLE_WEEK,
        invoiceDate: '2024-10-28',
        settings,
      });
      return { kind: 'invoice', id };
    },
    /** Returns the text of each file of an export, as the manager's phone builds it. */
    downloadFiles: async ({ kind, id }: ExportKey) => {
      const payExport = requireEntity(
        await agency.database.getCollection(EXPORT_COLLECTIONS[kind].records).doc(id).get(),
      );
      const { files } = await fetchExportContent(managerDatabase, payExport, noop);
      return files.map((file) => file.buildText());
    },
  };
}

/** Returns the cells of `columns` in each row of `csv`. */
export function readColumns(
  csv: string | undefined,
  ...columns: string[]
): (string | undefined)[][] {
  const { data } = Papa.parse<Record<string, string>>(csv ?? '', { header: true });
  return data.map((record) => columns.map((column) => record[column]));
}
