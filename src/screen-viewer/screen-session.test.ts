import { createFakeHub } from '../../test/fake-hub';
import { createFrame } from '../../test/screen-viewer/frames';
import { startTestRuntime } from '../../test/test-runtime';
import { HubError } from '../api/hub-error';
import { MAX_INPUT_AGE_MS } from '../realtime/input-age';
import { MOTION_INTERVAL_MS } from './input-queue';
import type { Scene } from './scene';
import {
  PICTURE_TIMEOUT_MS,
  RESUME_TIMEOUT_MS,
  RETRY_DELAY_MS,
} from './screen-connection';
import { ScreenSession } from './screen-session';
import type { ScreenAction } from './screen-types';
import { SLOW_LATENCY_MS } from './stream-meter';

const KEY: ScreenAction = { type: 'key', key: 'Enter', state: 'press' };
const advance = (duration = 0) => jest.advanceTimersByTimeAsync(duration);

async function startSession({ hub = createFakeHub(), isDrawing = true } = {}) {
  const device = hub.addDevice();
  const { socket } = await startTestRuntime({ hub });
  const session = new ScreenSession(socket, device.id, {
    mode: 'control',
    quality: 'auto',
    viewport: { pixelWidth: 1170, pixelHeight: 2000 },
  });
  const scenes: Scene[] = [];
  const inputErrorCodes: string[] = [];
  session.scenes.subscribe(scene => {
    scenes.push(scene);
    if (isDrawing) {
      session.acknowledge(scene);
    }
  });
  session.inputErrors.subscribe(({ code }) => inputErrorCodes.push(code));
  session.start();
  await advance();
  const host = hub.screenViewer;
  return {
    hub,
    host,
    device,
    socket,
    session,
    scenes,
    inputErrorCodes,
    getState: () => session.status.get().state,
    getStreamId: () => [...host.streams.keys()][0],
    /** Sends `action`, which the host never receives. */
    async sendLostInput(action: ScreenAction) {
      hub.on('screen:input', () => {});
      session.sendInput(action);
      await advance();
      hub.on('screen:input', input => host.applyInput(input));
    },
  };
}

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

