import { createFakeHub } from '../../test/fake-hub';
import { createMemoryNetwork } from '../../test/fake-hub/memory-transport';
import { HubError } from '../api/hub-error';
import { HubSocket } from './hub-socket';

let hub;
let socket;
let client;

beforeEach(async () => {
  jest.useFakeTimers();
  hub = createFakeHub();
  socket = new HubSocket(createMemoryNetwork(hub).createSocket);
  socket.connect(hub.url, hub.createSession().token);
  await jest.advanceTimersByTimeAsync(0);
  [client] = hub.clients;
});

afterEach(() => {
  socket.disconnect();
  jest.useRealTimers();
});

describe('request', () => {
  test("rejects with the refusal's code", async () => {
    await expect(
      socket.request('device:ping', { deviceId: 'missing' }),
    ).rejects.toMatchObject({ code: 'not_found' });
  });

  test('rejects with device_offline after 10 seconds without an answer', async () => {
    hub.on('device:ping', () => new Promise(() => {}));
    const failure = socket
      .request('device:ping', { deviceId: 'a' })
      .catch(error => error);
    await jest.advanceTimersByTimeAsync(10_000);
    expect(await failure).toMatchObject({ code: 'device_offline' });
  });

  test('rejects with hub_unreachable when the socket closes meanwhile', async () => {
    hub.on('device:ping', () => new Promise(() => client.disconnect()));
    await expect(
      socket.request('device:ping', { deviceId: 'a' }),
    ).rejects.toMatchObject({ code: 'hub_unreachable' });
  });
});

describe('handle', () => {
  test("acknowledges with the handler's refusal", async () => {
    socket.handle('device:ping', () => {
      throw new HubError('view_only', 'No input');
    });
    expect(await client.request('device:ping', {})).toEqual({
      ok: false,
      error: { code: 'view_only', message: 'No input' },
    });
  });

  test('does not send the message of an unexpected error', async () => {
    socket.handle('device:ping', () => {
      throw new Error('/private/path');
    });
    expect((await client.request('device:ping', {})).error).toEqual({
      code: 'internal_error',
      message: 'device:ping failed on the phone',
    });
  });

  test('refuses an event without a handler', async () => {
    expect((await client.request('device:ping', {})).error.code).toBe(
      'capability_unavailable',
    );
  });
});

describe('a stream', () => {
  let stream;
  let onClose;

  beforeEach(() => {
    stream = socket.createStream();
    onClose = jest.fn();
    stream.onClose(onClose);
  });

  test('receives only its own messages', async () => {
    const listener = jest.fn();
    stream.on('example:data', listener);
    client.emit('example:data', { streamId: 'other' });
    client.emit('example:data', { streamId: stream.streamId });
    await jest.advanceTimersByTimeAsync(0);
    expect(listener.mock.calls).toEqual([[{ streamId: stream.streamId }]]);
  });

  test("reports the peer's close", async () => {
    client.emit('stream:close', {
      streamId: stream.streamId,
      reason: 'overflow',
    });
    await jest.advanceTimersByTimeAsync(0);
    expect(onClose).toHaveBeenCalledWith(
      expect.objectContaining({ reason: 'overflow' }),
    );
  });

  test('ends with the socket', () => {
    socket.disconnect();
    expect(onClose.mock.calls).toEqual([[{ reason: 'disconnected' }]]);
    expect(socket.openStreamCount).toBe(0);
  });

  test('tells the peer once when it is closed twice', async () => {
    stream.close();
    stream.close();
    await jest.advanceTimersByTimeAsync(0);
    expect(hub.getReceived('stream:close')).toHaveLength(1);
  });

  test('is released when opening fails', async () => {
    await expect(
      stream.open('device:ping', { deviceId: 'missing' }),
    ).rejects.toThrow('Not found');
    expect(socket.openStreamCount).toBe(0);
  });
});
