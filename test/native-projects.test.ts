/** CI compiles neither native project, so these tests check the names that tie their files together. */
import { existsSync, readdirSync, readFileSync } from 'node:fs';
import { basename, join } from 'node:path';
import { codegenConfig, dependencies } from '../package.json';

const ROOT = join(__dirname, '..');
const KOTLIN_DIRECTORY = 'android/app/src/main/java/app/reachdeck';
const MANIFEST_PATH = 'android/app/src/main/AndroidManifest.xml';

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

function listPermissions(manifestPath, tagPattern = /<uses-permission[^>]*>/g) {
  return (readText(manifestPath).match(tagPattern) ?? []).map(
    tag => /android:name="[\w.]*?(\w+)"/.exec(tag)[1],
  );
}

test('the Android app has only the permissions that it uses', () => {
  const libraryManifestPaths = Object.keys(dependencies)
    .map(name => `node_modules/${name}/android/src/main/AndroidManifest.xml`)
    .filter(path => existsSync(join(ROOT, path)));
  const removedPermissions = listPermissions(
    MANIFEST_PATH,
    /<uses-permission[^>]*tools:node="remove"/g,
  );

  const permissions = [MANIFEST_PATH, ...libraryManifestPaths]
    .flatMap(path => listPermissions(path))
    .filter(name => !removedPermissions.includes(name));

  expect([...new Set(permissions)].sort()).toEqual([
    'ACCESS_NETWORK_STATE',
    'FOREGROUND_SERVICE',
    'FOREGROUND_SERVICE_MEDIA_PROJECTION',
    'INTERNET',
    'VIBRATE',
  ]);
});
