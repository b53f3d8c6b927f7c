import { createFakeHub } from '../../test/fake-hub';
import { advance, startSession } from '../../test/screen-viewer/start-session';
import { MAX_INPUT_AGE_MS } from '../realtime/input-age';
import { MOTION_INTERVAL_MS } from './input-queue';
import { RETRY_DELAY_MS } from './screen-connection';
import type { ScreenAction } from './screen-types';

const KEY: ScreenAction = { type: 'key', key: 'Enter', state: 'press' };

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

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
  expect([host.actions, inputErrorCodes]).toEqual([[], ['input_interrupted']]);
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
  const { hub, inputErrorCodes, getState, getStreamId } = await startSession();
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
