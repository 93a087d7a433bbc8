import { randomUUID } from 'node:crypto';

import { SAMPLE_WEEK } from '@/dev/fixtures/payBuilders';
import { startExport } from '@/functions/src/pay/writeExport';
import { EXPORT_COLLECTIONS, type PayExport } from '@/src/domain/pay/payExport';

import { createPayScenario, readColumns, type PayScenario } from './payScenario';

/** Each line has its own length, which identifies it in a file. */
export const LINE_MINUTES = [41, 42, 43, 44, 45];

export async function createScenarioWithLines(): Promise<PayScenario> {
  const scenario = await createPayScenario();
  await Promise.all(LINE_MINUTES.map((workedMinutes) => scenario.addLine({ workedMinutes })));
  return scenario;
}

/** Writes only the first two lines. */
export function startInterruptedExport({ agency }: PayScenario): Promise<PayExport> {
  return startExport(
    agency.getContext(),
    { kind: 'payroll', id: randomUUID(), period: SAMPLE_WEEK },
    2,
  );
}

/** Returns the care minutes of every row of every payroll export, in ascending order. */
export async function readExportedMinutes({
  readEntities,
  downloadFiles,
}: PayScenario): Promise<number[]> {
  const filesByExport = await Promise.all(
    (await readEntities(EXPORT_COLLECTIONS.payroll.records)).map(downloadFiles),
  );
  const cells = filesByExport.flatMap(([, visitFile]) => readColumns(visitFile, 'Care minutes'));
  return cells
    .flat()
    .map(Number)
    .sort((left, right) => left - right);
}
