const WORD_JOINER = '\u2060';
const ZERO_WIDTH_SPACE = '\u200B';

const NUMERIC_RANGE_DASH_PATTERN = /\d–(?=\d)/g;
/** Matches the characters between two break opportunities. A hyphen stays on the first line. */
const SEGMENT_PATTERN = /[^\s\u200B-]+-?/g;

function addEmailBreakHints(word: string): string {
  return word.includes('@') ? word.replace(/[.@](?=\w)/g, `${ZERO_WIDTH_SPACE}$&`) : word;
}

/**
 * Inserts invisible characters so that a range such as "10:00–10:45" never wraps, and an e-mail
 * address wraps before a dot or the at sign.
 */
export function addLineBreakHints(text: string): string {
  const joinedText = text.replace(NUMERIC_RANGE_DASH_PATTERN, `$&${WORD_JOINER}`);
  return text.includes('@') ? joinedText.replace(/\S+/g, addEmailBreakHints) : joinedText;
}

/** Returns the character count of the longest part of `text` that has no break opportunity. */
export function getMaxSegmentLength(text: string): number {
  const segments = addLineBreakHints(text).match(SEGMENT_PATTERN) ?? [];
  return Math.max(0, ...segments.map((segment) => segment.length));
}
