import { pick } from 'es-toolkit/object/pick';
import { isEqual } from 'es-toolkit/predicate/isEqual';

/** Fields that are merged as one unit, such as an address and its pin. */
export interface FieldGroup<Values> {
  label: string;
  keys: readonly (keyof Values)[];
  /** Returns the group's value in the user's words. Null or an empty string means not set. */
  formatValue: (values: Values) => string | null;
}

interface Versions<Values> {
  /** The record when the form was opened. */
  base: Values;
  /** The values in the form. */
  local: Values;
  /** The record that the server holds now. */
  remote: Values;
}

/**
 * Performs a three-way merge. A group that both sides changed to different values keeps its `local`
 * value and is listed in `conflicts`.
 */
export function mergeEdits<Values extends object>(
  { base, local, remote }: Versions<Values>,
  groups: readonly FieldGroup<Values>[],
): { merged: Values; conflicts: FieldGroup<Values>[] } {
  const merged = { ...local };
  const conflicts: FieldGroup<Values>[] = [];

  for (const group of groups) {
    const baseValue = pick(base, group.keys);
    const localValue = pick(local, group.keys);
    const remoteValue = pick(remote, group.keys);

    if (isEqual(localValue, baseValue)) {
      Object.assign(merged, remoteValue);
    } else if (!isEqual(remoteValue, baseValue) && !isEqual(remoteValue, localValue)) {
      conflicts.push(group);
    }
  }
  return { merged, conflicts };
}
