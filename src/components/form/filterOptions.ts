import { deburr } from 'es-toolkit';

/** Returns the options that contain every word of `searchText`, ignoring case and accents. */
export function filterOptions<Item extends { label: string; description?: string }>(
  options: readonly Item[],
  searchText: string,
): Item[] {
  const searchWords = normalizeText(searchText).split(/\s+/);
  return options.filter(({ label, description = '' }) => {
    const optionText = normalizeText(`${label} ${description}`);
    return searchWords.every((word) => optionText.includes(word));
  });
}

function normalizeText(text: string): string {
  return deburr(text).toLowerCase().replace(/['‘’]/g, '');
}
