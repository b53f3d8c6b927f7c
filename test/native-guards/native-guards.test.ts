/** Static checks of all of src/ for what passes in Jest and the preview but fails on a phone. */
import { findBareText } from './bare-text';
import { findMisplacedClasses, findUnsupportedClasses } from './class-names';
import { findUnknownGlobals } from './globals';
import { APP_FILES, getSourceFile, VIOLATIONS_PATH } from './project';
import { findRoutesWithoutScreen, getEagerPackages } from './routes';
import { findWorkletCaptures } from './worklets';

describe.each([
  {
    findProblems: findWorkletCaptures,
    expectedMessages: [
      'getLateValue is defined after the worklet that captures it',
      'emitter cannot be copied to the UI thread',
      'opacity cannot be copied to the UI thread',
      'getPlainValue is not a worklet',
    ],
  },
  {
    findProblems: findUnknownGlobals,
    expectedMessages: ['process is not a phone global'],
  },
  {
    findProblems: findBareText,
    expectedMessages: ['Text directly inside View'],
  },
  {
    findProblems: findUnsupportedClasses,
    expectedMessages: [
      'grid is dropped on a phone',
      'scale-50 makes NativeWind wrap the component',
      'bg-red-500 is dropped on a phone',
    ],
  },
  {
    findProblems: findMisplacedClasses,
    expectedMessages: [
      'Animated.View ignores className',
      'active: turns a View into a Pressable',
    ],
  },
  {
    findProblems: findRoutesWithoutScreen,
    expectedMessages: ['Broken renders no Screen'],
  },
])('$findProblems.name', ({ findProblems, expectedMessages }) => {
  test('reports the sample violations', () => {
    const findings = findProblems(getSourceFile(VIOLATIONS_PATH));
    expect(findings.map(({ message }) => message)).toEqual(expectedMessages);
  });

  test('reports nothing in the app', () => {
    expect(APP_FILES.flatMap(file => findProblems(file))).toEqual([]);
  });
});

describe('start-up', () => {
  const packages = getEagerPackages(
    ['index.js', 'src/screens/devices/DevicesScreen.tsx'].map(getSourceFile),
  );

  test('loads the socket client', () => {
    expect(packages).toContain('socket.io-client');
  });

  test.each(['@xterm/headless', 'react-native-pdf', 'react-native-video'])(
    'does not load %s',
    name => expect(packages).not.toContain(name),
  );
});
