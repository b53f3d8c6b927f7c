import { openViewer, requestFromPhone } from '../../test/phone-host';
import { createPlatformError } from '../../test/services/memory-directory-access';
import { startTestRuntime } from '../../test/test-runtime';
import { signOut } from '../auth/session-actions';
import { reachabilityChanged } from '../devices/this-phone-slice';
import { decodeUtf8 } from '../utils/bytes';
import { FRAME_INTERVAL_MS } from './frame-broadcaster';
import { MAX_VIEWER_COUNT } from './screen-host';
import { endShare, startShare } from './share-actions';

let runtime;
let capture;

const getShare = () => runtime.store.getState().screenShare;
const advanceFrames = (count = 3) =>
  jest.advanceTimersByTimeAsync(count * FRAME_INTERVAL_MS);
const getPictures = streamId =>
  runtime.hub
    .getReceived('screen:frame')
    .filter(frame => frame.streamId === streamId)
    .map(frame => decodeUtf8(frame.data));

async function showPictures(...texts) {
  for (const text of texts) {
    capture.pictureText = text;
    await advanceFrames();
  }
}

beforeEach(async () => {
  jest.useFakeTimers({ advanceTimers: true });
  runtime = await startTestRuntime();
  // Only Android reports the background behind a system dialog.
  runtime.services.deviceInfo.platform = 'android';
  capture = runtime.services.screenCapture;
});

afterEach(() => jest.useRealTimers());

describe('starting', () => {
  test('a viewer cannot start a share', async () => {
    await expect(openViewer(runtime)).rejects.toMatchObject({
      code: 'capability_unavailable',
    });
    expect(capture.requestConsent).not.toHaveBeenCalled();
  });

  test('refused consent has its own state', async () => {
    capture.requestConsent.mockRejectedValue(
      createPlatformError('consent_refused'),
    );

    await runtime.store.dispatch(startShare());

    expect(getShare()).toMatchObject({ state: 'failed', reason: 'refused' });
  });

  test('the consent dialog does not count as the background', async () => {
    capture.requestConsent.mockImplementation(async () =>
      runtime.services.isForeground.set(false),
    );

    await runtime.store.dispatch(startShare());
    runtime.services.isForeground.set(true);
    await advanceFrames(100);

    expect(getShare().state).toBe('live');
  });

  test('consent that arrives after a sign-out starts nothing', async () => {
    capture.requestConsent.mockImplementation(async () =>
      runtime.store.dispatch(signOut()),
    );

    await runtime.store.dispatch(startShare());

    expect(capture.isCapturing).toBe(false);
  });
});

describe('a live share', () => {
  beforeEach(() => runtime.store.dispatch(startShare()));

  test('registers screenView, and never screenControl', async () => {
    await advanceFrames();

    expect(
      runtime.hub.getReceived('device:register').at(-1).capabilities,
    ).toEqual(['files', 'screenView']);
  });

  test.each([
    ['Stop', () => runtime.store.dispatch(endShare('stopped'))],
    ['the system', () => capture.stopFromSystem()],
    ['the background', () => runtime.services.isForeground.set(false)],
    [
      'the background behind an open picker',
      () =>
        runtime.activity.runSystemDialog(
          () => new Promise(() => runtime.services.isForeground.set(false)),
        ),
    ],
    ['signing out', () => runtime.store.dispatch(signOut())],
    [
      '"Be reachable"',
      () => runtime.store.dispatch(reachabilityChanged(false)),
    ],
    [
      'a capture error',
      () => capture.captureFrame.mockRejectedValue(new Error()),
    ],
  ])('is ended by %s', async (_cause, end) => {
    const streamId = await openViewer(runtime);

    end();
    await advanceFrames();

    expect(getShare().state).not.toBe('live');
    expect(capture.isCapturing).toBe(false);
    expect(runtime.hub.getReceived('stream:close')).toMatchObject([
      { streamId, reason: 'closed' },
    ]);
  });

  test('does not resume on return to the foreground', async () => {
    runtime.services.isForeground.set(false);
    runtime.services.isForeground.set(true);
    await advanceFrames();

    expect(getShare()).toMatchObject({ state: 'ended', reason: 'background' });
  });

  test('encodes nothing before the first viewer', async () => {
    await advanceFrames();

    expect(capture.captureFrame).not.toHaveBeenCalled();
  });

  test('encodes nothing after the last viewer', async () => {
    runtime.hub.emit('stream:close', { streamId: await openViewer(runtime) });
    await advanceFrames();
    capture.captureFrame.mockClear();

    await advanceFrames();

    expect(capture.captureFrame).not.toHaveBeenCalled();
  });

  test('sends an unchanged picture once', async () => {
    const streamId = await openViewer(runtime);

    await advanceFrames(10);

    expect(getPictures(streamId)).toEqual(['first']);
  });

  test('sends the current picture to a viewer that joins later', async () => {
    await openViewer(runtime);
    await advanceFrames();
    capture.captureFrame.mockResolvedValue(null);

    const streamId = await openViewer(runtime);
    await advanceFrames();

    expect(getPictures(streamId)).toEqual(['first']);
  });

  test('skips to the newest picture for a slow viewer', async () => {
    const streamId = await openViewer(runtime);
    await showPictures('first', 'second', 'third', 'fourth');

    runtime.hub.emit('screen:ack', { streamId, sequence: 2 });
    await advanceFrames();

    expect(getPictures(streamId)).toEqual(['first', 'second', 'fourth']);
  });

  test('refuses a viewer over the limit', async () => {
    for (let count = 0; count < MAX_VIEWER_COUNT; count++) {
      await openViewer(runtime);
    }

    await expect(openViewer(runtime)).rejects.toMatchObject({
      code: 'limit_exceeded',
    });
  });

  test('refuses to open in control mode', async () => {
    await expect(openViewer(runtime, 'control')).rejects.toMatchObject({
      code: 'view_only',
    });
  });

  test('refuses input that a hub lets through', async () => {
    const streamId = await openViewer(runtime);

    runtime.hub.emit('screen:input', { streamId, sequence: 1, actions: [] });
    await advanceFrames();

    expect(runtime.hub.getReceived('screen:inputAck')).toEqual([
      { streamId, sequence: 1, errorCode: 'view_only' },
    ]);
  });

  test('refuses to read the clipboard', async () => {
    const streamId = await openViewer(runtime);

    await expect(
      requestFromPhone(runtime, 'screen:readClipboard', { streamId }),
    ).rejects.toMatchObject({ code: 'view_only' });
  });
});
