import { randomUUID } from 'node:crypto';

import { act, fireEvent, screen } from '@testing-library/react-native';

import { createFakeHub } from '../../../test/fake-hub';
import { renderApp } from '../../../test/render-app';
import { HubError } from '../../api/hub-error';

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

function advanceTime(durationMs = 100) {
  return act(() => jest.advanceTimersByTimeAsync(durationMs));
}

async function layOutTerminal() {
  fireEvent(screen.getByLabelText('Terminal output'), 'layout', {
    nativeEvent: { layout: { x: 0, y: 0, width: 366, height: 400 } },
  });
  await advanceTime();
}

async function press(name: string | RegExp) {
  fireEvent.press(screen.getByRole('button', { name }));
  await advanceTime();
}

async function changeInput(...values: string[]) {
  values.forEach(value =>
    fireEvent.changeText(screen.getByLabelText('Type a command'), value),
  );
  await advanceTime();
}

async function pressBackspace() {
  fireEvent(screen.getByLabelText('Type a command'), 'keyPress', {
    nativeEvent: { key: 'Backspace' },
  });
  await advanceTime();
}

async function renderTerminal({ hub = createFakeHub(), params = {} } = {}) {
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

describe('input', () => {
  test('sends two hyphens and straight quotes for what iOS substitutes', async () => {
    const { shell } = await renderTerminal();

    await changeInput('node -', 'node —', 'node —version ‘a’');

    expect(shell.input).toBe("node --version 'a'");
  });

  test('sends a composed line only on Return', async () => {
    const { shell } = await renderTerminal();
    await press('Switch to compose mode');

    await changeInput('ls —all');
    expect(shell.input).toBe('');
    await press('Return');

    expect(shell.input).toBe('ls --all\r');
  });

  test('applies a tapped Ctrl to one key', async () => {
    const { shell } = await renderTerminal();

    await press('Control');
    await changeInput('c', 'cc');

    expect(shell.input).toBe('\x03c');
  });

  test('applies a locked Ctrl to every key', async () => {
    const { shell } = await renderTerminal();

    fireEvent(screen.getByRole('button', { name: 'Control' }), 'longPress');
    await changeInput('a', 'ak');

    expect(shell.input).toBe('\x01\x0b');
  });

  test('sends Backspace from an empty field', async () => {
    const { shell } = await renderTerminal();

    await pressBackspace();

    expect(shell.input).toBe('\x7f');
  });

  test('sends one Backspace when Android reports the key after the change', async () => {
    const { shell } = await renderTerminal();

    await changeInput('a', '');
    await pressBackspace();

    expect(shell.input).toBe('a\x7f');
  });

  test('sends every Backspace when iOS reports the key before the change', async () => {
    const { shell } = await renderTerminal();
    await changeInput('a');

    await pressBackspace();
    await changeInput('');
    await pressBackspace();

    expect(shell.input).toBe('a\x7f\x7f');
  });

  test.each(['live', 'compose'])(
    'neither draws nor stores a password in %s mode',
    async mode => {
      const { shell, services } = await renderTerminal();
      if (mode === 'compose') {
        await press('Switch to compose mode');
      }
      shell.isInteractive = false;
      shell.setStatus({}, true);
      await advanceTime();

      await changeInput('hunter2');
      expect(screen.getByLabelText('Type a command')).toHaveProp(
        'secureTextEntry',
        true,
      );
      shell.setStatus({}, false);
      await advanceTime(1000);

      expect(screen.getByLabelText('Type a command')).toHaveDisplayValue('');
      expect(
        screen.queryByText(/hunter2/, { includeHiddenElements: true }),
      ).toBeNull();
      expect([...services.storage.items.values()].join()).not.toContain(
        'hunter2',
      );
    },
  );
});

describe('clipboard', () => {
  test('asks before pasting several lines into a program without bracketed paste', async () => {
    const { shell, services } = await renderTerminal();
    services.clipboard.setText('one\ntwo');

    await press('Paste');

    expect(screen.getByText('Paste 2 lines?')).toBeOnTheScreen();
    expect(shell.input).toBe('');
  });

  test('asks before sending several lines from the keyboard’s clipboard', async () => {
    const { shell } = await renderTerminal();

    await changeInput('one\ntwo');

    expect(screen.getByText('Paste 2 lines?')).toBeOnTheScreen();
    expect(shell.input).toBe('');
  });

  test('pastes several lines at once into a program with bracketed paste', async () => {
    const { shell, services, print } = await renderTerminal();
    services.clipboard.setText('one\ntwo');
    await print('\x1b[?2004h');

    await press('Paste');

    expect(shell.input).toBe('\x1b[200~one\rtwo\x1b[201~');
  });

  test('lets a program set the clipboard only after a tap', async () => {
    const { services, print } = await renderTerminal();

    await print('\x1b]52;c;aGVsbG8=\x07');
    expect(await services.clipboard.getText()).toBe('');
    await press('Copy');

    expect(await services.clipboard.getText()).toBe('hello');
  });
});

test('inserts a saved snippet without running it', async () => {
  const { shell } = await renderTerminal();
  await press('More options');
  await press('Snippets');
  await press('New snippet');
  fireEvent.changeText(screen.getByLabelText('Command'), 'git status');
  await press('Save');

  await press('git status');

  expect(shell.input).toBe('git status');
});

describe('sessions', () => {
  test('ends the shell after a confirmation', async () => {
    const { hub } = await renderTerminal();

    await press('Back');
    expect(hub.terminal.shells.size).toBe(1);
    await press('Close terminal');

    expect(hub.terminal.shells.size).toBe(0);
    expect(screen.queryByLabelText('Terminal output')).toBeNull();
  });

  test('"Keep running" leaves the shell listed on Device Detail', async () => {
    const { shell } = await renderTerminal();
    shell.setStatus({ command: 'npm run build' });

    await press('Back');
    await press('Keep running');
    await press(/^Work laptop/);

    expect(
      screen.getByRole('button', {
        name: 'npm run build, ~ · started just now',
      }),
    ).toBeOnTheScreen();
  });

  test('a tab keeps its text while another is shown', async () => {
    const { shell, print } = await renderTerminal();
    shell.setStatus({ command: 'htop' });
    await print('\r\nfirst tab');
    await press('New terminal');
    await layOutTerminal();
    expect(screen.queryByLabelText('first tab')).toBeNull();

    fireEvent.press(screen.getByRole('tab', { name: 'htop' }));
    await layOutTerminal();

    expect(screen.getByLabelText('first tab')).toBeOnTheScreen();
  });

  test('shows the status of a shell that exits', async () => {
    await renderTerminal();

    await changeInput('exit 3');
    await press('Return');

    expect(screen.getByText('Shell exited with status 3')).toBeOnTheScreen();
  });

  test('says that a terminal has ended instead of starting another', async () => {
    const { hub } = await renderTerminal({
      params: { terminalId: randomUUID() },
    });

    expect(screen.getByText('This terminal has ended')).toBeOnTheScreen();
    expect(hub.terminal.shells.size).toBe(0);
  });

  test('tells the user that input was dropped after a long cut', async () => {
    const { services } = await renderTerminal();
    act(() => services.networkType.set('none'));
    await changeInput('rm -r build');
    await advanceTime(10_000);

    act(() => services.networkType.set('wifi'));
    await advanceTime();

    expect(screen.getByText('Some typing wasn’t sent')).toBeOnTheScreen();
  });

  test('warns of unsent input when the user leaves during a cut', async () => {
    const { services } = await renderTerminal();
    act(() => services.networkType.set('none'));
    await changeInput('make');

    await press('Back');
    await press('Keep running');

    expect(screen.getByText(/may not have reached/)).toBeOnTheScreen();
  });

  test('does not warn of delivered input when the user leaves', async () => {
    await renderTerminal();
    await changeInput('make');

    await press('Back');
    await press('Keep running');

    expect(screen.queryByText(/may not have reached/)).toBeNull();
  });

  test('shows why the computer refused to start a shell', async () => {
    const hub = createFakeHub();
    hub.on('term:open', () => {
      throw new HubError('directory_missing', 'That folder no longer exists.');
    });

    await renderTerminal({ hub });

    expect(screen.getByText('That folder no longer exists.')).toBeOnTheScreen();
  });
});

describe('when the computer goes offline', () => {
  async function renderOfflineTerminal() {
    const terminal = await renderTerminal();
    await terminal.print('make');
    act(
      () =>
        void terminal.hub.updateDevice(terminal.device.id, { online: false }),
    );
    terminal.shell.closeStreams('disconnected');
    await advanceTime(10_000);
    return terminal;
  }

  test('closes with a message, and the text can be copied', async () => {
    const { services } = await renderOfflineTerminal();

    await press('Copy text');

    expect(screen.getByText('Device went offline')).toBeOnTheScreen();
    expect(await services.clipboard.getText()).toBe('~ $ make');
  });

  test('continues when the computer returns', async () => {
    const { hub, device, shell } = await renderOfflineTerminal();

    hub.updateDevice(device.id, { online: true });
    await advanceTime();
    await advanceTime();
    await changeInput('x');

    expect(shell.input).toBe('x');
  });
});
