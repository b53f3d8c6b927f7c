import { expect, openDevice, readHomeFile, setForeground } from './support';
import { test } from './terminal-fixtures';
import { TerminalPage } from './terminal-page';

test('a second phone attaches to vim after the buffer overflowed', async ({
  terminal,
  computer,
  openPhone,
}) => {
  await computer.writeHomeFile('notes.txt', 'first\nsecond\n');
  await terminal.run('vim --clean notes.txt');
  await terminal.expectRow(/^second/);
  // The command writes to the terminal behind vim's back, so the log loses vim's start.
  await terminal.run(
    ":call system('head -c 3000000 /dev/zero >/dev/tty; echo >end')",
  );
  await expect.poll(() => readHomeFile(computer, 'end')).toBe('\n');

  const second = new TerminalPage(await openPhone());
  await openDevice(second.page, computer.name);
  await second.page
    .getByRole('button', { name: /^vim --clean notes.txt/ })
    .click();
  await second.expectRow(/^second/);
  await second.tap('Down arrow');
  await second.run('dd:wq');

  await expect.poll(() => readHomeFile(computer, 'notes.txt')).toBe('first\n');
});

test('output that was written in the background is there on return', async ({
  terminal,
  computer,
}) => {
  await terminal.run(
    'echo waiting; until [ -e go ]; do sleep 0.1; done; seq 5000; echo >end',
  );
  await terminal.expectRow('waiting');
  await setForeground(terminal.page, false);
  await computer.writeHomeFile('go', '');
  await expect.poll(() => readHomeFile(computer, 'end')).toBe('\n');

  await setForeground(terminal.page, true);

  await terminal.expectRow('5000');
  await expect(terminal.page.getByRole('dialog')).toHaveCount(0);
});

test('the shell survives a restart of the hub', async ({ terminal, hub }) => {
  await terminal.run('value=kept; echo set');
  await terminal.expectRow('set');

  await hub.stop();
  await expect(terminal.page.getByText('Reconnecting…')).toBeVisible();
  await hub.start();
  await expect(terminal.page.getByText(/^\d+ ms$/)).toBeVisible();
  await terminal.run('echo $value');

  await terminal.expectRow('kept');
});

test('the shell survives a restart of the app', async ({
  terminal,
  computer,
}) => {
  await terminal.run('echo before restart');
  await terminal.expectRow('before restart');

  await terminal.page.reload();
  await openDevice(terminal.page, computer.name);
  await terminal.page.getByRole('button', { name: /^~, Started/ }).click();

  await terminal.expectRow('before restart');
});

test('closes with a message when the computer goes offline', async ({
  terminal,
  computer,
}) => {
  await terminal.run('echo last words');
  await terminal.expectRow('last words');

  await computer.stopServing('SIGKILL');

  await expect(terminal.page.getByText('Device went offline')).toBeVisible();
  await terminal.expectRow('last words');
});

test('warns of unsent input when the user leaves during a cut', async ({
  terminal,
  context,
}) => {
  await context.setOffline(true);
  await expect(terminal.page.getByText('Reconnecting…')).toBeVisible();
  await terminal.type('make');

  await terminal.tap('Back');
  await terminal.tap('Keep running');

  await expect(terminal.page.getByText(/may not have reached/)).toBeVisible();
});
