// @date-fns/tz reads offsets from Intl.DateTimeFormat with `timeZoneName: 'longOffset'`, which
// Hermes does not format reliably. `polyfill-force` skips the slow feature detection.
// The other FormatJS polyfills are omitted: formatting an offset needs nothing else that Hermes
// lacks, and the NumberFormat polyfill makes it slower.
import '@formatjs/intl-datetimeformat/polyfill-force.js';
import '@formatjs/intl-datetimeformat/locale-data/en.js';
import '@formatjs/intl-datetimeformat/add-all-tz.js';
