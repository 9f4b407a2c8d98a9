// Hermes has no Intl.PluralRules, and its Intl.DateTimeFormat lacks the `longOffset` time zone
// name that @date-fns/tz reads. The order is the one that FormatJS documents.
import '@formatjs/intl-getcanonicallocales/polyfill.js';
import '@formatjs/intl-locale/polyfill.js';
import 'intl-pluralrules';
import '@formatjs/intl-datetimeformat/polyfill-force.js';
import '@formatjs/intl-datetimeformat/locale-data/en.js';
import '@formatjs/intl-datetimeformat/add-all-tz.js';
