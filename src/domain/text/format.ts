/** `toLocaleString` constructs a formatter for each call, which is slow on Hermes. */
const NUMBER_FORMAT = new Intl.NumberFormat('en-GB');

/** "1,200" or "37.5". */
export function formatNumber(value: number): string {
  return NUMBER_FORMAT.format(value);
}

/** "1 visit" or "1,200 visits". */
export function formatCount(count: number, singular: string, plural = `${singular}s`): string {
  return `${formatNumber(count)} ${count === 1 ? singular : plural}`;
}

export function getFirstName(fullName: string): string {
  return fullName.trim().split(/\s+/)[0] ?? '';
}

/** Replaces each space in `text` with a no-break space. */
export function preventLineBreaks(text: string): string {
  return text.replace(/ /g, '\u00A0');
}
