import { test } from '@playwright/test';
import type { Page } from '@playwright/test';
import { CleanupStack } from '../../dev/harness/cleanup';
import { startFakeServer } from '../../dev/fake-server';
import { servePreview } from '../../dev/preview/server';
import { createSampleHub } from '../../dev/sample-hub';
import { HubError } from '../../src/api/hub-error';
import { captureScreenshots, openDevice } from '../e2e/support';
import { PREVIEW_DIRECTORY } from '../e2e/support/global-setup';
import type { ScreenshotOptions } from '../e2e/support/screenshot';

const ALL_SIZES: ScreenshotOptions = {
  sizes: ['standard', 'small', 'landscape'],
};

let hub: ReturnType<typeof createSampleHub>;
let cleanup: CleanupStack;
let previewUrl: string;

function pressButton(page: Page, name: string | RegExp): Promise<void> {
  return page.getByRole('button', { name, exact: true }).click();
}

async function openSignedIn(page: Page): Promise<void> {
  await page.addInitScript(
    token => localStorage.setItem('reachdeck.token', token),
    hub.createSession().token,
  );
  await page.goto(previewUrl);
  await page.getByText('Online while the app is open').waitFor();
}

async function captureWhenVisible(
  page: Page,
  text: string,
  name: string,
  options?: ScreenshotOptions,
): Promise<void> {
  await page.getByText(text).last().waitFor();
  await captureScreenshots(page, name, options);
}

test.beforeEach(async () => {
  hub = createSampleHub();
  cleanup = new CleanupStack();
  const server = await startFakeServer(hub);
  cleanup.defer(server.close);
  const preview = await servePreview({
    port: 0,
    hubUrl: server.url,
    outputDirectory: PREVIEW_DIRECTORY,
  });
  cleanup.defer(preview.close);
  previewUrl = preview.url;
});

test.afterEach(() => cleanup.stop());

test('sign-in', async ({ page }) => {
  await page.goto(previewUrl);
  await captureWhenVisible(page, 'Connected', 'sign-in/empty', ALL_SIZES);
  await page.getByLabel('Email', { exact: true }).fill(hub.account.email);
  await page.getByLabel('Password', { exact: true }).fill('wrong');
  await pressButton(page, 'Sign in');
  await captureWhenVisible(
    page,
    'Wrong credentials',
    'sign-in/wrong-credentials',
  );
  await pressButton(page, 'Create an account');
  await pressButton(page, 'Create account');
  await captureWhenVisible(page, 'Use at least', 'sign-in/sign-up');
});

test('sign-in with a code', async ({ page }) => {
  hub.account.emailConfirmed = false;
  await page.goto(previewUrl);
  await page.getByLabel('Email', { exact: true }).fill(hub.account.email);
  await pressButton(page, 'Email me a code');
  await page.getByLabel('Six-digit code').fill('123');
  await captureScreenshots(page, 'sign-in/code');
  await page.getByLabel('Six-digit code').fill(hub.code);
  await captureWhenVisible(page, 'Did you create', 'sign-in/password-choice');
});

test('hub', async ({ page }) => {
  hub.health.codesEnabled = false;
  await page.goto(previewUrl);
  await captureWhenVisible(page, 'can’t send email', 'sign-in/no-codes');
  await pressButton(page, /^Change hub/);
  await captureWhenVisible(page, 'Done', 'sign-in/hub-connected');
  hub.addRoute('GET /health', () => ({}), { isPublic: true });
  await pressButton(page, 'Test');
  await captureWhenVisible(
    page,
    'Not a compatible hub',
    'sign-in/hub-incompatible',
  );
  await pressButton(page, 'Close');
  await captureScreenshots(page, 'sign-in/disabled');
});

