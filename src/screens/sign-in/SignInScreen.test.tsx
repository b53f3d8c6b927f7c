import { fireEvent, screen } from '@testing-library/react-native';
import { createFakeHub } from '../../../test/fake-hub';
import { renderApp } from '../../../test/render-app';

let hub;

function getButton(name) {
  return screen.getByRole('button', { name });
}

function fillField(label, text) {
  fireEvent.changeText(screen.getByLabelText(label), text);
}

async function renderSignIn() {
  const runtime = await renderApp({ hub, isSignedIn: false });
  await screen.findByText('Connected · version 1.0.0');
  return runtime;
}

async function enterCode(code) {
  await renderSignIn();
  fillField('Email', hub.account.email);
  fireEvent.press(getButton('Email me a code'));
  fireEvent.changeText(await screen.findByLabelText('Six-digit code'), code);
}

function findDevicesHeading() {
  return screen.findByRole('heading', { name: 'Devices' });
}

beforeEach(() => {
  hub = createFakeHub();
});

describe('with a password', () => {
  test('accepts an email with spaces and capitals', async () => {
    await renderSignIn();
    fillField('Email', ' Owner@Example.com ');
    fillField('Password', hub.password);
    fireEvent.press(getButton('Sign in'));
    expect(await findDevicesHeading()).toBeOnTheScreen();
  });

  test('shows wrong credentials and keeps what was typed', async () => {
    await renderSignIn();
    fillField('Email', hub.account.email);
    fillField('Password', 'incorrect');
    fireEvent.press(getButton('Sign in'));
    expect(await screen.findByText('Wrong credentials')).toBeOnTheScreen();
    expect(screen.getByLabelText('Password')).toHaveDisplayValue('incorrect');
  });

  test('shows that the hub is unreachable when it stops before the request', async () => {
    await renderSignIn();
    hub.isReachable = false;
    fillField('Email', hub.account.email);
    fillField('Password', hub.password);
    fireEvent.press(getButton('Sign in'));
    expect(await screen.findByText('Hub unreachable')).toBeOnTheScreen();
  });

  test('refuses a short password at sign-up', async () => {
    await renderSignIn();
    fireEvent.press(getButton('Create an account'));
    fillField('Email', 'new@example.com');
    fillField('Password', 'short');
    fireEvent.press(getButton('Create account'));
    expect(
      await screen.findByText('Use at least 8 characters'),
    ).toBeOnTheScreen();
  });
});

describe('with a code', () => {
  test('signs in as soon as a pasted code is complete', async () => {
    await enterCode('123 456');
    expect(await findDevicesHeading()).toBeOnTheScreen();
  });

  test('shows wrong credentials for another code', async () => {
    await enterCode('000000');
    expect(await screen.findByText('Wrong credentials')).toBeOnTheScreen();
  });

  test('an unconfirmed account can keep its password', async () => {
    hub.account.emailConfirmed = false;
    await enterCode(hub.code);
    await screen.findByText('Did you create this account?');
    fillField('Password', hub.password);
    fireEvent.press(getButton('Continue with password'));
    await findDevicesHeading();
    expect(hub.account.hasPassword).toBe(true);
  });

  test('an unconfirmed account can discard its password', async () => {
    hub.account.emailConfirmed = false;
    await enterCode(hub.code);
    fireEvent.press(
      await screen.findByRole('button', { name: 'Continue without it' }),
    );
    await findDevicesHeading();
    expect(hub.account.hasPassword).toBe(false);
  });

  test('is disabled with the reason when the hub cannot send email', async () => {
    hub.health.codesEnabled = false;
    await renderSignIn();
    expect(getButton('Email me a code')).toBeDisabled();
    expect(screen.getByText(/can’t send email/)).toBeOnTheScreen();
  });
});

describe('the hub', () => {
  test('disables sign-in while it is not compatible', async () => {
    hub.addRoute('GET /health', () => ({}), { isPublic: true });
    await renderApp({ hub, isSignedIn: false });
    expect(await screen.findByText('Not a compatible hub')).toBeOnTheScreen();
    expect(getButton('Sign in')).toBeDisabled();
  });

  test('enables sign-in once Test succeeds', async () => {
    hub.isReachable = false;
    await renderApp({ hub, isSignedIn: false });
    await screen.findByText('Hub unreachable');
    hub.isReachable = true;
    fireEvent.press(getButton('Test'));
    await screen.findByText('Connected · version 1.0.0');
    expect(getButton('Sign in')).toBeEnabled();
  });

  test('is not changed to an http address', async () => {
    const { store } = await renderSignIn();
    fireEvent.press(getButton(/^Change hub/));
    fillField('Hub URL', 'http://localhost.example.com');
    fireEvent.press(getButton('Test'));
    expect(await screen.findByText(/must use https/)).toBeOnTheScreen();
    expect(store.getState().hub.url).toBe(hub.url);
  });
});
