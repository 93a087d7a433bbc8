import { isSubset } from 'es-toolkit';

import { normaliseText } from '@/src/domain/text/search';

const HONORIFICS: ReadonlySet<string> = new Set(['mr', 'mrs', 'miss', 'ms', 'mx', 'dr', 'rev']);

function getNameWords(name: string): string[] {
  return normaliseText(name)
    .split(' ')
    .filter((word) => !HONORIFICS.has(word));
}

/** Gives "Mrs Zoë O’Neill" and "ONEILL, Zoe" the same key. */
export function toNameKey(name: string): string {
  return getNameWords(name).sort().join(' ');
}

/** `name` is a first name, a full name, or a full name in the form "Ellis, Margaret". */
export function getFullName({ name, surname }: { name: string; surname: string }): string {
  const orderedName = name.replace(/\s+/g, ' ').replace(/^([^ ,]+), ?([^,]+)$/, '$2 $1');
  const nameWords = getNameWords(name);
  const includesSurname = nameWords.length > 1 && isSubset(nameWords, getNameWords(surname));
  return includesSurname ? orderedName : `${orderedName} ${surname}`.trim();
}
