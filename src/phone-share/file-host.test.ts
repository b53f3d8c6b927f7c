import { requestFromPhone, shareDirectory } from '../../test/phone-host';
import { startTestRuntime } from '../../test/test-runtime';
import { signOut } from '../auth/session-actions';
import { reachabilityChanged } from '../devices/this-phone-slice';
import { decodeUtf8 } from '../utils/bytes';
import { removeDirectory } from './grant-actions';

let runtime;
let access;

const listPage = query => requestFromPhone(runtime, 'files:list', query);
const listNames = async query =>
  (await listPage(query)).items.map(item => item.name);
const readRange = request =>
  requestFromPhone(runtime, 'files:read', {
    offset: 0,
    length: 99,
    ...request,
  });
const getGrants = () => runtime.store.getState().folderGrants;

function writeAppFiles(...names) {
  names.forEach(name => access.writeFile(`/app/${name}`, name));
}

beforeEach(async () => {
  runtime = await startTestRuntime();
  access = runtime.services.directoryAccess;
});

describe('listing', () => {
  test('puts directories first, and numbers in numeric order', async () => {
    writeAppFiles('IMG 10', 'img 9', 'zoo/a', '.hidden');

    expect(await listNames({ path: 'App folder' })).toEqual([
      'zoo',
      'img 9',
      'IMG 10',
    ]);
  });

  test('sorts by size, descending', async () => {
    writeAppFiles('a', 'bbb', 'cc');
    const query = { path: 'App folder', sortKey: 'size', descending: true };

    expect(await listNames(query)).toEqual(['bbb', 'cc', 'a']);
  });

  test('keeps the names that contain the query', async () => {
    writeAppFiles('Report.pdf', 'notes.txt');

    expect(await listNames({ path: 'App folder', query: 'PORT' })).toEqual([
      'Report.pdf',
    ]);
  });

  test('ignores accents in a search', async () => {
    writeAppFiles('Résumé.pdf', 'notes.txt');

    expect(await listNames({ path: 'App folder', query: 'resume' })).toEqual([
      'Résumé.pdf',
    ]);
  });

  test('continues a descending listing after its cursor', async () => {
    writeAppFiles('a', 'b', 'c', 'd', 'e');
    const query = { path: 'App folder', descending: true, limit: 2 };
    const { nextCursor } = await listPage(query);

    expect(await listNames({ ...query, cursor: nextCursor })).toEqual([
      'c',
      'b',
    ]);
  });

  test('repeats no entry when the directory grows between two pages', async () => {
    writeAppFiles('b', 'c', 'd');
    const { nextCursor } = await listPage({ path: 'App folder', limit: 2 });
    writeAppFiles('a');
    await listPage({ path: 'App folder' });

    expect(await listNames({ path: 'App folder', cursor: nextCursor })).toEqual(
      ['d'],
    );
  });

  test('refuses a malformed cursor', async () => {
    await expect(
      listPage({ path: 'App folder', cursor: '7' }),
    ).rejects.toMatchObject({ code: 'invalid_request' });
  });

  test('gives entries with the same name a path each', async () => {
    writeAppFiles('caf\u00e9.txt', 'cafe\u0301.txt');
    const { data } = await readRange({ path: 'App folder/café (2).txt' });

    expect(decodeUtf8(data)).toBe('cafe\u0301.txt');
  });
});

describe('reading', () => {
  test('returns the requested range', async () => {
    access.writeFile("/app/a&b #1's.txt", '0123456789');
    const path = "App folder/a&b #1's.txt";
    const { data } = await readRange({ path, offset: 3, length: 4 });

    expect(decodeUtf8(data)).toBe('3456');
  });

  test('refuses an earlier version of a file', async () => {
    const path = 'App folder/a';
    access.writeFile('/app/a', 'old', 1);
    const { version } = await requestFromPhone(runtime, 'files:stat', { path });
    access.writeFile('/app/a', 'new', 2);

    await expect(readRange({ path, version })).rejects.toMatchObject({
      code: 'file_changed',
    });
  });

  test('keeps local paths out of errors', async () => {
    writeAppFiles('a');
    jest.spyOn(access, 'readRange').mockRejectedValue(new Error('EIO: /app/a'));

    await expect(readRange({ path: 'App folder/a' })).rejects.toMatchObject({
      message: 'The phone couldn’t read this',
    });
  });

  test('serves nothing while "Be reachable" is off', async () => {
    runtime.store.dispatch(reachabilityChanged(false));

    await expect(listPage({})).rejects.toMatchObject({
      code: 'device_offline',
    });
  });

  test('refuses uploads', async () => {
    await expect(
      requestFromPhone(runtime, 'files:put', { directory: 'App folder' }),
    ).rejects.toMatchObject({ code: 'permission_denied' });
  });
});

describe('grants', () => {
  beforeEach(() => shareDirectory(runtime, '/sd/Photos'));

  test('gives directories with the same name a root each', async () => {
    await shareDirectory(runtime, '/usb/Photos');

    expect(await listNames({})).toEqual(['App folder', 'Photos', 'Photos (2)']);
  });

  test('adds a directory once', async () => {
    expect(await shareDirectory(runtime, '/sd/Photos')).toBe('duplicate');
    expect(getGrants()).toHaveLength(1);
  });

  test('lists a lost grant as broken, and refuses to open it', async () => {
    access.grantedPaths.clear();

    expect((await listPage({})).items[1].isBroken).toBe(true);
    await expect(listPage({ path: 'Photos' })).rejects.toMatchObject({
      message: 'Permission lost — re-add folder',
    });
  });

  test('repairs a lost grant when its directory is added again', async () => {
    access.grantedPaths.clear();

    await shareDirectory(runtime, '/sd/Photos');

    expect(getGrants()).toMatchObject([
      { displayName: 'Photos', isBroken: false },
    ]);
  });

  test('stores a renewed bookmark', async () => {
    const grant = {
      bookmarkData: 'renewed',
      uri: '/sd/Photos',
      name: 'Photos',
    };
    jest.spyOn(access, 'openGrant').mockResolvedValue(grant);

    await listPage({ path: 'Photos' });

    expect(getGrants()[0].bookmarkData).toBe('renewed');
  });

  test('stops serving a removed directory, and releases its grant', async () => {
    await runtime.store.dispatch(removeDirectory(getGrants()[0].id));

    await expect(listPage({ path: 'Photos' })).rejects.toMatchObject({
      code: 'outside_shared_folders',
    });
    expect(access.grantedPaths.size).toBe(0);
  });

  test('keeps grants across a restart', async () => {
    runtime.stop();

    runtime = await startTestRuntime(runtime);

    expect(await listNames({})).toEqual(['App folder', 'Photos']);
  });

  test('leaves no grant to the next account', () => {
    runtime.store.dispatch(signOut());

    expect(getGrants()).toEqual([]);
    expect(access.grantedPaths.size).toBe(0);
  });
});
