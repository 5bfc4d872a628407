// Code that uses these passes in Node or Chromium, then throws in React Native 0.86's Hermes.
const GAPS = [
  /\.toSorted\b/,
  /\b(Object|Map)\.groupBy\b/,
  /\bArray\.fromAsync\b/,
  /\bPromise\.try\b/,
  /\bRegExp\.escape\b/,
  /\bIterator\.from\b/,
  /\bUint8Array\.from(Base64|Hex)\b/,
  /\bIntl\.(DisplayNames|DurationFormat|ListFormat|Locale|PluralRules|RelativeTimeFormat|Segmenter)\b/,
  /\bAbortSignal\.(abort|any|timeout)\b/,
  /\.throwIfAborted\b/,
  /\bURL\.(canParse|parse)\b/,
  /\bcrypto\.(getRandomValues|randomUUID|subtle)\b/,
  /\bnew (FinalizationRegistry|SharedArrayBuffer|TextDecoder)\b/,
  /\bstructuredClone(?=\()/,
];

const ANY_GAP = new RegExp(GAPS.map(gap => gap.source).join('|'), 'g');
const COMMENT_LINE = /^\s*(\/\/|\/?\*)/;

const HARMLESS = new Set([
  // These test for the API first.
  'crypto.randomUUID in node_modules/react-hook-form/dist/index.cjs.js',
  'crypto.randomUUID in node_modules/react-hook-form/dist/index.esm.mjs',
  'URL.canParse in node_modules/zod/v4/core/schemas.js',
  // A private function of the same name.
  'structuredClone in node_modules/react-native/src/private/webapis/structuredClone/structuredClone.js',
  // The app never calls intlFormatDistance or clearQueue.
  'Intl.RelativeTimeFormat in node_modules/date-fns/intlFormatDistance.js',
  'AbortSignal.abort in node_modules/p-limit/index.js',
]);

const usesOfHermesGaps = (code, sourceAt) =>
  code
    .split('\n')
    .flatMap((text, line) =>
      COMMENT_LINE.test(text)
        ? []
        : [...text.matchAll(ANY_GAP)].map(
            use => `${use[0]} in ${sourceAt(line, use.index)}`,
          ),
    )
    .filter(use => !HARMLESS.has(use));

module.exports = {usesOfHermesGaps};
