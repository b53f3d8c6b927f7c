/** CI compiles neither native project, so these tests check the names that tie their files together. */
import { readdirSync, readFileSync } from 'node:fs';
import { basename, join } from 'node:path';
import { codegenConfig } from '../package.json';

const ROOT = join(__dirname, '..');
const KOTLIN_DIRECTORY = 'android/app/src/main/java/app/reachdeck';

const readText = path => readFileSync(join(ROOT, path), 'utf8');
const listFileNames = (directory, pattern) =>
  readdirSync(join(ROOT, directory), { recursive: true })
    .map(path => basename(path))
    .filter(name => pattern.test(name));

const MODULE_NAMES = listFileNames(codegenConfig.jsSrcsDir, /\.ts$/).map(name =>
  basename(name, '.ts'),
);

test.each(listFileNames('ios/Reachdeck', /\.(swift|mm)$/))(
  'the Xcode target compiles %s',
  name => {
    expect(readText('ios/Reachdeck.xcodeproj/project.pbxproj')).toContain(
      `/* ${name} in Sources */,`,
    );
  },
);

test('Info.plist names a scene delegate, which the iOS 27 SDK requires', () => {
  const [, className] = /\$\(PRODUCT_MODULE_NAME\)\.(\w+)/.exec(
    readText('ios/Reachdeck/Info.plist'),
  );

  expect(readText(`ios/Reachdeck/${className}.swift`)).toContain(
    `class ${className}: UIResponder, UIWindowSceneDelegate`,
  );
});

describe.each(MODULE_NAMES)('%s', name => {
  test('has a provider on iOS', () => {
    const className = codegenConfig.ios.modulesProvider[name];

    expect(readText(`ios/Reachdeck/Modules/${className}.mm`)).toContain(
      `facebook::react::${name}SpecJSI`,
    );
  });

  test('is in the Android package', () => {
    expect(readText(`${KOTLIN_DIRECTORY}/ReachdeckPackage.kt`)).toContain(
      `${name}Spec.NAME ->`,
    );
  });
});
