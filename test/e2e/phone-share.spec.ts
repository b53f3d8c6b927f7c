import { randomUUID } from 'node:crypto';

import type { Account } from '../../dev/harness/account';
import type { CleanupStack } from '../../dev/harness/cleanup';
import { waitUntil } from '../../dev/harness/wait';
import { HubSocket } from '../../src/realtime/hub-socket';
import { createSocketTransport } from '../../src/realtime/transport';
import { ViewerPage } from '../screen-viewer/viewer-page';
import { answerConsent, countBannerPixels, startSharing } from './phone-page';
import { expect, openDevice, setForeground, test } from './support';
import { getButton, openAppTab } from './support/browser';

const INDICATOR_LABEL = 'System recording indicator';

async function waitForShare(account: Account): Promise<string> {
  const { id } = await account.waitForDevice(
    ({ kind, capabilities }) =>
      kind === 'phone' && capabilities.includes('screenView'),
  );
  await account.request('PATCH', `/devices/${id}`, { name: 'Pixel' });
  return id;
}

/** Connects a computer that, unlike `reachdeck view`, does send input. */
async function connectComputer(
  account: Account,
  cleanup: CleanupStack,
): Promise<HubSocket> {
  const socket = new HubSocket(createSocketTransport);
  cleanup.defer(() => socket.disconnect());
  socket.connect(account.hubUrl, await account.createToken());
  await waitUntil('the socket to connect', async () =>
    socket.isConnected.get(),
  );
  await socket.request('device:register', {
    name: 'Laptop',
    kind: 'computer',
    platform: 'linux',
    capabilities: [],
  });
  return socket;
}

test('acceptance check 6: a tap from the computer is refused', async ({
  phone,
  account,
  computer,
  cleanup,
}) => {
  await startSharing(phone);
  const deviceId = await waitForShare(account);
  const viewer = computer.startCli(['view', 'Pixel']);
  await expect(phone.getByText('Just joined')).toBeVisible();
  const socket = await connectComputer(account, cleanup);
  const request = {
    deviceId,
    sessionId: randomUUID(),
    viewport: { pixelWidth: 800, pixelHeight: 800 },
  };
  const stream = socket.createStream();
  await stream.open('screen:open', { ...request, mode: 'view' });

  // The bottom of the picture shows the phone's Stop button.
  const { display } = computer;
  const windowId = (
    await display.runProgram('xdotool', [
      'search',
      '--sync',
      '--onlyvisible',
      '--name',
      '^Pixel',
    ])
  ).trim();
  await display.runProgram('xdotool', [
    'mousemove',
    '--window',
    windowId,
    '200',
    '770',
    'click',
    '1',
  ]);
  const tap = stream.request('screen:input', {
    sequence: 1,
    actions: [
      { type: 'button', x: 370, y: 1420, button: 'left', state: 'press' },
    ],
  });

  await expect(tap).rejects.toMatchObject({ code: 'view_only' });
  await expect(
    socket.createStream().open('screen:open', { ...request, mode: 'control' }),
  ).rejects.toThrow('Phone screens are view-only');
  await expect(
    phone.getByText('Sharing this app · 2 viewers').last(),
  ).toBeVisible();
  await expect(phone.getByLabel(INDICATOR_LABEL)).toBeVisible();
  viewer.assertRunning();
});

test('reachdeck view draws what the phone shows', async ({
  phone,
  account,
  computer,
}) => {
  await startSharing(phone);
  await waitForShare(account);
  expect(await countBannerPixels(computer)).toBe(0);

  computer.startCli(['view', 'Pixel']);

  await expect.poll(() => countBannerPixels(computer)).toBeGreaterThan(10_000);
});

test('the banner stops the share from the terminal', async ({
  phone,
  computer,
}) => {
  await startSharing(phone);
  await getButton(phone, 'Back').click();

  await getButton(phone, `Terminal on ${computer.name}`).click();
  await expect(phone.getByText('~ $').first()).toBeVisible();
  await getButton(phone, 'Stop sharing').click();

  await expect(phone.getByLabel(INDICATOR_LABEL)).toBeHidden();
});

test('reachdeck view outlasts a hub restart, and ends with the share', async ({
  phone,
  account,
  computer,
  hub,
}) => {
  await startSharing(phone);
  await waitForShare(account);
  const viewer = computer.startCli(['view', 'Pixel']);
  await expect(phone.getByText('Just joined')).toBeVisible();

  await hub.stop();
  await expect(phone.getByText('Nobody is watching yet')).toBeVisible();
  await hub.start();
  await expect(phone.getByText('Just joined')).toBeVisible();
  await getButton(phone, 'Stop').click();

  await expect.poll(() => viewer.child.exitCode).toBe(0);
  expect(viewer.getOutput()).toContain('Pixel stopped sharing.');
});

test('another phone watches without an input bar, until the app is left', async ({
  phone,
  account,
  openPhone,
}) => {
  await startSharing(phone);
  await waitForShare(account);
  const otherPhone = await openPhone();
  const viewer = await ViewerPage.attach(otherPhone);

  await openDevice(otherPhone, 'Pixel');
  await expect(
    otherPhone.getByText('Phone screens are view-only'),
  ).toBeVisible();
  await viewer.press(/^Screen, /);
  await viewer.waitUntilLive();
  await expect(otherPhone.getByLabel('Type on the computer')).toHaveCount(0);
  await setForeground(phone, false);

  await expect(otherPhone.getByText('Screen sharing ended')).toBeVisible();
  await expect(phone.getByLabel(INDICATOR_LABEL)).toBeHidden();
});

test('the banner stops the share from another tab', async ({ phone }) => {
  await startSharing(phone);
  await openAppTab(phone, 'Settings');

  await getButton(phone, 'Stop sharing').click();

  await expect(phone.getByLabel(INDICATOR_LABEL)).toBeHidden();
});

test('refused consent shares nothing', async ({ phone }) => {
  await getButton(phone, /^Share this phone/).click();

  await answerConsent(phone, false);

  await expect(phone.getByText('Permission not given')).toBeVisible();
  await expect(phone.getByLabel(INDICATOR_LABEL)).toBeHidden();
});
