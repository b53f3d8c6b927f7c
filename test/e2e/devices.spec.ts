import type { Computer } from '../../dev/harness/computer';
import type { Device } from '../../src/api/types';
import { expect, openDevice, setForeground, test } from './support';

async function getListedPhone(computer: Computer): Promise<Device | undefined> {
  const { stdout } = await computer.runCli(['devices', '--json']);
  return (JSON.parse(stdout) as Device[]).find(
    device => device.kind === 'phone',
  );
}

test('acceptance check 5: the phone is offline in the background and online on return', async ({
  phone,
  account,
  startComputer,
}) => {
  const computer = await startComputer();
  const isPhoneOnline = async () => (await getListedPhone(computer))?.online;
  await expect.poll(isPhoneOnline).toBe(true);

  await setForeground(phone, false);
  await expect.poll(isPhoneOnline).toBe(false);
  await account.waitForDevice(
    device =>
      device.kind === 'phone' &&
      Date.now() - Date.parse(device.lastSeenAt) >= 40_000,
  );
  expect(await isPhoneOnline()).toBe(false);

  const returnTime = Date.now();
  await setForeground(phone, true);
  const { lastSeenAt } = await account.waitForDevice(
    device => device.kind === 'phone' && device.online,
  );
  expect(Date.parse(lastSeenAt) - returnTime).toBeLessThan(10_000);
  expect(await isPhoneOnline()).toBe(true);
});

test('acceptance check 12: airplane mode shows the banner and read-only lists', async ({
  phone,
  context,
  startComputer,
}) => {
  await startComputer({ name: 'Studio' });
  await expect(
    phone.getByRole('button', { name: 'Terminal on Studio' }),
  ).toBeEnabled();

  await context.setOffline(true);
  await expect(phone.getByText('You’re offline')).toBeVisible();
  await expect(
    phone.getByRole('button', { name: 'Terminal on Studio' }),
  ).toBeDisabled();
  await openDevice(phone, 'Studio');
  for (const action of ['Screen', 'Terminal', 'Files', 'Run Agent']) {
    await expect(
      phone.getByRole('button', { name: `${action}, You’re offline` }),
    ).toBeDisabled();
  }
  await phone.getByRole('button', { name: 'More options' }).click();
  await expect(phone.getByRole('button', { name: /^Rename/ })).toBeDisabled();

  await context.setOffline(false);
  await expect(phone.getByRole('button', { name: /^Rename/ })).toBeEnabled();
});

test('a launch without the hub shows cached devices, then reconnects', async ({
  phone,
  hub,
  startComputer,
}) => {
  await startComputer({ name: 'Studio' });
  await expect(phone.getByText('Online · Linux')).toBeVisible();
  await hub.stop();
  await phone.reload();
  await expect(phone.getByText('You’re offline')).toBeVisible();
  await expect(phone.getByText('Studio', { exact: true })).toBeVisible();

  await hub.start();
  await expect(phone.getByText('Online while the app is open')).toBeVisible();
  await expect(phone.getByText('You’re offline')).toBeHidden();
});

test('a computer is renamed and then removed from the phone', async ({
  phone,
  account,
  startComputer,
}) => {
  const computer = await startComputer({ name: 'Studio' });
  await openDevice(phone, 'Studio');
  await phone.getByRole('button', { name: 'More options' }).click();
  await phone.getByRole('button', { name: 'Rename' }).click();
  await phone.getByLabel('Device name').fill('Attic');
  await phone.getByRole('button', { name: 'Save' }).click();
  await account.waitForDevice(device => device.name === 'Attic');

  await phone.getByRole('button', { name: 'More options' }).click();
  await phone.getByRole('button', { name: 'Remove device' }).click();
  await phone.getByRole('button', { name: 'Remove', exact: true }).click();
  await expect(phone.getByText('No computers yet')).toBeVisible();
  expect((await computer.runCli(['devices'])).exitCode).not.toBe(0);
});

test('removing this phone from elsewhere signs it out', async ({
  phone,
  account,
}) => {
  const { id } = await account.waitForDevice(device => device.kind === 'phone');
  await account.request('DELETE', `/devices/${id}`);
  await expect(phone.getByText('You were signed out')).toBeVisible();
});
