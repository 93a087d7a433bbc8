// @date-fns/tz reads offsets from Intl.DateTimeFormat with `timeZoneName: 'longOffset'`, which
// Hermes does not format reliably. `polyfill-force` skips the slow feature detection.
// The other FormatJS polyfills are omitted for size and speed. Without Intl.Locale, DateTimeFormat
// and Date's toLocale methods throw for a locale other than `en` or `en-US`: format with date-fns.
import '@formatjs/intl-datetimeformat/polyfill-force.js';
import '@formatjs/intl-datetimeformat/locale-data/en.js';
import '@formatjs/intl-datetimeformat/add-all-tz.js';

// Hermes has the other change-by-copy methods, and TypeScript and Node accept this one too.
if (!('toSorted' in Array.prototype)) {
  // eslint-disable-next-line no-extend-native -- This is a polyfill of a standard method.
  Object.defineProperty(Array.prototype, 'toSorted', {
    configurable: true,
    writable: true,
    value<Item>(this: Item[], compare?: (first: Item, second: Item) => number): Item[] {
      return Array.from(this).sort(compare);
    },
  });
}