test('devices', async ({ page, context }) => {
  await openSignedIn(page);
  await captureWhenVisible(page, 'Studio PC', 'devices/list', ALL_SIZES);
  hub.addDevice({ name: 'Build machine in the basement, rack two' });
  hub.emit('account:signIn', {
    deviceName: 'Build machine in the basement, rack two',
    at: new Date().toISOString(),
  });
  await captureWhenVisible(
    page,
    'New sign-in',
    'devices/new-sign-in',
    ALL_SIZES,
  );
  await pressButton(page, 'Dismiss');
  await context.setOffline(true);
  await captureWhenVisible(page, 'You’re offline', 'devices/offline');
  await openDevice(page, 'Build machine');
  await captureWhenVisible(
    page,
    'Run Agent',
    'device-detail/hub-offline',
    ALL_SIZES,
  );
});

test('continue', async ({ page }) => {
  await openSignedIn(page);
  const { id } = hub.addDevice({
    name: 'Build machine in the basement, rack two',
  });
  await page.getByText('Build machine').waitFor();
  hub.emit('handoff:update', {
    userId: hub.account.id,
    fromDeviceId: id,
    deviceId: null,
    kind: 'url',
    ref: 'https://docs.example.com/deploy/production/release-checklist',
    title: 'Release checklist',
    updatedAt: new Date().toISOString(),
  });
  await captureWhenVisible(
    page,
    'Continue from',
    'devices/continue',
    ALL_SIZES,
  );
});

test('signed out by the hub', async ({ page }) => {
  await openSignedIn(page);
  hub.revokeSessions(() => true);
  await captureWhenVisible(page, 'You were signed out', 'sign-in/revoked');
  hub.addRoute('POST /auth/login', () => new Promise(() => {}), {
    isPublic: true,
  });
  await page.getByLabel('Email', { exact: true }).fill(hub.account.email);
  await page.getByLabel('Password', { exact: true }).fill(hub.password);
  await pressButton(page, 'Sign in');
  await captureScreenshots(page, 'sign-in/busy');
});

test('a screen that fails to render', async ({ page }) => {
  await openSignedIn(page);
  hub.addDevice({ capabilities: null as never });
  await captureWhenVisible(page, 'Start over', 'devices/crash');
});

test('no devices', async ({ page }) => {
  hub.devices.clear();
  await openSignedIn(page);
  await captureWhenVisible(
    page,
    'No computers yet',
    'devices/empty',
    ALL_SIZES,
  );
});

test('devices that do not load', async ({ page }) => {
  let failRequest = () => {};
  hub.addRoute(
    'GET /devices',
    () =>
      new Promise((_resolve, reject) => {
        failRequest = () => reject(new HubError('unavailable', 'No database'));
      }),
  );
  await openSignedIn(page);
  await captureScreenshots(page, 'devices/loading');
  failRequest();
  await captureWhenVisible(page, 'Couldn’t load', 'devices/error');
});

test('device detail', async ({ page }) => {
  await openSignedIn(page);
  await openDevice(page, 'Work laptop');
  await captureWhenVisible(
    page,
    'View and control',
    'device-detail/online',
    ALL_SIZES,
  );
  await pressButton(page, 'More options');
  await captureWhenVisible(page, 'Rename', 'device-detail/options');
  await pressButton(page, 'Rename');
  await captureWhenVisible(page, 'Rename device', 'device-detail/rename');
  await pressButton(page, 'Close');
  await pressButton(page, 'More options');
  await pressButton(page, /^Remove device/);
  await captureWhenVisible(page, 'Remove Work laptop?', 'device-detail/remove');
  await pressButton(page, 'Remove');
  await captureWhenVisible(page, 'was removed', 'devices/toast');
});

test('device detail with disabled actions', async ({ page }) => {
  hub.addDevice({
    name: 'Spare phone',
    kind: 'phone',
    platform: 'ios',
    capabilities: ['files', 'screenView'],
  });
  await openSignedIn(page);
  for (const [deviceName, name] of [
    ['Home server', 'no-display'],
    ['Studio PC', 'offline'],
    ['Spare phone', 'phone'],
  ]) {
    await openDevice(page, deviceName);
    await captureWhenVisible(page, 'Run Agent', `device-detail/${name}`);
    await pressButton(page, 'Back');
  }
});
