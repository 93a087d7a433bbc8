import type { ObservationLog } from './observationLog';

export interface LogEntry {
  log: ObservationLog;
  /** The record that marks `log` "Entered in error". */
  correction: ObservationLog | null;
}

export interface Reading {
  value: number;
  recordedAt: Date;
}

/** Pairs each log with its earliest correction, newest log first. */
export function toLogEntries(logs: readonly ObservationLog[]): LogEntry[] {
  const newestFirst = [...logs].sort(
    (left, right) => right.recordedAt.getTime() - left.recordedAt.getTime(),
  );
  const correctionsByLogId = new Map(newestFirst.map((log) => [log.correctsLogId, log]));
  return newestFirst
    .filter((log) => log.correctsLogId === null)
    .map((log) => ({ log, correction: correctionsByLogId.get(log.id) ?? null }));
}

/** Returns the values that were not entered in error, in the order of `entries`. */
export function getReadings(entries: readonly LogEntry[]): Reading[] {
  return entries.flatMap(({ log: { value, recordedAt }, correction }) =>
    value === null || correction ? [] : [{ value, recordedAt }],
  );
}
