import { act, fireEvent, screen } from '@testing-library/react-native';
import { Dimensions } from 'react-native';
import { createFakeHub } from '../../../test/fake-hub';
import { renderApp } from '../../../test/render-app';
import { HubError } from '../../api/hub-error';
import type { Device } from '../../api/types';
import { signedOut } from '../../auth/session-slice';
import { lastPictures } from '../../screen-viewer/last-pictures';
import { RETRY_DELAY_MS } from '../../screen-viewer/screen-connection';

const advance = (duration = 0) =>
  act(() => jest.advanceTimersByTimeAsync(duration));
const getImages = () =>
  screen.queryAllByTestId('screen-image', { includeHiddenElements: true });

async function press(name: string | RegExp, role = 'button') {
  fireEvent.press(screen.getByRole(role, { name }));
  await advance();
}

async function loadImages() {
  getImages().forEach(image => fireEvent(image, 'load'));
  await advance();
}

async function openViewer(fields: Partial<Device> = {}, hub = createFakeHub()) {
  const device = hub.addDevice(fields);
  const runtime = await renderApp({
    hub,
    route: { name: 'ScreenViewer', params: { deviceId: device.id } },
  });
  await advance();
  return { ...runtime, device, host: hub.screenViewer };
}

async function openLiveViewer(fields: Partial<Device> = {}) {
  const runtime = await openViewer(fields);
  await loadImages();
  if (screen.queryByText('Got it')) {
    await press('Got it');
  }
  return runtime;
}

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

test('the first frame is acknowledged only after all its images have loaded', async () => {
  const { hub } = await openViewer();
  fireEvent(getImages()[0], 'load');
  await advance();
  expect(screen.getByText('Connecting to Work laptop')).toBeOnTheScreen();
  expect(hub.getReceived('screen:ack')).toEqual([]);
  await loadImages();
  expect(hub.getReceived('screen:ack')).toHaveLength(1);
});

test('the gesture sheet shows once', async () => {
  await openViewer();
  await loadImages();
  await press('Got it');
  await press('Stop');
  await press(/^Screen, /);
  await loadImages();
  expect(screen.getByRole('button', { name: 'Show keyboard' })).toBeEnabled();
  expect(screen.queryByText('Got it')).toBeNull();
});

test('the chip says when the picture is still', async () => {
  await openLiveViewer();
  await advance(2000);
  expect(screen.getByText(/^Still picture · \d+ ms$/)).toBeOnTheScreen();
});

test('the viewer draws a pointer although the host sent none', async () => {
  await openLiveViewer();
  expect(screen.getByTestId('screen-pointer')).toBeOnTheScreen();
});

test('a computer that cannot be captured shows the reason, and Retry connects', async () => {
  const hub = createFakeHub();
  hub.on('screen:open', () =>
    Promise.reject(
      new HubError('capability_unavailable', 'Screen Recording is not allowed'),
    ),
  );
  await openViewer({}, hub);
  expect(screen.getByText('Screen Recording is not allowed')).toBeOnTheScreen();
  hub.on('screen:open', (request, client) =>
    hub.screenViewer.open(request, client),
  );
  await press('Retry');
  await loadImages();
  expect(screen.getByText('Got it')).toBeOnTheScreen();
});

test('while reconnecting, the last picture stays and input is off', async () => {
  const { host } = await openLiveViewer();
  host.closeStreams('disconnected');
  await advance();
  await advance(RETRY_DELAY_MS - 1);
  expect(screen.getByText('Reconnecting to Work laptop')).toBeOnTheScreen();
  expect(getImages()).toHaveLength(2);
  expect(screen.getByRole('button', { name: 'Escape' })).toBeDisabled();
});

test('after 60 s in another app the viewer carries on, with no dialog', async () => {
  const { host, services } = await openLiveViewer();
  act(() => services.isForeground.set(false));
  await advance(60_000);
  act(() => services.isForeground.set(true));
  await advance();
  await loadImages();
  await press('Escape');
  expect(host.actions).toMatchObject([{ key: 'Escape' }]);
});

test('a sticky modifier joins the next typed key', async () => {
  const { host } = await openLiveViewer();
  await press('Show keyboard');
  await press('Command');
  const field = screen.getByLabelText('Type on the computer');
  fireEvent.changeText(field, `${field.props.value}s`);
  await advance();
  expect(host.actions).toMatchObject([{ key: 's', modifiers: ['Meta'] }]);
});

test("the panel has the shortcuts of the computer's system", async () => {
  const { host } = await openLiveViewer({ platform: 'windows' });
  await press('More keys');
  await press('Task Manager');
  expect(host.actions).toMatchObject([
    { key: 'Escape', modifiers: ['Control', 'Shift'] },
  ]);
});

test('pasting sends the clipboard, then the paste shortcut', async () => {
  const { host, services } = await openLiveViewer();
  services.clipboard.setText('from the phone');
  await press('Clipboard');
  expect(host.clipboardText).toBe('');
  await press(/^Paste from this phone/);
  expect(host.clipboardText).toBe('from the phone');
  expect(host.actions).toMatchObject([{ key: 'v', modifiers: ['Meta'] }]);
});

