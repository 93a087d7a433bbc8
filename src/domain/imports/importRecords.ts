import { chunk } from 'es-toolkit/array/chunk';
import { sortBy } from 'es-toolkit/array/sortBy';
import { sumBy } from 'es-toolkit/math/sumBy';

import type { ImportRecord } from './importPreview';

/** A chunk is one transaction. Its duplicate check is an `in` query, which takes up to 30 values. */
export const RECORDS_PER_CHUNK = 20;

/** Keeps each carer's visits together, because every chunk notifies the carers that it affects. */
export function splitIntoChunks(records: readonly ImportRecord[]): ImportRecord[][] {
  const getSortKey = (record: ImportRecord) =>
    record.kind === 'visits' ? [record.details.carerId, record.details.clientId].join() : '';
  return chunk(sortBy(records, [getSortKey]), RECORDS_PER_CHUNK);
}

/** Returns the number of visits that `records` add to an average week, rounded up. */
export function countWeeklyVisits(records: readonly ImportRecord[]): number {
  const visitCount = sumBy(
    records.filter((record) => record.kind === 'visits'),
    ({ details, secondCarerId }) =>
      (details.weekdays.length / details.intervalWeeks) * (secondCarerId ? 2 : 1),
  );
  return Math.ceil(visitCount);
}
