/** Builds the release bundles as the native projects would, into build/bundle/. */
import { execFileSync } from 'node:child_process';
import { mkdirSync, readFileSync, rmSync, statSync } from 'node:fs';
import path from 'node:path';

const PROJECT_DIRECTORY = path.resolve(__dirname, '..');
const OUTPUT_DIRECTORY = path.join(PROJECT_DIRECTORY, 'build/bundle');
const PLATFORMS = ['ios', 'android'];
const DEVELOPMENT_SOURCE_PATTERN =
  /^(dev|test|bench|scripts)[/\\]|^src.*\.test\.tsx?$/;

const HERMESC_PATHS: Partial<Record<NodeJS.Platform, string>> = {
  darwin: 'osx-bin/hermesc',
  linux: 'linux64-bin/hermesc',
  win32: 'win64-bin/hermesc.exe',
};

function runProgram(program: string, args: string[]): void {
  execFileSync(program, args, { cwd: PROJECT_DIRECTORY, stdio: 'inherit' });
}

function runReactNativeScript(script: string, args: string[]): void {
  runProgram(process.execPath, [
    path.join('node_modules/react-native', script),
    ...args,
  ]);
}

function assertNoDevelopmentSources(sourceMapPath: string): void {
  const { sources }: { sources: string[] } = JSON.parse(
    readFileSync(sourceMapPath, 'utf8'),
  );
  const relativePaths = sources.map(source =>
    path.relative(PROJECT_DIRECTORY, source),
  );
  if (!relativePaths.includes('App.tsx')) {
    throw new Error(`Cannot check ${sourceMapPath}: its sources omit App.tsx`);
  }
  const forbiddenPaths = relativePaths.filter(source =>
    DEVELOPMENT_SOURCE_PATTERN.test(source),
  );
  if (forbiddenPaths.length > 0) {
    throw new Error(
      `The bundle contains development code: ${forbiddenPaths.join(', ')}`,
    );
  }
}

function buildBundle(platform: string): void {
  const bundlePath = path.join(OUTPUT_DIRECTORY, `${platform}.js`);
  const sourceMapPath = `${bundlePath}.map`;
  const bytecodePath = path.join(OUTPUT_DIRECTORY, `${platform}.hbc`);
  runReactNativeScript('cli.js', [
    'bundle',
    `--platform=${platform}`,
    '--entry-file=index.js',
    '--dev=false',
    '--minify=false',
    `--bundle-output=${bundlePath}`,
    `--sourcemap-output=${sourceMapPath}`,
    `--assets-dest=${path.join(OUTPUT_DIRECTORY, `${platform}-assets`)}`,
  ]);
  assertNoDevelopmentSources(sourceMapPath);
  const hermescPath = path.join(
    PROJECT_DIRECTORY,
    'node_modules/hermes-compiler/hermesc',
    HERMESC_PATHS[process.platform]!,
  );
  runProgram(hermescPath, [
    '-emit-binary',
    '-O',
    '-w',
    '-out',
    bytecodePath,
    bundlePath,
  ]);
  const megabytes = (statSync(bytecodePath).size / 1e6).toFixed(1);
  console.log(`${platform}: ${megabytes} MB of Hermes bytecode`);
}

rmSync(OUTPUT_DIRECTORY, { recursive: true, force: true });
mkdirSync(OUTPUT_DIRECTORY, { recursive: true });
PLATFORMS.forEach(buildBundle);
runReactNativeScript('scripts/generate-codegen-artifacts.js', [
  '--path=.',
  '--targetPlatform=all',
  `--outputPath=${path.join(OUTPUT_DIRECTORY, 'codegen')}`,
]);
