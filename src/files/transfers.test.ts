import { waitFor } from '@testing-library/react-native';
import { createHash, randomBytes } from 'node:crypto';
import { createFakeHub } from '../../test/fake-hub';
import { HOME_DIRECTORY } from '../../test/fake-hub/features/files';
import { startTestRuntime } from '../../test/test-runtime';
import { HubError } from '../api/hub-error';
import { signOut } from '../auth/session-actions';
import {
  removeTransfer,
  retryTransfer,
  sendFiles,
  startDownload,
} from './transfer-actions';
import { MAX_RUNNING_COUNT } from './transfer-scheduler';

const CONTENT = randomBytes(10_000_000);
const CUT_OFFSET = 4_000_000;

let hub;
let device;
let runtime;
let fileSystem;

beforeEach(async () => {
  hub = createFakeHub();
  device = hub.addDevice();
  hub.files.addFile('video.mp4', CONTENT);
  runtime = await startTestRuntime({ hub });
  fileSystem = runtime.services.fileSystem;
});

function getHash(bytes) {
  return createHash('sha256').update(bytes).digest('hex');
}

async function getSavedHash(name = 'video.mp4') {
  return getHash(
    Buffer.from(await fileSystem.readBlob(`/app/${name}`).arrayBuffer()),
  );
}

function getTransfers() {
  return runtime.store.getState().transfers;
}

function waitForTransfer(fields) {
  return waitFor(() => expect(getTransfers().at(-1)).toMatchObject(fields));
}

function save(path = 'video.mp4') {
  return runtime.store.dispatch(
    startDownload(hub.files.getEntry(device.id, path), 'save'),
  );
}

async function saveUntilStalled() {
  hub.files.stallOffset = CUT_OFFSET;
  await save();
  await waitForTransfer({ transferredSize: CUT_OFFSET });
}

function send() {
  fileSystem.writeBytes('/cache/picked', CONTENT);
  runtime.services.filePicker.pickFiles.mockResolvedValue([
    { name: 'photo.jpg', path: '/cache/picked' },
  ]);
  return runtime.store.dispatch(sendFiles(device.id, HOME_DIRECTORY));
}

/** Stores the first segment of an upload, then takes the device offline. */
async function sendUntilOffline() {
  const upload = fileSystem.upload.bind(fileSystem);
  jest
    .spyOn(fileSystem, 'upload')
    .mockImplementationOnce(upload)
    .mockImplementationOnce(async () => {
      hub.updateDevice(device.id, { online: false });
      throw new Error('Connection lost');
    });
  await send();
  await waitFor(() => expect(fileSystem.upload).toHaveBeenCalledTimes(2));
  await waitForTransfer({ status: 'queued' });
}

