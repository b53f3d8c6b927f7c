import { startLinkProxy } from '../../bench/support/link-proxy';
import { expect, readHomeFile } from './support';
import { test } from './terminal-fixtures';
import { TerminalPage } from './terminal-page';

test('acceptance check 10: echo hi shows hi', async ({ terminal }) => {
  await terminal.type('echo hi');
  await terminal.tap('Return');

  await terminal.expectRow('hi');
});

test('edits and saves a file in vim, with keys and a tap', async ({
  terminal,
  computer,
}) => {
  await computer.writeHomeFile('notes.txt', 'first\nsecond\nthird\n');
  await terminal.run("vim --clean -c 'set mouse=a' notes.txt");
  await terminal.expectRow(/^third/);

  await terminal.tap('Down arrow');
  await terminal.type('A line');
  await terminal.tap('Escape');
  await terminal.expectRow(/^second line/);
  await terminal.tapRow(/^third/);
  await terminal.run('dd:wq');

  await expect
    .poll(() => readHomeFile(computer, 'notes.txt'))
    .toBe('first\nsecond line\n');
  await terminal.expectRow('~ $');
});

test('scrolls less with a swipe, and restores the shell after it', async ({
  terminal,
}) => {
  await terminal.run("seq -f 'line %g' 500 | less");
  await terminal.expectRow('line 1');

  await terminal.swipe(-200);
  await expect(terminal.getRow('line 1')).toHaveCount(0);
  await terminal.type('G');
  await terminal.expectRow('line 500');
  await terminal.type('q');

  await terminal.expectRow("~ $ seq -f 'line %g' 500 | less");
});

test('splits a tmux window, and selects a pane with a tap', async ({
  terminal,
  computer,
}) => {
  await computer.writeHomeFile(
    '.tmux.conf',
    'set -g mouse on\nset -g destroy-unattached on\n',
  );
  await terminal.run('tmux -S ~/tmux.socket');
  await terminal.expectRow(/^\[0\] 0:/);
  await terminal.run('echo upper');
  await terminal.expectRow('upper');

  await terminal.pressControl('b');
  await terminal.type('"');
  await terminal.expectRow(/^─+$/);
  await terminal.tapRow('upper');
  await terminal.run('echo pane $TMUX_PANE');

  await terminal.expectRow('pane %0');
});

test('Ctrl-C ends a flood', async ({ terminal }) => {
  await terminal.run('yes');
  await terminal.expectRow('y');

  await terminal.pressControl('c');

  await terminal.expectRow('~ $');
});

test('stays usable after binary output and a 10 MB line', async ({
  terminal,
}) => {
  await terminal.run(
    "head -c 1000000 /bin/bash; head -c 10000000 /dev/zero | tr '\\0' x; printf '\\ec'; read -t 1 -N 9999; echo finished",
  );
  await expect(terminal.getRow(/^finished/)).toBeVisible({ timeout: 120_000 });

  await terminal.run('echo still here');

  await terminal.expectRow('still here');
});

test('a password is neither echoed nor visible in the input line', async ({
  terminal,
}) => {
  await terminal.tap('Switch to compose mode');
  await terminal.run(
    "read -s -p 'Secret: ' value; echo; echo length ${#value}",
  );
  await expect(terminal.input).toHaveAttribute('type', 'password');

  await terminal.run('hunter2');

  await terminal.expectRow('length 7');
  await expect(terminal.page.getByText('hunter2')).toHaveCount(0);
});

test('draws a key before its echo on a slow link', async ({
  hub,
  cleanup,
  startComputer,
  phone,
}) => {
  const link = cleanup.add(await startLinkProxy(hub.port, '2mbit'));
  const { serveProcess } = await startComputer({ hubUrl: link.url });
  const terminal = await TerminalPage.open(phone);
  // A resize resets the predictor, so this waits out the one that may follow the first layout.
  await terminal.run('echo ready');
  await terminal.expectRow('ready');
  await terminal.expectRow(/^~ \$ ?$/);
  await terminal.type('l');
  await terminal.expectRow('~ $ l');
  serveProcess!.sendSignal('SIGSTOP');
  cleanup.defer(() => serveProcess!.sendSignal('SIGCONT'));

  // The prediction lasts only until the input times out, so the wait starts before the key.
  const [prediction] = await Promise.all([
    phone.getByTestId('terminal-prediction').textContent(),
    terminal.type('s'),
  ]);

  expect(prediction).toBe('s');
});
