import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { createFakeHub } from '../../../test/fake-hub';
import { press } from '../../../test/press';
import { renderApp } from '../../../test/render-app';

async function renderSettings(accountFields = {}) {
  const hub = createFakeHub();
  Object.assign(hub.account, accountFields);
  const runtime = await renderApp({ hub });
  await press('Settings', 'tab');
  await screen.findByText(hub.account.email);
  return runtime;
}

async function fillField(label, text) {
  fireEvent.changeText(await screen.findByLabelText(label), text);
}

test('a short new password is refused before it is sent', async () => {
  const { hub } = await renderSettings();
  await press('Change password');
  await fillField('Current password', hub.password);
  await fillField('New password', 'short');
  await press('Save password');
  expect(screen.getByText('Use at least 8 characters')).toBeOnTheScreen();
});

test('an account without a password sets one with a code', async () => {
  const { hub } = await renderSettings({ hasPassword: false });
  await press('Set a password');
  await press('Email me a code');
  await fillField('Six-digit code', hub.code);
  await fillField('New password', 'a new password');
  await press('Save password');
  await waitFor(() => expect(hub.password).toBe('a new password'));
});

test('a wrong password deletes nothing and keeps the session', async () => {
  const { store } = await renderSettings();
  await press('Delete account');
  await fillField('Current password', 'wrong');
  await press('Delete my account');
  expect(await screen.findByText('Wrong credentials')).toBeOnTheScreen();
  expect(store.getState().session.token).not.toBeNull();
});

test('an insecure hub address is refused and cannot be switched to', async () => {
  await renderSettings();
  await press(/^Hub/);
  await fillField('Hub URL', 'http://localhost.example.com');
  await press('Test');
  expect(screen.getByText(/must use https/)).toBeOnTheScreen();
  expect(screen.queryByText('Switch to this hub')).toBeNull();
});

test('the chosen appearance is shown in its row', async () => {
  await renderSettings();
  await press('Appearance, System');
  await press('Dark', 'radio');
  expect(
    screen.getByRole('button', { name: 'Appearance, Dark' }),
  ).toBeOnTheScreen();
});

test('the default hub can be filled in again', async () => {
  const { services } = await renderSettings();
  await press(/^Hub/);
  await fillField('Hub URL', 'other.example.com');
  await press('Use the default hub');
  expect(screen.getByLabelText('Hub URL')).toHaveDisplayValue(
    services.defaultHubUrl,
  );
});

test('offline, what needs the hub is disabled and signing out is not', async () => {
  const { services } = await renderSettings();
  await act(async () => services.networkType.set('none'));
  for (const title of [
    'Change password',
    'Clear browsing history',
    'Delete this device',
    'Delete account',
  ]) {
    expect(
      screen.getByRole('button', { name: `${title}, You’re offline` }),
    ).toBeDisabled();
  }
  expect(screen.getByRole('button', { name: 'Sign out' })).toBeEnabled();
});

test('About leads to the text of a licence', async () => {
  await renderSettings();
  await press(/^About/);
  await press('Open-source licences');
  await press(/^JetBrains Mono/);
  expect(screen.getByText(/SIL OPEN FONT LICENSE/)).toBeOnTheScreen();
});
