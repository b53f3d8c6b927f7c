import { captureScreenshots, expect, test } from '../e2e/support';
import { getButton, openAppTab } from '../e2e/support/browser';

test.beforeEach(({ phone }) => openAppTab(phone, 'Settings'));

test('settings', async ({ phone, context }) => {
  await captureScreenshots(phone, 'settings/main', {
    sizes: ['standard', 'small', 'landscape'],
  });
  await context.setOffline(true);
  await expect(phone.getByText('You’re offline').last()).toBeVisible();
  await captureScreenshots(phone, 'settings/offline');
});

test('sheets and dialogs', async ({ phone }) => {
  const rows = {
    email: /Email not confirmed/,
    name: /^Device name/,
    password: /^Change password/,
    appearance: /^Appearance/,
    'sign-out': /^Sign out/,
    'delete-device': /^Delete this device/,
    'delete-account': /^Delete account/,
  };
  for (const [name, rowName] of Object.entries(rows)) {
    await getButton(phone, rowName).click();
    await captureScreenshots(phone, `settings/${name}`);
    await getButton(phone, /^(Close|Cancel)$/).click();
  }
  await getButton(phone, 'Delete account').click();
  await getButton(phone, 'Email me a code instead').click();
  await expect(phone.getByText('Enter the code')).toBeVisible();
  await captureScreenshots(phone, 'settings/delete-account-code', {
    sizes: ['standard', 'small'],
  });
});

test('hub', async ({ phone, hub }) => {
  await getButton(phone, /^Hub/).click();
  await phone.getByLabel('Hub URL').fill(`http://localhost:${hub.port}`);
  await getButton(phone, 'Test').click();
  await expect(getButton(phone, 'Switch to this hub')).toBeVisible();
  await captureScreenshots(phone, 'settings/hub');
  await getButton(phone, 'Switch to this hub').click();
  await captureScreenshots(phone, 'settings/hub-confirm');
});

test('about', async ({ phone }) => {
  await getButton(phone, /^About/).click();
  await captureScreenshots(phone, 'settings/about');
  await getButton(phone, 'Open-source licences').click();
  await captureScreenshots(phone, 'settings/licences');
  await getButton(phone, /^@babel\/runtime/).click();
  await captureScreenshots(phone, 'settings/licence');
});