test("an empty clipboard on the computer leaves the phone's alone", async () => {
  const { services } = await openLiveViewer();
  services.clipboard.setText('keep me');
  await press('Clipboard');
  await press(/^Copy from the computer/);
  expect(await services.clipboard.getText()).toBe('keep me');
});

test('picking a window on another display streams that display', async () => {
  const { hub } = await openLiveViewer();
  await press('Displays and windows');
  await press(/^npm run build/);
  expect(hub.getReceived('screen:configure').pop()).toMatchObject({
    displayId: 'side',
  });
});

test('picking a window that has closed says so', async () => {
  const { host } = await openLiveViewer();
  await press('Displays and windows');
  host.windows = [];
  await press(/^Quarterly report/);
  expect(screen.getByText('This no longer exists.')).toBeOnTheScreen();
});

test('a quality reaches the host', async () => {
  const { hub } = await openLiveViewer();
  await press('Options');
  await press('Data saver', 'radio');
  expect(hub.getReceived('screen:configure').pop()).toMatchObject({
    quality: 'dataSaver',
  });
});

test('a screenshot goes to the share sheet as a JPEG', async () => {
  const { services } = await openLiveViewer();
  await press('Options');
  await press('Save or share a screenshot');
  expect(services.shareSheet.shareFile).toHaveBeenCalledWith(
    expect.objectContaining({
      uri: expect.stringMatching(/^data:image\/jpeg;base64,\/9j\//),
    }),
  );
});

test('the view-only switch removes the input controls', async () => {
  await openLiveViewer();
  await press('Options');
  await press('View only', 'switch');
  await press('Close');
  expect(
    screen.queryByRole('button', { name: /Escape|Show keyboard|Clipboard/ }),
  ).toBeNull();
  expect(
    screen.getByRole('button', { name: 'Take control' }),
  ).toBeOnTheScreen();
});

test('another phone is watched in view mode, without the input bar', async () => {
  const { hub } = await openLiveViewer({
    kind: 'phone',
    platform: 'ios',
    capabilities: ['screenView'],
  });
  expect(hub.getReceived('screen:open')).toMatchObject([{ mode: 'view' }]);
  expect(
    screen.queryByRole('button', { name: /Escape|Show keyboard/ }),
  ).toBeNull();
});

test('the screen stays awake only until Stop', async () => {
  const { services } = await openLiveViewer();
  expect(services.keepAwake.setEnabled).toHaveBeenLastCalledWith(true);
  await press('Stop');
  expect(services.keepAwake.setEnabled).toHaveBeenLastCalledWith(false);
});

test('Stop closes the stream and shows the last picture on Device Detail', async () => {
  const { host } = await openLiveViewer();
  await press('Stop');
  expect(host.streams.size).toBe(0);
  expect(screen.getByLabelText('Last picture of the screen')).toBeOnTheScreen();
});

describe('Stop while the computer is typing', () => {
  async function startLongText() {
    const runtime = await openLiveViewer();
    const { hub, host } = runtime;
    const [streamId] = host.streams.keys();
    hub.on('screen:input', ({ sequence }) =>
      hub.emit('screen:inputAck', { streamId, sequence, isPending: true }),
    );
    await press('Show keyboard');
    const field = screen.getByLabelText('Type on the computer');
    fireEvent.changeText(field, `${field.props.value}a long text`);
    await advance();
    return { ...runtime, streamId };
  }

  test('keeps the stream open until it is confirmed', async () => {
    const { host } = await startLongText();
    await press('Stop');
    expect(host.streams.size).toBe(1);
    await press('Stop anyway');
    expect(host.streams.size).toBe(0);
  });

  test('needs no confirmation once the text is typed', async () => {
    const { hub, host, streamId } = await startLongText();
    hub.emit('screen:inputAck', { streamId, sequence: 1 });
    await advance();
    await press('Stop');
    expect(host.streams.size).toBe(0);
  });
});

test("on a short phone, the key bar takes the toolbar's space while typing", async () => {
  const window = Dimensions.get('window');
  Dimensions.set({ window: { ...window, width: 320, height: 568 } });
  try {
    await openLiveViewer();
    await press('Show keyboard');
    expect(screen.queryByRole('button', { name: 'Options' })).toBeNull();
    await press('Hide keyboard');
    expect(screen.getByRole('button', { name: 'Options' })).toBeOnTheScreen();
  } finally {
    act(() => Dimensions.set({ window }));
  }
});

test('Device Detail counts the displays after a session', async () => {
  await openLiveViewer();
  await press('Stop');
  expect(screen.getByText('View and control · 2 displays')).toBeOnTheScreen();
});

test('signing out leaves no picture in memory', async () => {
  const { store } = await openLiveViewer();
  act(() => void store.dispatch(signedOut({ wasRevoked: false })));
  await advance();
  expect(lastPictures.get()).toEqual({});
});
