import { logTypeSchema, type LogType } from '@/src/domain/logs/observationLog';

import type { DraftStore } from './draftStore';

export function getLogDraftName(visitId: string, type: LogType): string {
  return `visits/${visitId}/logs/${type}`;
}

export function getEndNoteDraftName(visitId: string): string {
  return `visits/${visitId}/endNote`;
}

/** Returns the log types that have a draft for `visitId`. */
export function getUnsavedLogTypes(drafts: DraftStore, visitId: string): LogType[] {
  return logTypeSchema.options.filter(
    (type) => drafts.getDraft(getLogDraftName(visitId, type)) !== '',
  );
}