describe('a download', () => {
  test('arrives in the app folder with the same name and bytes', async () => {
    hub.files.addFile("a&b #1's.txt", CONTENT);
    await save("a&b #1's.txt");
    await waitForTransfer({ status: 'done' });
    expect(await getSavedHash("a&b #1's.txt")).toBe(getHash(CONTENT));
  });

  test('of an empty file needs no request', async () => {
    hub.files.addFile('empty');
    await save('empty');
    await waitForTransfer({ status: 'done' });
    expect(await fileSystem.getSize('/app/empty')).toBe(0);
  });

  test('keeps a file that has its name', async () => {
    await fileSystem.writeText('/app/video.mp4', 'original');
    await save();
    await waitForTransfer({ status: 'done', finalName: 'video (2).mp4' });
    expect(await fileSystem.readText('/app/video.mp4')).toBe('original');
  });

  test('of one name twice at once gives two files', async () => {
    await Promise.all([save(), save()]);
    await waitFor(() => expect(fileSystem.listPaths('/app')).toHaveLength(2));
  });

  test('cannot be named out of the app folder', async () => {
    hub.files.addFile('evil', 'content', { name: '../evil' });
    await save('evil');
    await waitForTransfer({ status: 'done' });
    expect(fileSystem.listPaths('/app')).toEqual(['/app/.._evil']);
  });

  test('does not carry its name while partial', async () => {
    await saveUntilStalled();
    expect(
      fileSystem.listPaths().filter(path => path.includes('video')),
    ).toEqual([]);
  });

  test('that is cut at 4 MB resumes to the same hash', async () => {
    await saveUntilStalled();
    hub.files.cutDownloads();
    await waitForTransfer({ status: 'done' });
    expect(hub.files.downloadOffsets).toEqual([0, CUT_OFFSET]);
    expect(await getSavedHash()).toBe(getHash(CONTENT));
  });

  test('that is cut restarts if the source changed', async () => {
    const newContent = randomBytes(CONTENT.length);
    await saveUntilStalled();
    hub.files.addFile('video.mp4', newContent);
    hub.files.cutDownloads();
    await waitForTransfer({ status: 'done' });
    expect(await getSavedHash()).toBe(getHash(newContent));
  });

  test("keeps a proxy's error page out of the file", async () => {
    await saveUntilStalled();
    jest
      .spyOn(hub.files, 'download')
      .mockReturnValueOnce(new Response('Bad gateway', { status: 502 }));
    hub.files.cutDownloads();
    await waitForTransfer({ status: 'done' });
    expect(await getSavedHash()).toBe(getHash(CONTENT));
  });

  test('waits for its device, and resumes when it is back', async () => {
    await saveUntilStalled();
    hub.updateDevice(device.id, { online: false });
    hub.files.cutDownloads();
    await waitForTransfer({ status: 'queued' });
    hub.updateDevice(device.id, { online: true });
    await waitForTransfer({ status: 'done' });
    expect(hub.files.downloadOffsets).toEqual([0, CUT_OFFSET]);
  });

  test('resumes on another network', async () => {
    await saveUntilStalled();
    hub.files.stallOffset = Infinity;
    runtime.services.networkType.set('cellular');
    await waitForTransfer({ status: 'done' });
    expect(hub.files.downloadOffsets).toEqual([0, CUT_OFFSET]);
  });

  test('resumes after the app was killed in the middle of a request', async () => {
    await saveUntilStalled();
    // A killed app runs no further code, so the old runtime's next file operation never returns.
    const frozen = jest
      .spyOn(fileSystem, 'getSize')
      .mockImplementationOnce(() => new Promise(() => {}));
    await waitFor(() => expect(frozen).toHaveBeenCalled());
    runtime.stop();
    hub.files.stallOffset = Infinity;

    runtime = await startTestRuntime({ hub, services: runtime.services });

    await waitForTransfer({ status: 'done' });
    expect(hub.files.downloadOffsets).toEqual([0, CUT_OFFSET]);
    expect(await getSavedHash()).toBe(getHash(CONTENT));
  });

  test('is refused before it starts if the phone lacks space', async () => {
    fileSystem.freeSize = CONTENT.length;
    await expect(save()).rejects.toMatchObject({ code: 'phone_full' });
    expect(getTransfers()).toEqual([]);
  });

  test('fails when the phone fills up meanwhile', async () => {
    await saveUntilStalled();
    fileSystem.freeSize = 0;
    hub.files.cutDownloads();
    await waitForTransfer({ status: 'failed', error: { code: 'phone_full' } });
  });

  test('that failed resumes on retry', async () => {
    await saveUntilStalled();
    hub.files.refusals.set(`${HOME_DIRECTORY}/video.mp4`, 'permission_denied');
    hub.files.cutDownloads();
    await waitForTransfer({
      status: 'failed',
      error: { code: 'permission_denied' },
    });
    hub.files.refusals.clear();
    runtime.store.dispatch(retryTransfer(getTransfers()[0].id));
    await waitForTransfer({ status: 'done' });
    expect(hub.files.downloadOffsets).toEqual([0, CUT_OFFSET]);
  });

  test('that is cancelled leaves nothing', async () => {
    await saveUntilStalled();
    runtime.store.dispatch(removeTransfer(getTransfers()[0].id));
    await waitFor(() => expect(getTransfers()).toEqual([]));
    expect(fileSystem.listPaths()).toEqual([]);
  });

  test('leaves nothing after sign-out', async () => {
    await saveUntilStalled();
    await runtime.store.dispatch(signOut());
    await waitFor(() => expect(fileSystem.listPaths()).toEqual([]));
  });

  test('waits while others run', async () => {
    for (let count = 0; count < MAX_RUNNING_COUNT; count++) {
      await saveUntilStalled();
    }
    await save();
    expect(getTransfers().at(-1).status).toBe('queued');
    hub.files.cutDownloads();
    await waitForTransfer({ status: 'done' });
  });

  test('reports its progress to the hub only while a stream is open', async () => {
    await saveUntilStalled();
    expect(hub.getReceived('files:progress')).toEqual([]);
    runtime.socket.createStream();
    await waitFor(() =>
      expect(hub.getReceived('files:progress')[0]).toMatchObject({
        offset: CUT_OFFSET,
      }),
    );
  });
});

describe('an upload', () => {
  test('arrives with the same bytes, and leaves no copy on the phone', async () => {
    await send();
    await waitForTransfer({ status: 'done' });
    expect(getHash(hub.files.getFile('photo.jpg').content)).toBe(
      getHash(CONTENT),
    );
    expect(fileSystem.listPaths()).toEqual([]);
  });

  test('resumes after a restart at the offset that the device has', async () => {
    await sendUntilOffline();
    const [stored] = hub.files.uploads.values();
    runtime.stop();
    hub.updateDevice(device.id, { online: true });
    runtime = await startTestRuntime({ hub, services: runtime.services });
    await waitForTransfer({ status: 'done' });
    expect(fileSystem.upload.mock.calls[2][0].start).toBe(stored.length);
    expect(getHash(hub.files.getFile('photo.jpg').content)).toBe(
      getHash(CONTENT),
    );
  });

  test('that is cancelled offline is discarded when the device is back', async () => {
    await sendUntilOffline();
    runtime.store.dispatch(removeTransfer(getTransfers()[0].id));
    hub.updateDevice(device.id, { online: true });
    await waitFor(() => expect(hub.files.uploads.size).toBe(0));
  });

  test("fails when the computer's disk fills up", async () => {
    hub.addRoute('PUT /files/upload', () => {
      throw new HubError('disk_full', 'No space left on device');
    });
    await send();
    await waitForTransfer({ status: 'failed', error: { code: 'disk_full' } });
  });
});
