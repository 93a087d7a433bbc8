import { normaliseText } from '@/src/domain/text/search';

/** Returns the options that contain every word of `searchText`, ignoring case and accents. */
export function filterOptions<Item extends { label: string; description?: string }>(
  options: readonly Item[],
  searchText: string,
): Item[] {
  if (searchText === '') return [...options];

  const searchWords = normaliseText(searchText).split(/\s+/);
  return options.filter(({ label, description = '' }) => {
    const optionText = normaliseText(`${label} ${description}`);
    return searchWords.every((word) => optionText.includes(word));
  });
}
