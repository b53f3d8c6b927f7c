import { readFile } from 'node:fs/promises';
import path from 'node:path';

import { startLinkProxy } from '../../bench/support/link-proxy';
import type { Computer } from '../../dev/harness/computer';
import { expect, openDevice, setForeground, test as base } from './support';
import { TerminalPage } from './terminal-page';

const test = base.extend<{ terminal: TerminalPage }>({
  computer: async ({ startComputer }, use) => use(await startComputer()),
  terminal: async ({ computer, phone }, use) =>
    use(await TerminalPage.open(phone, computer.name)),
});

function readHomeFile(computer: Computer, name: string): Promise<string> {
  return readFile(path.join(computer.homeDirectory, name), 'utf8').catch(
    () => '',
  );
}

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

test('new output does not move the lines being read', async ({
  terminal,
  computer,
}) => {
  await terminal.run(
    'seq 9990; until [ -e go ]; do sleep 0.1; done; seq -f new%g 500; sleep 600',
  );
  await terminal.expectRow('9990');
  await terminal.tap('Search');
  await terminal.page.getByRole('textbox', { name: 'Search' }).fill('5000');
  const before = await terminal.findRowStart('5000');

  await computer.writeHomeFile('go', '');
  await expect(terminal.page.getByRole('tab', { name: 'sleep' })).toBeVisible();
  await terminal.tap('Done');
  await terminal.page.getByRole('button', { name: 'Close tab' }).click();
  await expect(
    terminal.page.getByText('“sleep 600” is still running'),
  ).toBeVisible();
  await terminal.tap('Cancel');

  expect(await terminal.findRowStart('5000')).toEqual(before);
  await terminal.tap('Jump to bottom');
  await terminal.expectRow('new500');
});

test('swiping down shows the scrollback', async ({ terminal }) => {
  await terminal.run('seq 200');
  await terminal.expectRow('200');

  await terminal.swipe(250);

  await expect(terminal.getRow('200')).not.toBeInViewport();
  await terminal.tap('Jump to bottom');
  await terminal.expectRow('200');
});

test('selects with a long press and a handle, then copies', async ({
  terminal,
  context,
}) => {
  await context.grantPermissions(['clipboard-read', 'clipboard-write']);
  await terminal.run('echo alpha beta gamma');

  await terminal.longPressRow('alpha beta gamma');
  await terminal.drag(terminal.page.getByLabel('End of selection'), {
    x: 38,
    y: 0,
  });
  await terminal.tap('Copy');
  await terminal.type('echo copied ');
  await terminal.tap('Paste');
  await terminal.expectRow(/echo copied alpha beta/);
  await terminal.tap('Return');

  await terminal.expectRow('copied alpha beta');
});

test('rotation reflows the output and resizes the shell', async ({
  terminal,
}) => {
  const line = '0'.repeat(80);
  await terminal.run('printf "%080d\\n" 0');
  await terminal.expectRow(/^0+$/);
  await expect(terminal.getRow(line)).toHaveCount(0);

  await terminal.page.setViewportSize({ width: 844, height: 390 });
  await terminal.expectRow(line);
  await terminal.run('echo $((COLUMNS > 80))');

  await terminal.expectRow('1');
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

test('a pinch makes the text larger', async ({ terminal, context }) => {
  const getRowHeight = async () =>
    (await terminal.rows.first().boundingBox())!.height;
  const initialHeight = await getRowHeight();
  const devtools = await context.newCDPSession(terminal.page);

  for (let spread = 30; spread <= 90; spread += 5) {
    await devtools.send('Input.dispatchTouchEvent', {
      type: spread === 30 ? 'touchStart' : 'touchMove',
      touchPoints: [-1, 1].map((side, id) => ({
        id,
        x: 195 + side * spread,
        y: 400,
      })),
    });
  }
  await devtools.send('Input.dispatchTouchEvent', {
    type: 'touchEnd',
    touchPoints: [],
  });

  await expect.poll(getRowHeight).toBeGreaterThan(initialHeight * 1.5);
});

test('a tapped relative path opens in Files', async ({
  terminal,
  computer,
}) => {
  await computer.writeHomeFile('site/src/notes.txt', 'the text of the file');
  await terminal.run('cd site; echo src/notes.txt:12');
  await expect(
    terminal.page.getByRole('tab', { name: '~/site' }),
  ).toBeVisible();

  await terminal.tapRow('src/notes.txt:12');

  await expect(terminal.page.getByText('the text of the file')).toBeVisible();
});

test('a tapped URL opens in the Browser', async ({
  terminal,
  hub,
  account,
}) => {
  await terminal.run(`echo ${hub.url}/health`);

  await terminal.tapRow(`${hub.url}/health`);

  await expect
    .poll(async () => JSON.stringify(await account.request('GET', '/tabs')))
    .toContain(`${hub.url}/health`);
});

test('"Ask the agent" quotes the selection in a new job', async ({
  terminal,
}) => {
  await terminal.run('echo ENOSPC');
  await terminal.longPressRow('ENOSPC');

  await terminal.tap('Ask the agent');

  await expect(
    terminal.page.getByRole('textbox', { name: /instruction/i }),
  ).toHaveValue(/ENOSPC/);
});
