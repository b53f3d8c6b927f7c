import type { Page } from '@playwright/test';

import { Account } from '../../dev/harness/account';
import { startThrowawayHub } from '../../dev/harness/hub';
import { expect, test } from './support';
import {
  getButton,
  openAppTab,
  startSite,
  visitAddress,
} from './support/browser';

async function expectSignInScreen(phone: Page): Promise<void> {
  await expect(getButton(phone, 'Sign in')).toBeVisible();
  await expect(phone.getByText('You were signed out')).toBeHidden();
}

/** Leaves one tab, one handoff, one history item and one bookmark on the hub. */
async function createBrowserData(
  phone: Page,
  account: Account,
  url: string,
): Promise<void> {
  await account.request('POST', '/bookmarks', { url });
  await openAppTab(phone, 'Browser');
  await visitAddress(phone, url);
  await expect
    .poll(() => countItems(account))
    .toEqual({ tabs: 1, handoffs: 1, history: 1, bookmarks: 1 });
  await openAppTab(phone, 'Settings');
}

async function countItems(account: Account): Promise<Record<string, number>> {
  const counts: Record<string, number> = {};
  for (const name of ['tabs', 'handoffs', 'history', 'bookmarks']) {
    counts[name] = (
      await account.request<{ items: unknown[] }>('GET', `/${name}`)
    ).items.length;
  }
  return counts;
}

test.beforeEach(({ phone }) => openAppTab(phone, 'Settings'));

test('an emailed code confirms the address', async ({
  phone,
  hub,
  account,
}) => {
  await getButton(phone, /Email not confirmed/).click();
  await getButton(phone, 'Email me a code').click();
  await phone
    .getByLabel('Six-digit code')
    .fill(await hub.mailbox.takeCode(account.email));
  await getButton(phone, 'Confirm email').click();

  await expect
    .poll(() => account.request('GET', '/account'))
    .toMatchObject({ emailConfirmed: true });
  await expect(phone.getByText('Email not confirmed')).toBeHidden();
});

test('a new device name reaches the hub', async ({ phone, account }) => {
  await getButton(phone, /^Device name/).click();
  await phone.getByRole('textbox').fill('  Zoë’s phone ');
  await getButton(phone, 'Save').click();

  await expect(getButton(phone, 'Device name, Zoë’s phone')).toBeVisible();
  expect(await account.listDevices()).toMatchObject([{ name: 'Zoë’s phone' }]);
});

test('a new password signs out every device except this phone', async ({
  phone,
  openPhone,
  hub,
  account,
}) => {
  const otherPhone = await openPhone();
  const password = 'a brand new password';

  await getButton(phone, 'Change password').click();
  await phone.getByLabel('Current password').fill(account.password);
  await phone.getByLabel('New password').fill(password);
  await getButton(phone, 'Save password').click();

  await expect(otherPhone.getByText('You were signed out')).toBeVisible();
  await expect(getButton(phone, 'Change password')).toBeVisible();
  expect(
    await new Account(hub.url, {
      email: account.email,
      password,
    }).createToken(),
  ).toBeTruthy();
});

test('clearing the history removes nothing else', async ({
  phone,
  account,
  cleanup,
}) => {
  await createBrowserData(phone, account, await startSite(cleanup));

  await getButton(phone, 'Clear browsing history').click();
  await getButton(phone, 'Clear history').click();

  await expect(phone.getByText('History cleared')).toBeVisible();
  expect(await countItems(account)).toEqual({
    tabs: 1,
    handoffs: 1,
    history: 0,
    bookmarks: 1,
  });
});

test('signing out keeps the device on the account', async ({
  phone,
  account,
}) => {
  await getButton(phone, 'Sign out').click();
  await phone
    .getByRole('dialog')
    .getByRole('button', { name: 'Sign out' })
    .click();

  await expectSignInScreen(phone);
  await expect
    .poll(() => account.listDevices())
    .toMatchObject([{ online: false }]);
});

test('deleting this device removes its record, tabs and handoff only', async ({
  phone,
  account,
  cleanup,
}) => {
  await createBrowserData(phone, account, await startSite(cleanup));

  await getButton(phone, 'Delete this device').click();
  await getButton(phone, 'Delete device').click();

  await expectSignInScreen(phone);
  expect(await account.listDevices()).toEqual([]);
  expect(await countItems(account)).toEqual({
    tabs: 0,
    handoffs: 0,
    history: 1,
    bookmarks: 1,
  });
});

test('the password deletes the account', async ({ phone, account }) => {
  await getButton(phone, 'Delete account').click();
  await phone.getByLabel('Current password').fill(account.password);
  await getButton(phone, 'Delete my account').click();

  await expectSignInScreen(phone);
  await expect(account.createToken()).rejects.toThrow('wrong_credentials');
});

test('an emailed code deletes the account', async ({ phone, hub, account }) => {
  await getButton(phone, 'Delete account').click();
  await getButton(phone, 'Email me a code instead').click();
  await phone
    .getByLabel('Six-digit code')
    .fill(await hub.mailbox.takeCode(account.email));
  await getButton(phone, 'Delete my account').click();

  await expectSignInScreen(phone);
  await expect(account.createToken()).rejects.toThrow('wrong_credentials');
});

test('changing the hub warns, signs out and clears what the phone saved', async ({
  phone,
  account,
  baseURL,
  cleanup,
}) => {
  const otherHub = await startThrowawayHub(cleanup, {
    allowedOrigins: [baseURL!],
  });
  await createBrowserData(
    phone,
    account,
    `${await startSite(cleanup)}/private`,
  );

  await getButton(phone, /^Hub/).click();
  await phone.getByLabel('Hub URL').fill(otherHub.url);
  await getButton(phone, 'Test').click();
  await getButton(phone, 'Switch to this hub').click();
  await getButton(phone, 'Sign out and switch').click();

  await expectSignInScreen(phone);
  await expect(phone.getByText(new URL(otherHub.url).host)).toBeVisible();
  const savedText = await phone.evaluate(() => JSON.stringify(localStorage));
  expect(savedText).not.toMatch(/private|token/);
  expect(savedText).not.toContain(account.email);
});
