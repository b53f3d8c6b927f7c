import { createFakeHub } from '../../test/fake-hub';
import { createFrame } from '../../test/screen-viewer/frames';
import { advance, startSession } from '../../test/screen-viewer/start-session';
import { HubError } from '../api/hub-error';
import {
  PICTURE_TIMEOUT_MS,
  RESUME_TIMEOUT_MS,
  RETRY_DELAY_MS,
} from './screen-connection';
import { SLOW_LATENCY_MS } from './stream-meter';

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

describe('frames', () => {
  test('a frame is acknowledged, and the session is live, only after drawing', async () => {
    const { hub, session, scenes, getState } = await startSession({
      isDrawing: false,
    });
    expect([getState(), hub.getReceived('screen:ack')]).toEqual([
      'requested',
      [],
    ]);
    session.acknowledge(scenes[0]);
    await advance();
    expect([getState(), hub.getReceived('screen:ack')]).toMatchObject([
      'live',
      [{ sequence: 1 }],
    ]);
  });

  test('a malformed frame is replaced, and the session goes on', async () => {
    const { hub, scenes, getState, getStreamId } = await startSession();
    hub.emit(
      'screen:frame',
      createFrame(2, [90], {
        streamId: getStreamId(),
        data: new ArrayBuffer(4),
      }),
    );
    await advance();
    expect(hub.getReceived('screen:refresh')).toHaveLength(1);
    expect(scenes).toHaveLength(2);
    expect(getState()).toBe('live');
  });

  test("an earlier stream's scene returns no credit to the present one", async () => {
    const { hub, host, session, scenes } = await startSession({
      isDrawing: false,
    });
    host.closeStreams('overflow');
    await advance(RETRY_DELAY_MS);
    session.acknowledge(scenes[0]);
    await advance();
    expect(hub.getReceived('screen:ack')).toEqual([]);
  });

  test('settings that change while the stream opens reach the host', async () => {
    const { hub, session } = await startSession();
    session.start();
    session.configure({ quality: 'sharp' });
    await advance();
    expect(hub.getReceived('screen:configure')).toMatchObject([
      { quality: 'sharp', displayId: 'main' },
    ]);
  });
});

describe('states', () => {
  test('a refusal fails the session with its reason', async () => {
    const hub = createFakeHub();
    hub.on('screen:open', () =>
      Promise.reject(new HubError('capture_failed', 'No display')),
    );
    const { session } = await startSession({ hub });
    expect(session.status.get()).toMatchObject({
      state: 'failed',
      error: { code: 'capture_failed' },
    });
  });

  test("the host's failure is not hidden by the close that follows it", async () => {
    const { hub, host, getState, getStreamId } = await startSession();
    hub.emit('screen:failure', {
      streamId: getStreamId(),
      code: 'capture_failed',
      message: 'Gone',
    });
    host.closeStreams('closed');
    await advance();
    expect(getState()).toBe('failed');
  });

  test('a stream without a picture fails instead of staying black', async () => {
    const { session } = await startSession({ isDrawing: false });
    await advance(PICTURE_TIMEOUT_MS);
    expect(session.status.get()).toMatchObject({
      state: 'failed',
      error: { code: 'no_picture' },
    });
  });

  test('a session that the host ended stays ended on resume', async () => {
    const { host, session, getState } = await startSession();
    host.closeStreams('closed');
    await advance();
    session.resume();
    await advance(RETRY_DELAY_MS);
    expect(getState()).toBe('ended');
  });

  test('a computer that returns in time is resumed', async () => {
    const { hub, host, device, getState } = await startSession();
    hub.updateDevice(device.id, { online: false });
    host.closeStreams('disconnected');
    await advance(RESUME_TIMEOUT_MS / 2);
    expect(getState()).toBe('reconnecting');
    hub.updateDevice(device.id, { online: true });
    await advance(RETRY_DELAY_MS);
    expect(getState()).toBe('live');
  });

  test('a computer that stays away fails the session', async () => {
    const { hub, host, device, session } = await startSession();
    hub.updateDevice(device.id, { online: false });
    host.closeStreams('disconnected');
    await advance(RESUME_TIMEOUT_MS + 2 * RETRY_DELAY_MS);
    expect(session.status.get()).toMatchObject({
      state: 'failed',
      error: { code: 'device_offline' },
    });
  });

  test('the session outlasts a long outage of the hub', async () => {
    const { hub, getState } = await startSession();
    hub.isReachable = false;
    hub.clients.forEach(client => client.disconnect());
    await advance(4 * RESUME_TIMEOUT_MS);
    expect(getState()).toBe('reconnecting');
    hub.isReachable = true;
    await advance(RESUME_TIMEOUT_MS);
    expect(getState()).toBe('live');
  });

  test('a suspended session holds no stream', async () => {
    const { host, socket, session } = await startSession();
    session.suspend();
    await advance(RESUME_TIMEOUT_MS);
    expect([host.streams.size, socket.openStreamCount]).toEqual([0, 0]);
  });
});

describe('metrics', () => {
  test('the frame rate counts drawn frames, and falls to zero when the picture is still', async () => {
    const { hub, session, getStreamId } = await startSession();
    for (let sequence = 2; sequence < 52; sequence += 1) {
      await advance(40);
      hub.emit(
        'screen:frame',
        createFrame(sequence, [100 + sequence], {
          streamId: getStreamId(),
          latencyMs: 42,
        }),
      );
    }
    expect(session.metrics.get().frameRate).toBeCloseTo(25, -0.5);
    await advance(1500);
    expect(session.metrics.get()).toEqual({
      frameRate: 0,
      latencyMs: 42,
      isSlow: false,
    });
  });

  test('a slow connection recovers while the picture is still', async () => {
    const { hub, session, getStreamId } = await startSession();
    hub.emit(
      'screen:frame',
      createFrame(2, [90], {
        streamId: getStreamId(),
        latencyMs: SLOW_LATENCY_MS,
      }),
    );
    await advance(1000);
    expect(session.metrics.get().isSlow).toBe(true);
    await advance(5000);
    expect(session.metrics.get().isSlow).toBe(false);
  });
});

test('the stream stays open while the hub has no database for pings', async () => {
  const { hub, session } = await startSession();
  hub.on('device:ping', () => {
    throw new HubError('unavailable', 'The hub cannot reach its database');
  });
  await advance(10_000);
  expect(hub.getReceived('device:ping')).not.toHaveLength(0);
  expect(hub.getReceived('screen:open')).toHaveLength(1);
  expect(session.status.get().state).toBe('live');
});
