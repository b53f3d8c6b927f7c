import { act, screen, waitFor } from '@testing-library/react-native';
import { createFakeHub } from '../../test/fake-hub';
import { press } from '../../test/press';
import { renderApp } from '../../test/render-app';
import { tabOpened, tabUpdated } from '../browser/tabs-slice';

const BANNER = 'Continue from Work laptop: example.com/docs';

function reportUrl(hub, device, path = 'docs') {
  hub.handoff.report({
    fromDeviceId: device.id,
    kind: 'url',
    ref: `https://example.com/${path}`,
  });
}

async function renderWithHandoff() {
  const hub = createFakeHub();
  reportUrl(hub, hub.addDevice({ name: 'Home server' }), 'older');
  const laptop = hub.addDevice();
  reportUrl(hub, laptop);
  const runtime = await renderApp({ hub });
  await screen.findByRole('button', { name: BANNER });
  return { ...runtime, laptop };
}

function queryBanner() {
  return screen.queryByRole('button', { name: /^Continue from/ });
}

test('the newest item opens in a tab and leaves the banner', async () => {
  const { services } = await renderWithHandoff();
  await press(BANNER);
  expect(services.pages[0].initialUrl).toBe('https://example.com/docs');
  expect(queryBanner()).toBeNull();
});

test('a dismissed item stays dismissed after a restart, and so do older ones', async () => {
  const { hub, services, stop } = await renderWithHandoff();
  await press('Dismiss');
  screen.unmount();
  stop();
  await renderApp({ hub, services });
  expect(queryBanner()).toBeNull();
});

test('a new item appears after a dismissal', async () => {
  const { hub, laptop } = await renderWithHandoff();
  await press('Dismiss');
  await act(async () => reportUrl(hub, laptop, 'next'));
  expect(await screen.findByText('example.com/next')).toBeOnTheScreen();
});

test('the item of a removed device is no longer offered', async () => {
  const { hub, laptop } = await renderWithHandoff();
  await act(async () => hub.emit('device:remove', { deviceId: laptop.id }));
  expect(await screen.findByText('example.com/older')).toBeOnTheScreen();
});

test('a file on an offline computer stays on offer, with the reason', async () => {
  const { hub, laptop } = await renderWithHandoff();
  await act(async () => {
    hub.updateDevice(laptop.id, { online: false });
    hub.handoff.report({
      fromDeviceId: laptop.id,
      deviceId: laptop.id,
      kind: 'file',
      ref: '/srv',
    });
  });
  await press('Continue from Work laptop: /srv');
  expect(
    screen.getByText('Can’t continue on Work laptop: This device is offline'),
  ).toBeOnTheScreen();
  expect(queryBanner()).not.toBeNull();
});

test('an item opened offline is reported on reconnect', async () => {
  const { hub, services, store } = await renderApp();
  await press('Browser', 'tab');
  await act(async () => services.networkType.set('none'));
  await act(async () => store.dispatch(tabOpened('https://example.com/')));
  expect(hub.handoff.reports).toEqual([]);
  await act(async () => services.networkType.set('wifi'));
  await waitFor(() =>
    expect(hub.handoff.reports).toMatchObject([
      { ref: 'https://example.com/' },
    ]),
  );
});

test('a changed title keeps the id of its report', async () => {
  const { hub, store } = await renderApp();
  const { id } = store.dispatch(tabOpened('https://example.com/')).payload;
  await press('Browser', 'tab');
  await act(async () => store.dispatch(tabUpdated({ id, title: 'Loaded' })));
  await waitFor(() => expect(hub.handoff.reports).toHaveLength(2));
  expect(hub.handoff.reports[1]).toEqual({
    ...hub.handoff.reports[0],
    title: 'Loaded',
  });
});

async function renderReportedPage() {
  const runtime = await renderApp();
  runtime.store.dispatch(tabOpened('https://example.com/'));
  await press('Browser', 'tab');
  await waitFor(() => expect(runtime.hub.handoff.reports).toHaveLength(1));
  return runtime;
}

test('returning to the same page keeps the id of its report', async () => {
  const { hub } = await renderReportedPage();
  await press('Settings', 'tab');
  await press('Browser', 'tab');
  await waitFor(() => expect(hub.handoff.reports).toHaveLength(2));
  const [first, second] = hub.handoff.reports;
  expect(second.reportId).toBe(first.reportId);
});

test('another page gets a new report id', async () => {
  const { hub, store } = await renderReportedPage();
  await act(async () => store.dispatch(tabOpened('https://other.example/')));
  await waitFor(() => expect(hub.handoff.reports).toHaveLength(2));
  const [first, second] = hub.handoff.reports;
  expect(second.reportId).not.toBe(first.reportId);
});
