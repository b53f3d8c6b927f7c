import { fireEvent, screen } from '@testing-library/react-native';
import { TextInput } from 'react-native';
import { KeyboardController } from 'react-native-keyboard-controller';

import {
  advanceTime,
  changeInput,
  press,
  renderTerminal,
} from '../../../test/terminal-screen';

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

async function pressBackspace() {
  fireEvent(screen.getByLabelText('Type a command'), 'keyPress', {
    nativeEvent: { key: 'Backspace' },
  });
  await advanceTime();
}

describe('input', () => {
  test('sends two hyphens and straight quotes for what iOS substitutes', async () => {
    const { shell } = await renderTerminal();

    await changeInput('node -', 'node —', 'node —version ‘a’');

    expect(shell.input).toBe("node --version 'a'");
  });

  test('reopens a keyboard that closed while the field kept the focus', async () => {
    await renderTerminal();
    jest.spyOn(TextInput.prototype, 'isFocused').mockReturnValueOnce(true);

    await press('Show keyboard');

    expect(KeyboardController.setFocusTo).toHaveBeenCalledWith('current');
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
