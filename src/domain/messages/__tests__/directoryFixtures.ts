import { keyBy } from 'es-toolkit';

import type { DirectoryEntry } from '../../staff/staff';

function buildEntry(
  id: string,
  displayName: string,
  overrides: Partial<DirectoryEntry> = {},
): DirectoryEntry {
  return { id, displayName, role: 'carer', active: true, updatedAt: new Date(0), ...overrides };
}

export const AMY = buildEntry('amy', 'Amy Khan');
export const PRIYA = buildEntry('priya', 'Priya Shah', { role: 'manager' });
export const HELEN = buildEntry('helen', 'Helen Marsh', { role: 'manager' });
export const DIRECTORY = [PRIYA, AMY, HELEN, buildEntry('nina', 'Nina Patel', { active: false })];

export function toTable<Entity extends { id: string }>(entities: Entity[]) {
  return keyBy(entities, ({ id }) => id);
}
