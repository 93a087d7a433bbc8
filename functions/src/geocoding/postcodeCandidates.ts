import { uniqBy } from 'es-toolkit';
import { POSTCODE_CORPUS_REGEX, fix, toNormalised } from 'postcode';

const MAX_POSTCODE_LENGTH = 7;

/** One reading of part of an address as a postcode. */
export interface PostcodeCandidate {
  /** Normalised: "LS8 2PQ". */
  postcode: string;
  textBefore: string;
  textAfter: string;
}

interface TextSpan {
  start: number;
  end: number;
}

/** Finds well-formed postcodes anywhere in `address`. */
function findWellFormedSpans(address: string): TextSpan[] {
  return [...address.matchAll(POSTCODE_CORPUS_REGEX)].flatMap((match) => {
    const span = { start: match.index, end: match.index + match[0].length };
    // "Flat N1 2nd floor" matches as N1 2ND.
    if (/^\s*(floor|flr)\b/i.test(address.slice(span.end))) return [];

    // "ManchesterM1 1AE" matches as RM1 1AE, so the first letter may belong to the previous word.
    const followsLetter = /[a-z]/i.test(address.charAt(span.start - 1));
    return followsLetter ? [span, { ...span, start: span.start + 1 }] : [span];
  });
}

/**
 * Finds the runs of words that end `address`, for a postcode with stray separators ("LS 8-2PQ") or
 * O typed for 0. Elsewhere this would misread "Flat B 11 St John's Road" as B1 1ST.
 */
function findTrailingSpans(address: string): TextSpan[] {
  return [...address.matchAll(/[a-z\d]+/gi)]
    .slice(-MAX_POSTCODE_LENGTH)
    .map((word) => ({ start: word.index, end: address.length }))
    .filter(({ start }) => /\d/.test(address.slice(start)));
}

/** Returns every distinct postcode that `address` might contain. They may not exist. */
export function findPostcodeCandidates(address: string): PostcodeCandidate[] {
  const spans = [...findWellFormedSpans(address), ...findTrailingSpans(address)];
  const candidates = spans.flatMap(({ start, end }) => {
    const postcode = toNormalised(fix(address.slice(start, end).replace(/[^a-z\d]/gi, '')));
    if (postcode === null) return [];
    return { postcode, textBefore: address.slice(0, start), textAfter: address.slice(end) };
  });
  return uniqBy(candidates, (candidate) => candidate.postcode);
}
