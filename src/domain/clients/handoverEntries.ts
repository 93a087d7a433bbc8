import { orderBy } from 'es-toolkit/array/orderBy';

import type { ObservationLog } from '../logs/observationLog';
import type { Visit } from '../visits/visit';
import type { HandoverNote } from './handoverNote';

export type HandoverEntry = Pick<HandoverNote, 'id' | 'authorId' | 'text' | 'recordedAt'>;

interface HandoverSources {
  handoverNotes: readonly HandoverNote[];
  logs: readonly ObservationLog[];
  /** The carer's own visits, whose end notes may not have reached the server yet. */
  visits: readonly Visit[];
}

/** Returns one client's end notes and logged notes, newest first, without those entered in error. */
export function getHandoverEntries({
  handoverNotes,
  logs,
  visits,
}: HandoverSources): HandoverEntry[] {
  const entries = new Map<string, HandoverEntry>(handoverNotes.map((note) => [note.id, note]));

  for (const { id, carerId, note, departedAt } of visits) {
    if (carerId && note && departedAt) {
      entries.set(id, { id, authorId: carerId, text: note, recordedAt: departedAt });
    }
  }
  for (const { id, type, authorId, text, recordedAt, correctsLogId } of logs) {
    if (type === 'note' && text && !correctsLogId)
      entries.set(id, { id, authorId, text, recordedAt });
  }
  for (const { correctsLogId } of logs) {
    if (correctsLogId) entries.delete(correctsLogId);
  }
  return orderBy([...entries.values()], ['recordedAt'], ['desc']);
}
