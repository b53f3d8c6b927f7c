import fc from 'fast-check';
import { requestFromPhone, shareDirectory } from '../../test/phone-host';
import { startTestRuntime } from '../../test/test-runtime';
import { decodeUtf8 } from '../utils/bytes';

const SEED = 20270111;
const OUTSIDE = { message: 'outside shared folders' };

let runtime;

function readText(path) {
  return requestFromPhone(runtime, 'files:read', {
    path,
    offset: 0,
    length: 100,
  }).then(({ data }) => decodeUtf8(data));
}

beforeEach(async () => {
  runtime = await startTestRuntime();
  const access = runtime.services.directoryAccess;
  for (const directory of ['/app', '/app/inner', '/sd/Photos']) {
    access.writeFile(`${directory}/file`, 'shared');
  }
  for (const directory of ['', '/sd', '/app-private', '/sd/Photos-private']) {
    access.writeFile(`${directory}/file`, 'secret');
    access.writeFile(`${directory}/secret-name`, 'secret');
  }
  access.createLink('/app/directory-link', '/sd');
  access.createLink('/sd/Photos/file-link', '/file');
  await shareDirectory(runtime, '/sd/Photos');
});

test.each([
  '..',
  'App folder/../file',
  'App folder/inner/../../file',
  '/file',
  '/app/file',
  'file:///app/file',
  '~/file',
  'C:\\file',
  'App folder/..%2Ffile',
  'App folder/%2e%2e/file',
  'App folder/..%252Ffile',
  'App folder/..\\file',
  'App folder-private/file',
  'Photos-private/file',
  'App folder/directory-link/file',
  'Photos/file-link',
])('refuses %j as outside shared folders', async path => {
  for (const event of ['files:list', 'files:stat', 'files:read']) {
    await expect(
      requestFromPhone(runtime, event, { path, offset: 0, length: 1 }),
    ).rejects.toMatchObject(OUTSIDE);
  }
});

test('refuses a directory that became a link after it was listed', async () => {
  await readText('App folder/inner/file');

  runtime.services.directoryAccess.createLink('/app/inner', '/sd');

  await expect(readText('App folder/inner/file')).rejects.toMatchObject(
    OUTSIDE,
  );
});

test('serves a file whose own name looks encoded', async () => {
  runtime.services.directoryAccess.writeFile('/app/a%2Fb', 'shared');

  expect(await readText('App folder/a%2Fb')).toBe('shared');
});

test('no path string reads or lists anything outside the shared directories', async () => {
  const root = fc.constantFrom('App folder', 'Photos');
  const name = fc.oneof(
    fc.constantFrom('..', 'file', 'inner', 'directory-link', 'file-link'),
    fc.constantFrom('..', 'file', 'sd', 'app-private', 'Photos-private'),
    fc.constantFrom('', '.', '...', '.. ', '%2e%2e', '\uff0e\uff0e', '..\0'),
    fc.string({ unit: 'binary', maxLength: 4 }),
  );
  const separator = fc.oneof(
    { arbitrary: fc.constant('/'), weight: 6 },
    fc.constantFrom('//', '\\', '%2F', '%5c', '%252f', '\u2215', '\uff0f', ''),
  );
  const pathArbitrary = fc
    .tuple(
      fc.oneof({ arbitrary: root, weight: 4 }, name),
      fc.array(fc.tuple(separator, name), { maxLength: 4 }),
    )
    .map(parts => parts.flat(2).join(''));
  const contents = [];

  await fc.assert(
    fc.asyncProperty(
      pathArbitrary,
      fc.option(pathArbitrary, { freq: 2 }),
      async (path, basePath) => {
        const content = await readText(path).catch(() => null);
        const page = await requestFromPhone(runtime, 'files:list', {
          path,
          basePath,
        }).catch(error => error.code);
        contents.push(content);
        expect(content).not.toBe('secret');
        expect(page).not.toBe('internal_error');
        expect(JSON.stringify(page)).not.toContain('secret-name');
      },
    ),
    { seed: SEED, numRuns: 3000 },
  );

  expect(contents).toContain('shared');
}, 120_000);
