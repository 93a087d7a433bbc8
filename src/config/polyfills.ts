// @date-fns/tz reads offsets from Intl.DateTimeFormat with `timeZoneName: 'longOffset'`, which
// Hermes does not format reliably. `polyfill-force` skips the slow feature detection.
// The polyfill needs Intl.Locale, which Hermes lacks. Hermes's own NumberFormat and
// getCanonicalLocales are sufficient, and polyfilling NumberFormat slows every offset lookup.
import '@formatjs/intl-locale/polyfill-force.js';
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
