import { expect, openDevice, test } from './support';

test('a headless computer says why its screen is unavailable', async ({
  phone,
  startComputer,
}) => {
  const computer = await startComputer();

  await openDevice(phone, computer.name);

  await expect(phone.getByText(/has no display/)).toBeVisible();
  await expect(phone.getByText(/start “reachdeck serve”/)).toBeVisible();
});

test('a capability that is turned off while serving is disabled in the app', async ({
  phone,
  startComputer,
}) => {
  const computer = await startComputer();
  await openDevice(phone, computer.name);
  const terminalButton = phone
    .getByRole('button', { name: /^Terminal/ })
    .last();
  await expect(terminalButton).toBeEnabled();

  await computer.writeSettings({ capabilities: { terminal: false } });

  await expect(terminalButton).toBeDisabled();
  await expect(phone.getByText(/Turned off in this computer/)).toBeVisible();
});
