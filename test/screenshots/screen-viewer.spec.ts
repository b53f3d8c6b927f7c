import { startFakeServer } from '../../dev/fake-server';
import { openSampleWindows } from '../../dev/harness/display';
import { createSampleHub } from '../../dev/sample-hub';
import { HubError } from '../../src/api/hub-error';
import {
  captureScreenshots,
  expect,
  openDevice,
  setForeground,
  test as base,
} from '../e2e/support';
import type { ScreenshotOptions } from '../e2e/support/screenshot';
import { ViewerPage } from '../screen-viewer/viewer-page';
import { splitDisplay } from '../screen-viewer/x-windows';

const ALL_SIZES: ScreenshotOptions['sizes'] = [
  'standard',
  'small',
  'landscape',
];

const test = base.extend<{ fakeHub: ReturnType<typeof createSampleHub> }>({
  fakeHub: async ({ page, cleanup }, use) => {
    const hub = createSampleHub();
    const server = await startFakeServer(hub);
    cleanup.defer(server.close);
    await page.addInitScript(
      token => localStorage.setItem('reachdeck.token', token),
      hub.createSession().token,
    );
    await page.goto(`/?hub=${server.url}`);
    await use(hub);
  },
});

/** The viewer is dark in both themes. The light one would show a part that is not. */
function capture(
  { page }: ViewerPage,
  name: string,
  sizes?: ScreenshotOptions['sizes'],
): Promise<void> {
  return captureScreenshots(page, `screen-viewer/${name}`, {
    sizes,
    colorSchemes: ['light'],
  });
}

function waitForever(): Promise<never> {
  return new Promise(() => {});
}

test('a real desktop', async ({ phone, computer }) => {
  openSampleWindows(computer.display, {
    cwd: computer.homeDirectory,
    env: computer.env,
  });
  const viewer = await ViewerPage.open(phone, computer.name);
  await viewer.press('Show keyboard');
  await viewer.tap(
    await viewer.toPagePoint({ x: 700, y: 500 }, computer.display),
  );
  await viewer.typeLine('clear; ls -l /usr /etc/X11');
  await capture(viewer, 'typing', ALL_SIZES);
  await viewer.press('Hide keyboard');
  await capture(viewer, 'live', ALL_SIZES);
  await viewer.pinch(
    await viewer.toPagePoint({ x: 250, y: 540 }, computer.display),
    2.6,
  );
  await viewer.press('Control');
  await capture(viewer, 'zoomed', ['standard', 'landscape']);
  await viewer.hold({ x: 200, y: 330 });
  await capture(viewer, 'magnifier');
  await viewer.touch([]);
  await viewer.press('Stop');
  await expect(phone.getByLabel('Last picture of the screen')).toBeVisible();
  await captureScreenshots(phone, 'screen-viewer/thumbnail');
});

test('two real displays', async ({ phone, computer }) => {
  await splitDisplay(computer);
  openSampleWindows(computer.display, {
    cwd: computer.homeDirectory,
    env: computer.env,
  });
  const viewer = await ViewerPage.open(phone, computer.name);
  await viewer.press('Displays and windows');
  await expect(phone.getByRole('button', { name: /XTerm/ })).toBeVisible();
  await capture(viewer, 'displays');
  await phone.getByRole('radio', { name: /^HDMI-1/ }).click();
  await expect
    .poll(async () => (await viewer.getPictureRect()).height)
    .toBeCloseTo(390, 0);
  await capture(viewer, 'second-display');
});

test('a long text', async ({ phone, computer }) => {
  // X11 types characters outside the layout slowly, so these take about a minute.
  const text = String.fromCodePoint(
    ...Array.from({ length: 4000 }, (_, index) => 0x4e00 + index),
  );
  const viewer = await ViewerPage.open(phone, computer.name);
  await viewer.press('Show keyboard');
  await phone.getByLabel('Type on the computer').focus();
  await phone.keyboard.insertText(text);
  await viewer.press('Stop');
  await capture(viewer, 'stop-while-typing', ALL_SIZES);
  await viewer.press('Let it finish');

  await setForeground(phone, false);
  await expect(viewer.status).toHaveText('Reconnecting');
  await setForeground(phone, true);
  await expect(phone.getByText(/^The computer stopped before/)).toBeVisible();
  await capture(viewer, 'input-interrupted');
});

