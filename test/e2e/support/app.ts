import { expect, type Page } from '@playwright/test';

import type { Credentials } from '../../../dev/harness/account';

/** Opens the app, signs in through its form, and waits for the Devices screen. */
export async function signIn(
  page: Page,
  { email, password }: Credentials,
): Promise<void> {
  await page.goto('/');
  await page.getByLabel('Email', { exact: true }).fill(email);
  await page.getByLabel('Password', { exact: true }).fill(password);
  await page.getByRole('button', { name: 'Sign in', exact: true }).click();
  await expect(page.getByText('This phone').first()).toBeVisible();
}

/** Goes from the Devices screen to the Device Detail of the device called `name`. */
export async function openDevice(page: Page, name: string): Promise<void> {
  const label = new RegExp(`^${name.replace(/\W/g, '\\$&')}`);
  await page.getByRole('button', { name: label }).click();
}

/** Moves the app to the foreground or the background, as the phone's system would. */
export async function setForeground(
  page: Page,
  isForeground: boolean,
): Promise<void> {
  await page.evaluate(
    value => window.preview.setForeground(value),
    isForeground,
  );
}
