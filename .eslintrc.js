const NATIVE_PACKAGES = [
  '@dr.pogodin/react-native-fs',
  '@react-native-async-storage/async-storage',
  '@react-native-clipboard/clipboard',
  '@react-native-community/netinfo',
  '@react-native-documents/picker',
  '@sayem314/react-native-keep-awake',
  'react-native-blob-util',
  'react-native-device-info',
  'react-native-haptic-feedback',
  'react-native-keychain',
  'react-native-pdf',
  'react-native-share',
  'react-native-video',
  'react-native-webview',
];

const DEVELOPMENT_CODE = {
  group: ['**/dev/**', '**/test/**', '**/bench/**', 'node:*'],
  message: 'The release bundle must not contain development code.',
};
const NATIVE_CODE = {
  group: ['../**/native/**', './src/native/**', ...NATIVE_PACKAGES],
  message: 'Only index.js imports native adapters. Use useServices().',
};
const SCREENS = {
  group: ['../**/screens/**'],
  message: 'Only screens and navigation import screens.',
};
const UPPER_LAYERS = {
  group: ['../**/components/**', '../**/navigation/**', '../**/store/**'],
  message: 'This layer must not import components, navigation or the store.',
};
const ALL_ICONS = {
  name: 'lucide-react-native',
  message: 'Import each icon from lucide-react-native/icons/NAME.',
};
// One entry for both reasons, because ESLint keeps only the last entry for a package.
const UNSUITABLE_COMPONENTS = {
  name: 'react-native',
  importNames: ['Alert', 'Modal', 'KeyboardAvoidingView', 'SafeAreaView'],
  message:
    'Use Screen, Sheet or ConfirmDialog. Window capture omits Alert and Modal, and the others fail edge to edge on Android.',
};

function restrictImports(...patterns) {
  return {
    '@typescript-eslint/no-restricted-imports': [
      'error',
      {
        paths: [
          { ...ALL_ICONS, allowTypeImports: true },
          UNSUITABLE_COMPONENTS,
        ],
        patterns: patterns.map(item => ({ ...item, allowTypeImports: true })),
      },
    ],
  };
}

const MISSING_IN_HERMES = 'Hermes does not implement this.';

function requireAttribute(tag, attribute) {
  return {
    selector: `JSXOpeningElement[name.name='${tag}']:not(:has(JSXAttribute[name.name=/^(${attribute}|aria-hidden)$/]))`,
    message: `A ${tag} needs ${attribute} for screen readers.`,
  };
}

const PHONE_RULES = {
  'no-restricted-globals': [
    'error',
    ...['URL', 'URLSearchParams'].map(name => ({
      name,
      message: "React Native's is incorrect. Import from whatwg-url-minimum.",
    })),
    ...[
      'Buffer',
      'TextDecoder',
      'crypto',
      'document',
      'localStorage',
      'structuredClone',
      'window',
    ].map(name => ({ name, message: MISSING_IN_HERMES })),
  ],
  'no-restricted-properties': [
    'error',
    ...['toSorted', 'toBase64', 'fromBase64'].map(property => ({
      property,
      message: MISSING_IN_HERMES,
    })),
    { object: 'AbortSignal', property: 'timeout', message: MISSING_IN_HERMES },
    ...[
      { object: 'signal', property: 'reason' },
      { property: 'throwIfAborted' },
    ].map(member => ({
      ...member,
      message: "React Native's AbortSignal lacks this. Read `aborted`.",
    })),
  ],
  'no-restricted-syntax': [
    'error',
    {
      selector:
        "BinaryExpression[left.object.name='Platform'][right.value='web']",
      message: 'The app has no web branch. Pass a service from dev/preview.',
    },
    {
      selector:
        "MemberExpression[object.name='Intl'][property.name!=/^(Collator|DateTimeFormat|NumberFormat)$/]",
      message: MISSING_IN_HERMES,
    },
    requireAttribute('Pressable', 'role'),
    {
      selector:
        "JSXElement[openingElement.name.name='Pressable']:not(:has(JSXIdentifier[name=/^(Text|aria-label|aria-hidden)$/]))",
      message: 'A Pressable without Text needs aria-label for screen readers.',
    },
    requireAttribute('TextInput', 'aria-label'),
    {
      selector: "JSXAttribute[name.name='role'][value.value='slider']",
      message: 'iOS ignores this role. Use accessibilityRole="adjustable".',
    },
    {
      selector:
        'JSXText[value=/[A-Za-z]{2}/], JSXAttribute[name.name=/^(aria-label|label|title|detail|message|placeholder)$/] > Literal[value=/[A-Za-z]{2}/]',
      message: 'Text that users see or hear comes from src/i18n.',
    },
    {
      selector:
        ":not(FunctionDeclaration[id.name='useBackHandler'] *).callee[object.name='BackHandler']",
      message: "Handle Android's back button with useBackHandler.",
    },
  ],
};

const TEST_FILES = ['*.test.ts', '*.test.tsx'];

module.exports = {
  root: true,
  extends: '@react-native',
  ignorePatterns: ['/server/', '/desktop/', '/src/api/generated/', 'build/'],
  rules: { 'no-bitwise': 'off', 'no-void': 'off' },
  overrides: [
    {
      files: ['App.tsx', 'src/**/*.{ts,tsx}'],
      excludedFiles: TEST_FILES,
      rules: {
        ...PHONE_RULES,
        ...restrictImports(DEVELOPMENT_CODE, NATIVE_CODE, SCREENS),
        'react-native/no-color-literals': 'error',
      },
    },
    {
      files: ['src/{screens,navigation}/**/*.{ts,tsx}'],
      excludedFiles: TEST_FILES,
      rules: restrictImports(DEVELOPMENT_CODE, NATIVE_CODE),
    },
    {
      files: ['src/{api,realtime,services,utils}/**/*.{ts,tsx}'],
      excludedFiles: TEST_FILES,
      rules: restrictImports(
        DEVELOPMENT_CODE,
        NATIVE_CODE,
        SCREENS,
        UPPER_LAYERS,
      ),
    },
    {
      files: ['src/native/**/*.{ts,tsx}'],
      excludedFiles: TEST_FILES,
      rules: restrictImports(DEVELOPMENT_CODE, SCREENS, UPPER_LAYERS),
    },
    {
      // Tests feed `javascript:` addresses to the code that must refuse them.
      files: TEST_FILES,
      rules: { 'no-script-url': 'off' },
    },
    {
      // Playwright's `use` fixture callback is not a React hook.
      files: ['test/{e2e,screenshots}/**/*.ts'],
      rules: { 'react-hooks/rules-of-hooks': 'off' },
    },
  ],
};
