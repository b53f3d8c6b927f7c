import { randomUUID } from 'node:crypto';

import { act, fireEvent, screen } from '@testing-library/react-native';
import { AccessibilityInfo } from 'react-native';

import { createFakeHub } from '../../../test/fake-hub';
import { createSequence } from '../../../test/terminal-helpers';
import {
  advanceTime,
  changeInput,
  layOutTerminal,
  press,
  renderTerminal,
} from '../../../test/terminal-screen';
import { HubError } from '../../api/hub-error';

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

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

  test('offers a terminal in the home directory when its directory is missing', async () => {
    const hub = createFakeHub();
    hub.on('term:open', () => {
      throw new HubError('directory_missing', 'That folder no longer exists.');
    });
    await renderTerminal({ hub, params: { workingDirectory: '/removed' } });

    fireEvent.press(screen.getByText('New terminal'));
    await layOutTerminal();

    expect(
      hub.getReceived('term:open').map(request => request.workingDirectory),
    ).toEqual(['/removed', undefined]);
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

describe('menu', () => {
  test('shows the screen, and Stop returns to the shell', async () => {
    const { print } = await renderTerminal();
    await print('make');
    await press('More options');

    await press('Show screen');
    await press('Stop');

    expect(screen.getByLabelText('~ $ make')).toBeOnTheScreen();
  });

  test('offers neither files nor a screen that the computer lacks', async () => {
    const { hub, device } = await renderTerminal();
    act(() => void hub.updateDevice(device.id, { capabilities: ['terminal'] }));

    await press('More options');

    expect(
      screen.queryByRole('button', { name: /^Show (in Files|screen)/ }),
    ).toBeNull();
  });

  test('disables the remote actions while offline', async () => {
    const { services } = await renderTerminal();
    act(() => services.networkType.set('none'));

    await press('More options');

    expect(
      screen.getByRole('button', { name: /^Show in Files/ }),
    ).toBeDisabled();
    expect(screen.getByRole('button', { name: /^Show screen/ })).toBeDisabled();
  });
});

describe('with a screen reader', () => {
  test('scrolls up a page', async () => {
    const { print } = await renderTerminal();
    await print(`\r\n${createSequence(1, 200)}`);
    expect(screen.queryByLabelText('160')).toBeNull();

    fireEvent(
      screen.getByRole('adjustable', { name: 'Scrollback' }),
      'accessibilityAction',
      {
        nativeEvent: { actionName: 'decrement' },
      },
    );
    await advanceTime();

    expect(screen.getByLabelText('160')).toBeOnTheScreen();
  });

  test('announces a lost connection', async () => {
    const { services } = await renderTerminal();

    act(() => services.networkType.set('none'));
    await advanceTime();

    expect(AccessibilityInfo.announceForAccessibility).toHaveBeenCalledWith(
      'Reconnecting…',
    );
  });

  test('announces the position of a search match', async () => {
    const { print } = await renderTerminal();
    await print('error error');
    await press('Search');

    fireEvent.changeText(screen.getByPlaceholderText('Search'), 'error');
    await advanceTime(200);

    expect(AccessibilityInfo.announceForAccessibility).toHaveBeenLastCalledWith(
      'Match 1 of 2',
    );
  });
});
