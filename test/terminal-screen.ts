/** Drives the Terminal screen in Jest. The test must use fake timers. */
import { act, fireEvent, screen } from '@testing-library/react-native';

import { createFakeHub } from './fake-hub';
import { renderApp } from './render-app';

export function advanceTime(durationMs = 100) {
  return act(() => jest.advanceTimersByTimeAsync(durationMs));
}

export async function layOutTerminal() {
  fireEvent(screen.getByLabelText('Terminal output'), 'layout', {
    nativeEvent: { layout: { x: 0, y: 0, width: 366, height: 400 } },
  });
  await advanceTime();
}

export async function press(name: string | RegExp) {
  fireEvent.press(screen.getByRole('button', { name }));
  await advanceTime();
}

export async function changeInput(...values: string[]) {
  values.forEach(value =>
    fireEvent.changeText(screen.getByLabelText('Type a command'), value),
  );
  await advanceTime();
}

export async function renderTerminal({
  hub = createFakeHub(),
  params = {},
} = {}) {
  const device = hub.addDevice();
  const app = await renderApp({
    hub,
    route: { name: 'Terminal', params: { deviceId: device.id, ...params } },
  });
  await layOutTerminal();
  const [shell] = hub.terminal.shells.values();
  async function print(output: string) {
    shell.print(output);
    await advanceTime();
  }
  return { ...app, device, shell, print };
}
