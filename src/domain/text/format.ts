/** "1 visit" or "1,200 visits". */
export function formatCount(count: number, singular: string, plural = `${singular}s`): string {
  return `${count.toLocaleString('en-GB')} ${count === 1 ? singular : plural}`;
}

export function getFirstName(fullName: string): string {
  return fullName.trim().split(/\s+/)[0] ?? '';
}

/** Replaces each space in `text` with a no-break space. */
export function preventLineBreaks(text: string): string {
  return text.replace(/ /g, '\u00A0');
}
