import { intersection, isSubset } from 'es-toolkit';

import { normaliseText } from '@/src/domain/text/search';

const FEMALE_HONORIFICS = ['mrs', 'miss', 'ms'];
const HONORIFICS: ReadonlySet<string> = new Set(['mr', ...FEMALE_HONORIFICS, 'mx', 'dr', 'rev']);

function getNameWords(name: string): string[] {
  return normaliseText(name)
    .split(' ')
    .filter((word) => !HONORIFICS.has(word));
}

/** Gives "Mrs Zoë O’Neill" and "ONEILL, Zoe" the same key. */
export function toNameKey(name: string): string {
  return getNameWords(name).sort().join(' ');
}

function getHonorificGender(name: string): 'male' | 'female' | null {
  const words = normaliseText(name).split(' ');
  if (words.includes('mr')) return 'male';
  return intersection(words, FEMALE_HONORIFICS).length > 0 ? 'female' : null;
}

/** Distinguishes "Mr J Smith" from "Mrs J Smith", who share a name key and often an address. */
export function hasHonorificConflict(leftName: string, rightName: string): boolean {
  const genders = [leftName, rightName].map(getHonorificGender);
  return genders.includes('male') && genders.includes('female');
}

/** `name` is a first name, a full name, or a full name in the form "Ellis, Margaret". */
export function getFullName({ name, surname }: { name: string; surname: string }): string {
  const orderedName = name.replace(/\s+/g, ' ').replace(/^([^ ,]+), ?([^,]+)$/, '$2 $1');
  const nameWords = getNameWords(name);
  const includesSurname = nameWords.length > 1 && isSubset(nameWords, getNameWords(surname));
  return includesSurname ? orderedName : `${orderedName} ${surname}`.trim();
}
