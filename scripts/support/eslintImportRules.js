/** Matches an `@/` or relative import whose path has a segment that matches `segmentPattern`. */
function matchProjectPath(segmentPattern) {
  return `^(@|\\.\\.?)/(.*/)?(${segmentPattern})(/|$)`;
}

const NO_DEV_OR_TEST = {
  regex: `${matchProjectPath('dev|test')}|^@skaftin/dev`,
  message: 'Production code imports nothing from dev/ or test/.',
};

const ONLY_TEST_FAKES = {
  regex: matchProjectPath('test(?!/fakes/)'),
  message: 'dev/ imports nothing from test/ except test/fakes/.',
};

const PURE_DOMAIN = {
  regex: `^@?(react|expo|firebase|google-cloud)|^@/|${matchProjectPath('app|src|constants')}`,
  message: 'domain/ imports neither React, Firebase nor code that uses them.',
};

const NO_FIREBASE = {
  regex: '^@?firebase',
  message: 'In the app, only src/services and src/config import Firebase.',
};

const DEVICE_API_MESSAGE = 'Only src/services and src/config import a device API.';

const NO_DEVICE_PACKAGES = {
  // Every Expo module counts as a device API, except those that only draw.
  regex: [
    '^expo-(?!(font|linear-gradient|splash-screen|status-bar|system-ui)$)',
    '^@react-native-async-storage/',
    '^@react-native-community/netinfo',
  ].join('|'),
  message: DEVICE_API_MESSAGE,
};

const NO_REACT_NATIVE_DEVICE_APIS = {
  regex: '^react-native$',
  importNames: ['AppState', 'Linking', 'PermissionsAndroid', 'Share', 'Vibration'],
  message: DEVICE_API_MESSAGE,
};

const STATE_PATTERN = `${matchProjectPath('services|store|contexts')}|^react-redux|^@reduxjs/`;

const SCREENS_USE_HOOKS = {
  regex: STATE_PATTERN,
  allowTypeImports: true,
  message: 'Screens reach services and the store through hooks.',
};

const COMPONENTS_TAKE_PROPS = {
  regex: [
    STATE_PATTERN,
    matchProjectPath('app|hooks(?!/(useTheme|useCountdown|useNow)$)'),
    '^@react-navigation/',
  ].join('|'),
  allowTypeImports: true,
  message: 'Components take data and navigation as props.',
};

const LEDGER_MESSAGE = 'Only functions/src/ledger/ refers to wallets and ledger entries directly.';

const NO_LEDGER_REFERENCES = {
  regex: matchProjectPath('ledgerCollections'),
  message: LEDGER_MESSAGE,
};

// A selector's regular expression cannot contain a slash, hence \x2F.
const LEDGER_COLLECTION_PATTERN = String.raw`/(^|\x2F)(wallets|ledgerEntries)(\x2F|$)/`;

const NO_LEDGER_COLLECTION_NAMES = [
  `Literal[value=${LEDGER_COLLECTION_PATTERN}]:not(ImportDeclaration > Literal)`,
  `TemplateElement[value.raw=${LEDGER_COLLECTION_PATTERN}]`,
].map((selector) => ({ selector, message: LEDGER_MESSAGE }));

const APP_RESTRICTIONS = [
  NO_DEV_OR_TEST,
  NO_FIREBASE,
  NO_DEVICE_PACKAGES,
  NO_REACT_NATIVE_DEVICE_APIS,
];

function restrictImports(files, patterns) {
  return { files, rules: { 'no-restricted-imports': ['error', { patterns }] } };
}

// The last entry that matches a file replaces the earlier ones, so each lists all its restrictions.
module.exports = [
  restrictImports(['index.tsx', 'src/**', 'constants/**'], APP_RESTRICTIONS),
  restrictImports(['src/services/**', 'src/config/**', 'app.config.ts'], [NO_DEV_OR_TEST]),
  restrictImports(['src/components/**'], [...APP_RESTRICTIONS, COMPONENTS_TAKE_PROPS]),
  restrictImports(['app/**'], [...APP_RESTRICTIONS, SCREENS_USE_HOOKS]),
  restrictImports(['app/app.tsx'], APP_RESTRICTIONS),
  restrictImports(['domain/**'], [NO_DEV_OR_TEST, PURE_DOMAIN]),
  restrictImports(['functions/src/**'], [NO_DEV_OR_TEST, NO_LEDGER_REFERENCES]),
  restrictImports(['functions/src/ledger/**'], [NO_DEV_OR_TEST]),
  restrictImports(['dev/**'], [ONLY_TEST_FAKES, NO_LEDGER_REFERENCES]),
  restrictImports(['scripts/**', 'benchmark/**'], [NO_LEDGER_REFERENCES]),
  {
    files: ['functions/src/**'],
    ignores: ['functions/src/ledger/ledgerCollections.ts'],
    rules: { 'no-restricted-syntax': ['error', ...NO_LEDGER_COLLECTION_NAMES] },
  },
];
