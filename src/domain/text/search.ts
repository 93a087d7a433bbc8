import { sortBy } from 'es-toolkit/array/sortBy';
import { uniq } from 'es-toolkit/array/uniq';
import { deburr } from 'es-toolkit/string/deburr';

const MAX_TERM_LENGTH = 24;

/** Returns `text` in lower case, without accents or punctuation: "O'Neill, Zoë" gives "oneill zoe". */
export function normaliseText(text: string): string {
  return deburr(text)
    .toLowerCase()
    .replace(/['’]/g, '')
    .replace(/[^\p{L}\p{N}]+/gu, ' ')
    .trim();
}

/** Sorts by normalised name, which is computed once for each item rather than for each comparison. */
export function sortByName<Item>(items: readonly Item[], getName: (item: Item) => string): Item[] {
  const entries = items.map((item) => ({ item, sortName: normaliseText(getName(item)) }));
  return sortBy(entries, ['sortName']).map((entry) => entry.item);
}

/** Returns the value to look for in a document's `searchTerms`. */
export function toSearchTerm(searchText: string): string {
  return normaliseText(searchText).slice(0, MAX_TERM_LENGTH).trim();
}

/** Returns every prefix that starts at a word of `text`, because Firestore has no text search. */
export function buildSearchTerms(text: string): string[] {
  const words = normaliseText(text).split(' ');
  const phrases = words.map((_, index) => toSearchTerm(words.slice(index).join(' ')));
  return uniq(
    phrases.flatMap((phrase) =>
      Array.from({ length: phrase.length }, (_, index) => phrase.slice(0, index + 1).trim()),
    ),
  );
}
