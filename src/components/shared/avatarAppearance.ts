import { range } from 'es-toolkit/math/range';
import { sumBy } from 'es-toolkit/math/sumBy';

import type { Tone } from '@/src/design-system/themes';

/** Excludes the tones that signal a status. */
const AVATAR_TONES: readonly Tone[] = ['info', 'teal', 'purple'];

/** Returns the first letters of the first and last words of `name`, ignoring punctuation. */
export function getInitials(name: string): string {
  const letters = name.split(/\s+/).flatMap((word) => word.match(/[\p{L}\p{N}]/u) ?? []);
  const [firstLetter = '?', ...otherLetters] = letters;
  return `${firstLetter}${otherLetters.pop() ?? ''}`.toUpperCase();
}

/** Returns a tone that depends only on `name`. */
export function getAvatarTone(name: string): Tone {
  const hash = sumBy(range(name.length), (index) => name.charCodeAt(index));
  return AVATAR_TONES[hash % AVATAR_TONES.length] ?? 'info';
}
