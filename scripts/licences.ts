/** Collects the licences of the packages that the app ships, for Settings → About. */
import { readdirSync, readFileSync, writeFileSync } from 'node:fs';
import { join, posix } from 'node:path';

export const LICENCES_PATH = 'src/settings/generated/licences.json';

/** Dependencies of shipped packages that run only during a build. */
const BUILD_TOOLS =
  /^(@babel\/(?!runtime)|@types\/|@react-native\/(codegen|community-cli-plugin|gradle-plugin)|@expo\/|babel-|metro|hermes-compiler|lightningcss|react-devtools-core|commander|glob|tinyglobby|yargs|semver|ws$|xmlhttprequest-ssl)/;

interface LockEntry {
  version: string;
  license?: string;
  dependencies?: Record<string, string>;
}

type LockPackages = Record<string, LockEntry>;

/** Follows Node's module resolution upwards from `directory`. */
function resolvePackage(
  lock: LockPackages,
  directory: string,
  name: string,
): string {
  const candidate = posix.join(directory, 'node_modules', name);
  return candidate in lock || directory === '.'
    ? candidate
    : resolvePackage(lock, posix.dirname(directory), name);
}

function listShippedDirectories(lock: LockPackages): string[] {
  const directories = new Set(['']);
  for (const directory of directories) {
    Object.keys(lock[directory].dependencies ?? {})
      .filter(name => !BUILD_TOOLS.test(name))
      .forEach(name => directories.add(resolvePackage(lock, directory, name)));
  }
  return [...directories].slice(1).sort();
}

/** Joins hard-wrapped lines, so that the text reflows on a phone. */
function readLicenceText(path: string): string {
  return readFileSync(path, 'utf8')
    .trim()
    .split(/\s*\n\s*\n\s*/)
    .map(paragraph => paragraph.replace(/\s+/g, ' '))
    .join('\n\n');
}

function readPackageLicence(directory: string): string {
  return readdirSync(directory, { withFileTypes: true })
    .filter(entry => entry.isFile() && /^(licen[cs]e|notice)/i.test(entry.name))
    .map(entry => readLicenceText(join(directory, entry.name)))
    .join('\n\n');
}

export function generateLicences(): void {
  const lock: LockPackages = JSON.parse(
    readFileSync('package-lock.json', 'utf8'),
  ).packages;
  const entries = [
    {
      name: 'JetBrains Mono',
      version: 'Font',
      licence: 'OFL-1.1',
      text: readLicenceText('assets/fonts/OFL.txt'),
    },
    ...listShippedDirectories(lock).map(directory => ({
      name: directory.replace(/.*node_modules\//, ''),
      version: lock[directory].version,
      licence: lock[directory].license ?? 'See text',
      text: readPackageLicence(directory),
    })),
  ];
  const texts = [...new Set(entries.map(entry => entry.text))];
  const packagesByKey = new Map(
    entries.map(({ text, ...entry }) => [
      `${entry.name}@${entry.version}`,
      { ...entry, textIndex: texts.indexOf(text) },
    ]),
  );
  writeFileSync(
    LICENCES_PATH,
    `${JSON.stringify({ packages: [...packagesByKey.values()], texts }, null, 2)}\n`,
  );
}
