const ZERO_WIDTH_SPACE = '\u200B';

/** Matches the characters between two break opportunities. A hyphen stays on the first line. */
const SEGMENT_PATTERN = /[^ \t\n\u200B-]+-?/g;

/** Inserts zero-width spaces, so that an e-mail address wraps before a dot or the at sign. */
export function addEmailBreakHints(text: string): string {
  return text.replace(/\S+/g, (word) =>
    word.includes('@') ? word.replace(/[.@](?=\w)/g, `${ZERO_WIDTH_SPACE}$&`) : word,
  );
}

/** Returns the character count of the longest part of `text` that has no break opportunity. */
export function getMaxSegmentLength(text: string): number {
  const segments = addEmailBreakHints(text).match(SEGMENT_PATTERN) ?? [];
  return Math.max(0, ...segments.map((segment) => segment.length));
}
