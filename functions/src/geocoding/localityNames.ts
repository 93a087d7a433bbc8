import { range } from 'es-toolkit';

import { normaliseName, type TownIndex } from './townIndex';

const MAX_NAME_WORD_COUNT = 6;

/** Names that can follow the town but are not counties in the data. Wales is also a village there. */
const IGNORED_REGION_NAMES: ReadonlySet<string> = new Set([
  'uk',
  'gb',
  'united kingdom',
  'england',
  'scotland',
  'northern ireland',
  'wales',
  'north wales',
  'south wales',
  'greater manchester',
  'merseyside',
  'middlesex',
  'tyne and wear',
  'west midlands',
  'yorkshire',
  'east yorkshire',
  'south yorkshire',
  'west yorkshire',
]);

/** Towns whose names also end street names: "High Street", "Alder Grove". */
const STREET_TYPE_NAMES: ReadonlySet<string> = new Set([
  'bridge',
  'broadway',
  'church',
  'croft',
  'dale',
  'ford',
  'grove',
  'hill',
  'lea',
  'street',
]);

/** Returns the number of words in the longest known name that ends `words`, or 0. */
function countTrailingNameWords(words: string[], index: TownIndex): number {
  const wordCounts = range(Math.min(words.length, MAX_NAME_WORD_COUNT), 0, -1);
  const matchingCount = wordCounts.find((wordCount) => {
    const name = words.slice(-wordCount).join(' ');
    if (STREET_TYPE_NAMES.has(name)) return wordCount === words.length;
    return (
      IGNORED_REGION_NAMES.has(name) || index.townsByName.has(name) || index.townsByCounty.has(name)
    );
  });
  return matchingCount ?? 0;
}

function findTrailingNames(words: string[], index: TownIndex): string[] {
  const wordCount = countTrailingNameWords(words, index);
  if (wordCount === 0) return [];
  return [
    ...findTrailingNames(words.slice(0, -wordCount), index),
    words.slice(-wordCount).join(' '),
  ];
}

/**
 * Returns the normalised town and county names in `address`, in order. Only names that end a line
 * or a comma-separated part count, so "London Road" and "York House" contain none.
 */
export function findLocalityNames(address: string, index: TownIndex): string[] {
  return address
    .split(/[,;\n]/)
    .flatMap((part) => {
      // Removes a trailing partial postcode or phone number: "Leeds LS8".
      const text = normaliseName(part).replace(/( [a-z]*\d\w*)+$/, '');
      return findTrailingNames(text.split(' '), index);
    })
    .filter((name) => !IGNORED_REGION_NAMES.has(name));
}

export function endsWithLocalityName(text: string, index: TownIndex): boolean {
  return countTrailingNameWords(normaliseName(text).split(' '), index) > 0;
}
