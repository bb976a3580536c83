import esX from 'eslint-plugin-es-x';
import { defineConfig } from 'eslint/config';
import globals from 'globals';

/** The browser's globals that React Native and Expo install too. Add one only after finding it in their source. */
const ON_PHONES = `AbortController AbortSignal atob Blob btoa cancelAnimationFrame cancelIdleCallback clearInterval
  clearTimeout console DOMException fetch FormData Headers performance queueMicrotask Request requestAnimationFrame
  requestIdleCallback Response setInterval setTimeout structuredClone TextDecoder TextEncoder URL URLSearchParams`.split(
  /\s+/,
);

const message = 'Hermes lacks this.';

const MISSING_GLOBALS = [
  ...Object.keys(globals.browser).filter((name) => !ON_PHONES.includes(name)),
  ...['Atomics', 'FinalizationRegistry', 'SharedArrayBuffer'],
];

const MISSING_PROPERTIES = [
  ...[
    'DisplayNames',
    'DurationFormat',
    'ListFormat',
    'Locale',
    'RelativeTimeFormat',
    'Segmenter',
    'supportedValuesOf',
  ].map((property) => ({ object: 'Intl', property })),
  ...['species', 'unscopables'].map((property) => ({ object: 'Symbol', property })),
  // React Native's AbortSignal has no reason.
  { object: 'signal', property: 'reason' },
  { object: 'AbortSignal', property: 'abort' },
  ...['throwIfAborted', 'formatRange', 'formatRangeToParts'].map((property) => ({ property })),
];

/** For code that runs on phones. React Native 0.86's Hermes has ES2022 but for these lists, and little that is newer. */
export const hermes = defineConfig(esX.configs['flat/restrict-to-es2022'], {
  rules: {
    'no-restricted-globals': ['error', ...[...new Set(MISSING_GLOBALS)].map((name) => ({ name, message }))],
    'no-restricted-properties': ['error', ...MISSING_PROPERTIES.map((entry) => ({ ...entry, message }))],
    // Only Android has it.
    'es-x/no-intl-numberformat-prototype-formattoparts': 'error',
  },
});
