import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { createFakeHub } from '../../../test/fake-hub';
import { renderApp } from '../../../test/render-app';

async function renderDetail(fields = {}) {
  const hub = createFakeHub();
  const device = hub.addDevice({ name: 'Studio', ...fields });
  await renderApp({
    hub,
    route: { name: 'DeviceDetail', params: { deviceId: device.id } },
  });
  return { hub, device };
}

function getButton(name) {
  return screen.getByRole('button', { name });
}

function chooseOption(name) {
  fireEvent.press(getButton('More options'));
  fireEvent.press(getButton(name));
}

test('shows the round trip to an online device', async () => {
  await renderDetail();
  expect(
    await screen.findByText(/^Online · macOS · \d+ ms$/),
  ).toBeOnTheScreen();
});

test("a missing capability shows the device's own reason", async () => {
  await renderDetail({
    capabilities: ['files'],
    unavailableCapabilities: [{ capability: 'agent', reason: 'No model' }],
  });
  expect(getButton('Run Agent, No model')).toBeDisabled();
  expect(getButton(/^Files/)).toBeEnabled();
});

test.each(['Screen', 'Terminal', 'Files', 'Run Agent'])(
  '%s is disabled while the device is offline',
  async action => {
    await renderDetail({ online: false });
    expect(getButton(`${action}, This device is offline`)).toBeDisabled();
  },
);

test('an offline computer says how to bring it online', async () => {
  await renderDetail({ online: false });
  expect(screen.getByText(/reachdeck serve/)).toBeOnTheScreen();
});

test("a phone's screen is described as view-only", async () => {
  await renderDetail({ kind: 'phone', capabilities: ['screenView'] });
  expect(getButton('Screen, Phone screens are view-only')).toBeEnabled();
});

describe('renaming', () => {
  test('saves the trimmed name', async () => {
    await renderDetail();
    chooseOption('Rename');
    fireEvent.changeText(screen.getByLabelText('Device name'), ' Attic ');
    fireEvent.press(getButton('Save'));
    expect(
      await screen.findByRole('heading', { name: 'Attic' }),
    ).toBeOnTheScreen();
  });

  test('refuses more than 40 characters', async () => {
    await renderDetail();
    chooseOption('Rename');
    fireEvent.changeText(screen.getByLabelText('Device name'), 'a'.repeat(41));
    expect(getButton('Save')).toBeDisabled();
  });

  test('keeps the typed name when saving fails', async () => {
    const { hub } = await renderDetail();
    chooseOption('Rename');
    fireEvent.changeText(screen.getByLabelText('Device name'), 'Attic');
    hub.isReachable = false;
    fireEvent.press(getButton('Save'));
    await screen.findByText('Hub unreachable');
    expect(screen.getByLabelText('Device name')).toHaveDisplayValue('Attic');
  });
});

test('removing asks first, then returns to Devices', async () => {
  const { hub, device } = await renderDetail();
  chooseOption(/^Remove device/);
  expect(hub.devices.has(device.id)).toBe(true);
  fireEvent.press(getButton('Remove'));
  await waitFor(() => expect(hub.devices.has(device.id)).toBe(false));
  expect(await screen.findByText('No computers yet')).toBeOnTheScreen();
});

test('says so when the device is removed from elsewhere', async () => {
  const { hub, device } = await renderDetail();
  hub.emit('device:remove', { deviceId: device.id });
  expect(await screen.findByText('This device was removed')).toBeOnTheScreen();
});