test('offline', async ({ phone, computer, hub }) => {
  const viewer = await ViewerPage.open(phone, computer.name);
  await hub.stop();
  await expect(phone.getByText(/^Reconnecting to/)).toBeVisible();
  await capture(viewer, 'offline', ALL_SIZES);
  await hub.start();
});

test('sheets and keys', async ({ page, fakeHub }) => {
  const viewer = await ViewerPage.attach(page);
  await viewer.press('Screen on Work laptop');
  await expect(page.getByText('Pinch and pan')).toBeVisible();
  await capture(viewer, 'gestures-touch', ALL_SIZES);
  await page.getByRole('radio', { name: 'Trackpad' }).click();
  await capture(viewer, 'gestures-trackpad');
  await viewer.press('Got it');

  await viewer.press('More keys');
  await capture(viewer, 'shortcuts', ALL_SIZES);
  await page.getByRole('radio', { name: 'Keys' }).click();
  await capture(viewer, 'keys', ['standard', 'small']);

  for (const [button, name] of [
    ['Clipboard', 'clipboard'],
    ['Displays and windows', 'windows'],
    ['Options', 'options'],
  ]) {
    await viewer.press(button);
    await capture(viewer, name, ['standard', 'small']);
    await viewer.press('Close');
  }

  const [firstWindow] = fakeHub.screenViewer.windows;
  const longTitle =
    'Quarterly report for the northern, southern and overseas regions, final version with comments.numbers';
  const windowLists = {
    long: () => ({ windows: [{ ...firstWindow, title: longTitle }] }),
    empty: () => ({ windows: [] }),
    failed: () => Promise.reject(new HubError('device_offline', 'No answer')),
    loading: waitForever,
  };
  for (const [name, handler] of Object.entries(windowLists)) {
    fakeHub.on('screen:windows', handler);
    await viewer.press('Displays and windows');
    await capture(viewer, `windows-${name}`);
    await viewer.press('Close');
  }

  await viewer.press('Options');
  await page.getByRole('switch', { name: 'View only' }).click();
  await viewer.press('Close');
  await viewer.waitUntilLive();
  await capture(viewer, 'view-only');
});

test('connecting', async ({ page, fakeHub }) => {
  fakeHub.addDevice({ name: 'The workstation under the studio’s desk' });
  fakeHub.on('screen:open', waitForever);
  const viewer = await ViewerPage.attach(page);
  await viewer.press(/^Screen on The workstation/);
  await capture(viewer, 'connecting', ALL_SIZES);
});

test('slow, reconnecting and failed', async ({ page, fakeHub }) => {
  const viewer = await ViewerPage.open(page, 'Work laptop');
  fakeHub.on('device:ping', waitForever);
  await expect(viewer.status).toContainText('Slow connection');
  await capture(viewer, 'slow', ['standard', 'small']);

  fakeHub.on('screen:open', () =>
    Promise.reject(new HubError('device_offline', 'No answer')),
  );
  fakeHub.screenViewer.closeStreams('disconnected');
  await expect(page.getByText('Reconnecting to Work laptop')).toBeVisible();
  await capture(viewer, 'reconnecting', ['standard', 'landscape']);

  fakeHub.on('screen:open', () =>
    Promise.reject(new HubError('capture_failed', 'No display')),
  );
  await expect(viewer.status).toHaveText('Not connected');
  await capture(viewer, 'failed', ALL_SIZES);
});

test('another phone', async ({ page, fakeHub }) => {
  fakeHub.addDevice({
    name: 'Travel phone',
    kind: 'phone',
    platform: 'ios',
    capabilities: ['screenView'],
  });
  const viewer = await ViewerPage.attach(page);
  await openDevice(page, 'Travel phone');
  await viewer.press(/^Screen, /);
  await viewer.waitUntilLive();
  await capture(viewer, 'phone');
  fakeHub.screenViewer.closeStreams('closed');
  await expect(viewer.status).toHaveText('Ended');
  await capture(viewer, 'ended');
});