describe('input', () => {
  test('input that was lost at a cut is delivered after it', async () => {
    const { host, sendLostInput } = await startSession();
    await sendLostInput(KEY);
    host.closeStreams('disconnected');
    await advance(RETRY_DELAY_MS);
    expect(host.actions).toEqual([KEY]);
  });

  test('input whose acknowledgement was lost is not sent again', async () => {
    const { hub, host, session, getStreamId } = await startSession();
    jest
      .spyOn(host.getStream(getStreamId()).client, 'emit')
      .mockImplementationOnce(() => {});
    session.sendInput(KEY);
    await advance();
    host.closeStreams('disconnected');
    await advance(RETRY_DELAY_MS);
    expect(hub.getReceived('screen:input')).toHaveLength(1);
  });

  test('input that waited too long is dropped, and the user is told', async () => {
    const { host, sendLostInput, inputErrorCodes, getState } =
      await startSession();
    await sendLostInput(KEY);
    await advance(2 * MAX_INPUT_AGE_MS);
    expect([host.actions, inputErrorCodes, getState()]).toEqual([
      [],
      ['input_expired'],
      'live',
    ]);
  });

  test("resent input carries the time at which it was made, on the host's clock", async () => {
    const hub = createFakeHub();
    const clockOffsetMs = 60_000;
    hub.on('screen:open', (request, client) => ({
      ...hub.screenViewer.open(request, client),
      hostTimeMs: Date.now() + clockOffsetMs,
    }));
    const { host, sendLostInput } = await startSession({ hub });
    const sentAtMs = Date.now() + clockOffsetMs;
    await sendLostInput(KEY);
    host.closeStreams('disconnected');
    await advance(RETRY_DELAY_MS);
    expect(hub.getReceived('screen:input')).toMatchObject([
      { sentAtMs },
      { sentAtMs },
    ]);
  });

  test('input that the host found stale is reported, and a new stream does not resend it', async () => {
    const { hub, host, sendLostInput, inputErrorCodes, getStreamId } =
      await startSession();
    await sendLostInput(KEY);
    hub.emit('screen:inputAck', {
      streamId: getStreamId(),
      sequence: 1,
      errorCode: 'input_expired',
    });
    await advance();
    expect(hub.getReceived('screen:open')).toHaveLength(2);
    expect([host.actions, inputErrorCodes]).toEqual([[], ['input_expired']]);
  });

  test('input that the host is still typing does not expire', async () => {
    const { hub, sendLostInput, inputErrorCodes, getStreamId } =
      await startSession();
    await sendLostInput(KEY);
    hub.emit('screen:inputAck', {
      streamId: getStreamId(),
      sequence: 1,
      isPending: true,
    });
    await advance(2 * MAX_INPUT_AGE_MS);
    expect(hub.getReceived('screen:open')).toHaveLength(1);
    expect(inputErrorCodes).toEqual([]);
  });

  test('interrupted typing is reported, and the input after it is not resent', async () => {
    const { hub, host, sendLostInput, inputErrorCodes } = await startSession();
    await sendLostInput(KEY);
    hub.on('screen:open', (request, client) => ({
      ...host.open(request, client),
      wasInputInterrupted: true,
    }));
    host.closeStreams('disconnected');
    await advance(RETRY_DELAY_MS);
    expect([host.actions, inputErrorCodes]).toEqual([
      [],
      ['input_interrupted'],
    ]);
  });

  test('a resent button press is followed by its release', async () => {
    const { host, session, sendLostInput } = await startSession();
    const button = { type: 'button', x: 1, y: 1, button: 'left' } as const;
    await sendLostInput({ ...button, state: 'down' });
    host.closeStreams('disconnected');
    await advance();
    session.sendInput({ ...button, state: 'up' });
    await advance(RETRY_DELAY_MS);
    expect(host.actions).toMatchObject([{ state: 'down' }, { state: 'up' }]);
  });

  test('input is off while reconnecting', async () => {
    const { host, session } = await startSession();
    host.closeStreams('disconnected');
    await advance();
    session.sendInput(KEY);
    await advance(RETRY_DELAY_MS);
    expect(host.actions).toEqual([]);
  });

  test('refused input is reported without ending the session', async () => {
    const { hub, inputErrorCodes, getState, getStreamId } =
      await startSession();
    hub.emit('screen:inputAck', {
      streamId: getStreamId(),
      sequence: 1,
      errorCode: 'unknown_key',
    });
    await advance();
    expect([inputErrorCodes, getState()]).toEqual([['unknown_key'], 'live']);
  });

  test('view-only mode takes a view grant and sends no input', async () => {
    const { hub, session } = await startSession();
    session.configure({ mode: 'view' });
    await advance();
    session.sendInput(KEY);
    await advance();
    expect(hub.getReceived('screen:open')).toMatchObject([
      { mode: 'control' },
      { mode: 'view' },
    ]);
    expect(hub.getReceived('screen:input')).toEqual([]);
  });

  test('a burst of scrolls is merged without losing distance', async () => {
    const { host, session } = await startSession();
    [1, 2, 3, 4].forEach(deltaY =>
      session.sendInput({ type: 'scroll', x: 1, y: 1, deltaX: 0, deltaY }),
    );
    await advance(MOTION_INTERVAL_MS);
    expect(host.actions).toMatchObject([{ deltaY: 1 }, { deltaY: 9 }]);
  });

  test('a key does not overtake a held pointer move', async () => {
    const { host, session } = await startSession();
    [1, 2, 3].forEach(x => session.sendInput({ type: 'move', x, y: 0 }));
    session.sendInput(KEY);
    await advance();
    expect(host.actions).toMatchObject([{ x: 1 }, { x: 3 }, KEY]);
  });

  test("the host's pointer position is ignored while it lags behind the phone's", async () => {
    const { hub, session, getStreamId } = await startSession();
    const onMove = jest.fn();
    session.pointerMoves.subscribe(onMove);
    session.sendInput({ type: 'move', x: 500, y: 0 });
    [0, 1].forEach(inputSequence =>
      hub.emit('screen:pointerPosition', {
        streamId: getStreamId(),
        x: inputSequence,
        y: 0,
        inputSequence,
      }),
    );
    await advance();
    expect(onMove.mock.calls).toEqual([[{ x: 1, y: 0 }]]);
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
