import type { Page } from '@playwright/test';
import { generateCredentials } from '../../dev/harness/account';
import { findFreePort } from '../../dev/harness/network';
import { expect, test } from './support';

function getButton(page: Page, name: string | RegExp) {
  return page.getByRole('button', { name, exact: true });
}

async function testHubUrl(page: Page, url: string): Promise<void> {
  await page.goto('/');
  await getButton(page, /^Change hub/).click();
  await page.getByLabel('Hub URL').fill(url);
  await getButton(page, 'Test').click();
}

test('acceptance check 1: signing up shows only this phone and the hint', async ({
  page,
}) => {
  const { email, password } = generateCredentials();
  await page.goto('/');
  await getButton(page, 'Create an account').click();
  await page.getByLabel('Email', { exact: true }).fill(email);
  await page.getByLabel('Password', { exact: true }).fill(password);
  await getButton(page, 'Create account').click();

  await expect(
    page.getByText('Install the desktop client on a computer to add it'),
  ).toBeVisible();
  await expect(page.getByText('Online while the app is open')).toBeVisible();
  await expect(page.getByRole('heading')).toHaveText([
    'Devices',
    'This phone',
    'No computers yet',
  ]);
});

test('acceptance check 2: an unreachable hub disables sign-in', async ({
  page,
}) => {
  await testHubUrl(page, `http://127.0.0.1:${await findFreePort()}`);
  await expect(
    page.getByRole('dialog').getByText('Hub unreachable'),
  ).toBeVisible();
  await getButton(page, 'Close').click();

  await expect(page.getByText('Hub unreachable')).toBeVisible();
  await expect(getButton(page, 'Sign in')).toBeDisabled();
});

test('a server that is not a hub is not compatible', async ({
  page,
  baseURL,
}) => {
  await testHubUrl(page, baseURL!);
  await expect(
    page.getByRole('dialog').getByText('Not a compatible hub'),
  ).toBeVisible();
});

test('Test names the WebSocket when only its upgrade fails', async ({
  page,
}) => {
  await page.routeWebSocket(/socket\.io/, socket => socket.close());
  await page.goto('/');
  await expect(page.getByText('Live connection blocked')).toBeVisible();
});

test('a wrong password is refused', async ({ page, account }) => {
  await page.goto('/');
  await page.getByLabel('Email', { exact: true }).fill(account.email);
  await page.getByLabel('Password', { exact: true }).fill('not the password');
  await getButton(page, 'Sign in').click();
  await expect(page.getByText('Wrong credentials')).toBeVisible();
});

test('an emailed code signs in to an unconfirmed account', async ({
  page,
  account,
  hub,
}) => {
  await page.goto('/');
  await expect(page.getByText(/^Connected/)).toBeVisible();
  await page.getByLabel('Email', { exact: true }).fill(account.email);
  await getButton(page, 'Email me a code').click();
  await page
    .getByLabel('Six-digit code')
    .fill(await hub.mailbox.takeCode(account.email));
  await page
    .getByRole('dialog')
    .getByLabel('Password', { exact: true })
    .fill(account.password);
  await getButton(page, 'Continue with password').click();
  await expect(page.getByText('Online while the app is open')).toBeVisible();
});
