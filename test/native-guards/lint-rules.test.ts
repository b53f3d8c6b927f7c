/** Each phone rule of .eslintrc.js must report its sample, because a wrong selector matches nothing. */
import { spawnSync } from 'node:child_process';
import path from 'node:path';

const PROJECT_DIRECTORY = path.resolve(__dirname, '../..');
const HERMES = 'Hermes does not implement';

/** Each sample is one line of the linted file. */
const SAMPLES = [
  ["import { Alert } from 'react-native';", 'Window capture omits'],
  ["import { SafeAreaView } from 'react-native';", 'edge to edge'],
  ["import { KeyboardAvoidingView } from 'react-native';", 'edge to edge'],
  ["import Share from 'react-native-share';", 'native adapters'],
  ["import { fileSystem } from '../native/file-system';", 'native adapters'],
  ["import { createFakeHub } from '../../test/fake-hub';", 'development code'],
  ["import { Laptop } from 'lucide-react-native';", 'Import each icon'],
  ["new URL('https://example.com');", 'whatwg-url-minimum'],
  ['new TextDecoder();', HERMES],
  ['items.toSorted();', HERMES],
  ['new Intl.PluralRules();', HERMES],
  ['AbortSignal.timeout(1);', HERMES],
  ['signal.throwIfAborted();', 'AbortSignal lacks'],
  ['signal.reason;', 'AbortSignal lacks'],
  ["Platform.OS === 'web';", 'no web branch'],
  ["BackHandler.addEventListener('hardwareBackPress', f);", 'useBackHandler'],
  ['<Pressable aria-label={label} />;', 'needs role'],
  ['<Pressable role="button" />;', 'needs aria-label'],
  ['<TextInput />;', 'needs aria-label'],
  ['<View role="slider" />;', 'iOS ignores'],
  ['<Text>Hello</Text>;', 'src/i18n'],
  ['<Button label="Save" />;', 'src/i18n'],
];

let messages;

beforeAll(() => {
  const { stdout } = spawnSync(
    process.execPath,
    [
      'node_modules/eslint/bin/eslint.js',
      '--stdin',
      '--stdin-filename=src/components/Sample.tsx',
      '--format=json',
    ],
    {
      cwd: PROJECT_DIRECTORY,
      input: SAMPLES.map(([code]) => code).join('\n'),
      encoding: 'utf8',
    },
  );
  [{ messages }] = JSON.parse(stdout);
});

test.each(
  SAMPLES.map(([code, expectedText], index) => ({
    code,
    expectedText,
    line: index + 1,
  })),
)('ESLint reports $code', ({ expectedText, line }) => {
  expect(messages).toContainEqual(
    expect.objectContaining({
      line,
      message: expect.stringContaining(expectedText),
    }),
  );
});
