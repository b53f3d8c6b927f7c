import {
  act,
  fireEvent,
  render,
  screen,
  waitFor,
} from '@testing-library/react-native';
import { AccessibilityInfo } from 'react-native';
import { App } from '../../../App';
import { createFakeHub } from '../../../test/fake-hub';
import { renderApp } from '../../../test/render-app';
import { startTestRuntime } from '../../../test/test-runtime';
import { HubError } from '../../api/hub-error';

let hub;

beforeEach(() => {
  hub = createFakeHub();
});

test('a computer replaces the empty state when it signs in', async () => {
  await renderApp({ hub });
  expect(screen.getByText('No computers yet')).toBeOnTheScreen();
  hub.addDevice({ name: 'Studio' });
  expect(await screen.findByText('Studio')).toBeOnTheScreen();
  expect(screen.queryByText('No computers yet')).toBeNull();
});

test('a computer shows how many terminals are open', async () => {
  const deviceId = hub.addDevice().id;
  hub.terminal.addShell({ id: 'running', deviceId });
  hub.terminal.addShell({ id: 'exited', deviceId, state: 'closed' });
  await renderApp({ hub });
  expect(
    await screen.findByText('Online · macOS · 1 terminal open'),
  ).toBeOnTheScreen();
});

test('a long list asks only its first computers for their terminals', async () => {
  Array.from({ length: 99 }, () => hub.addDevice());
  await renderApp({ hub });
  await waitFor(() => expect(hub.getReceived('term:list')).not.toEqual([]));
  const deviceIds = hub
    .getReceived('term:list')
    .map(({ deviceId }) => deviceId);
  expect(new Set(deviceIds).size).toBeLessThan(25);
});

test('a launch shows the cached devices while the hub has not answered', async () => {
  hub.addDevice({ name: 'Studio' });
  const { services, stop } = await startTestRuntime({ hub });
  stop();
  hub.on('device:register', () => new Promise(() => {}));
  hub.addRoute('GET /devices', () => new Promise(() => {}));
  render(<App services={services} />);
  expect(await screen.findByText('Studio')).toBeOnTheScreen();
});

test('going offline is announced', async () => {
  const { services } = await renderApp({ hub });
  act(() => services.networkType.set('none'));
  expect(AccessibilityInfo.announceForAccessibility).toHaveBeenLastCalledWith(
    'You’re offline',
  );
});

test('coming back online is announced', async () => {
  const { services } = await renderApp({ hub });
  act(() => services.networkType.set('none'));
  act(() => services.networkType.set('wifi'));
  await waitFor(() =>
    expect(AccessibilityInfo.announceForAccessibility).toHaveBeenLastCalledWith(
      'Back online',
    ),
  );
});

test('an offline computer shows when it was last seen', async () => {
  const lastSeenAt = new Date(Date.now() - 3.5 * 3_600_000).toISOString();
  hub.addDevice({ platform: 'windows', online: false, lastSeenAt });
  await renderApp({ hub });
  expect(screen.getByText('Last seen 3 hours ago · Windows')).toBeOnTheScreen();
});

test('a quick action is disabled without its capability', async () => {
  hub.addDevice({ name: 'Studio', capabilities: ['terminal'] });
  await renderApp({ hub });
  expect(
    screen.getByRole('button', { name: 'Screen on Studio' }),
  ).toBeDisabled();
  expect(
    screen.getByRole('button', { name: 'Terminal on Studio' }),
  ).toBeEnabled();
});

test('turning "Be reachable" off lists this phone as offline', async () => {
  await renderApp({ hub });
  fireEvent.press(screen.getByRole('switch', { name: 'Be reachable' }));
  await waitFor(() => expect([...hub.devices.values()][0].online).toBe(false));
});

test("the setup steps copy a login command for the user's hub", async () => {
  const { services } = await renderApp({ hub });
  fireEvent.press(screen.getByRole('button', { name: 'Show me how' }));
  await screen.findByText(/owner@example.com/);
  fireEvent.press(screen.getByRole('button', { name: 'Copy command 2' }));
  expect(await services.clipboard.getText()).toBe(
    'reachdeck login --hub https://hub.example.com --email owner@example.com',
  );
});

test('a failed first load can be retried', async () => {
  const getPage = jest.fn(() => ({ items: [], nextCursor: null }));
  getPage.mockImplementationOnce(() => {
    throw new HubError('unavailable', 'No database');
  });
  hub.addRoute('GET /devices', getPage);
  await renderApp({ hub });
  fireEvent.press(screen.getByRole('button', { name: 'Retry' }));
  expect(await screen.findByText('No computers yet')).toBeOnTheScreen();
});

test('offline, the cached list stays and its actions are disabled', async () => {
  hub.addDevice({ name: 'Studio' });
  const { services } = await renderApp({ hub });
  await act(async () => services.networkType.set('none'));
  expect(screen.getByText('You’re offline')).toBeOnTheScreen();
  expect(
    screen.getByRole('button', { name: 'Terminal on Studio' }),
  ).toBeDisabled();
});

test('a new sign-in is announced until it is dismissed', async () => {
  await renderApp({ hub });
  hub.emit('account:signIn', {
    deviceName: 'Studio',
    at: new Date().toISOString(),
  });
  await screen.findByText('New sign-in on Studio');
  fireEvent.press(screen.getByRole('button', { name: 'Dismiss' }));
  expect(screen.queryByText('New sign-in on Studio')).toBeNull();
});

test('a revoked session returns to sign-in with an explanation', async () => {
  await renderApp({ hub });
  hub.revokeSessions(() => true);
  expect(await screen.findByText('You were signed out')).toBeOnTheScreen();
});
