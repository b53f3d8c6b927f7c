import { randomBytes } from 'node:crypto';
import { readFile } from 'node:fs/promises';
import path from 'node:path';

import type { Computer } from '../../dev/harness/computer';
import { pickDirectory, revokeGrant, writePhoneFile } from './phone-page';
import { expect, openDevice, test as base } from './support';
import { getButton } from './support/browser';

const test = base.extend<{ phoneId: string; laptop: Computer }>({
  phoneId: async ({ account, phone: _phone }, use) => {
    const device = await account.waitForDevice(
      ({ kind, online }) => kind === 'phone' && online,
    );
    await use(device.id);
  },
  laptop: async ({ startComputer }, use) =>
    use(await startComputer({ isServing: false })),
});

test('acceptance check 3: a file in the app folder is listed and opens on the computer', async ({
  phone,
  phoneId,
  laptop,
}) => {
  const name = "a&b #1's.txt";
  const content = randomBytes(1_500_000).toString('hex');
  await writePhoneFile(phone, `/app/${name}`, content);

  const roots = await laptop.runCli(['ls', phoneId]);
  const listing = await laptop.runCli(['ls', phoneId, 'App folder']);
  const download = await laptop.runCli([
    'get',
    phoneId,
    `App folder/${name}`,
    laptop.homeDirectory,
  ]);

  expect(roots.stdout).toContain('App folder');
  expect(listing.stdout).toContain(name);
  expect(download).toMatchObject({ exitCode: 0 });
  const saved = await readFile(path.join(laptop.homeDirectory, name), 'utf8');
  expect(saved === content).toBe(true);
});

test('acceptance check 4: a path outside the shared folders is refused', async ({
  phone,
  phoneId,
  laptop,
}) => {
  await writePhoneFile(phone, '/private/secret.txt', 'secret');
  await phone.evaluate(() =>
    window.preview.directories.createLink('/app/link', '/private'),
  );

  const results = await Promise.all([
    laptop.runCli(['ls', phoneId, '/private']),
    ...['App folder/../private/secret.txt', 'App folder/link/secret.txt'].map(
      filePath =>
        laptop.runCli(['get', phoneId, filePath, laptop.homeDirectory]),
    ),
  ]);

  for (const { exitCode, stderr } of results) {
    expect([exitCode, stderr.trim()]).toEqual([1, 'outside shared folders']);
  }
});

test('a lost grant is shown on both devices until the folder is added again', async ({
  phone,
  phoneId,
  laptop,
}) => {
  await writePhoneFile(phone, '/storage/Scans/receipt.txt', 'paid');
  await getButton(phone, /^Shared folders/).click();
  await pickDirectory(phone, '/storage/Scans');

  await revokeGrant(phone, '/storage/Scans');
  const refused = await laptop.runCli(['ls', phoneId, 'Scans']);
  await pickDirectory(phone, '/storage/Scans', /^Scans, Permission lost/);
  const listing = await laptop.runCli(['ls', phoneId, 'Scans']);

  expect(refused.stderr).toContain('Permission lost — re-add folder');
  expect(listing.stdout).toContain('receipt.txt');
});

test('a removed folder is no longer shared', async ({
  phone,
  phoneId,
  laptop,
}) => {
  await getButton(phone, /^Shared folders/).click();
  await pickDirectory(phone, '/storage/Scans');

  await getButton(phone, 'Remove Scans').click();
  await getButton(phone, 'Remove').click();

  const { stderr } = await laptop.runCli(['ls', phoneId, 'Scans']);
  expect(stderr).toContain('outside shared folders');
});

test('the phone opens its own files offline', async ({
  phone,
  phoneId: _phoneId,
  context,
}) => {
  await writePhoneFile(phone, '/app/Notes/list.txt', 'oat milk');
  await expect(getButton(phone, /^Shared folders/)).toBeEnabled();
  await context.setOffline(true);

  for (const name of [
    /^Shared folders/,
    /^App folder/,
    /^Notes/,
    /^list.txt/,
  ]) {
    await getButton(phone, name).click();
  }

  await expect(phone.getByText('oat milk')).toBeVisible();
});

test('another phone opens a shared file', async ({
  phone,
  phoneId,
  account,
  openPhone,
}) => {
  await writePhoneFile(phone, '/app/list.txt', 'oat milk');
  await account.request('PATCH', `/devices/${phoneId}`, { name: 'Pixel' });
  const otherPhone = await openPhone();

  await openDevice(otherPhone, 'Pixel');
  for (const name of [/^Files, /, /^App folder/, /^list.txt/]) {
    await getButton(otherPhone, name).click();
  }

  await expect(otherPhone.getByText('oat milk')).toBeVisible();
});
