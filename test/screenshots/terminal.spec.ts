import { MAX_INPUT_AGE_MS } from '../../src/realtime/input-age';
import { captureScreenshots, expect, test as base } from '../e2e/support';
import type { ScreenshotOptions } from '../e2e/support/screenshot';
import { TerminalPage } from '../e2e/terminal-page';

const PROFILE = String.raw`
PS1='\[\e[32m\]\w\[\e[m\] \[\e[34m\]main\[\e[m\] $ '
alias ls='ls --color'
npm() {
  echo
  for page in home pricing contact; do
    printf '\e[32mPASS\e[m src/pages/%s.test.tsx\n' $page
  done
  printf '\nTests:  \e[32m214 passed\e[m, 214 total\nReport: http://localhost:9323\n'
}
styles() {
  printf '\e[1mbold\e[m \e[3mitalic\e[m \e[2mdim\e[m \e[4munder\e[m \e[9mstruck\e[m \e[7minverse\e[m\n'
  printf '┌──────┬──────┐ ╭────╮ ╔══╦══╗ ┏━━┓\n│日本語│a👻b  │ │éñЖ │ ║▁▄║▇█║ ┃░▒┃\n'
  printf '└──────┴──────┘ ╰────╯ ╚══╩══╝ ┗━━┛\n'
  for i in $(seq 0 6 210); do printf '\e[48;2;%d;90;%dm ' $i $((255 - i)); done
  printf '\e[m\n'
}
cd site
`;

const ALL_SIZES: ScreenshotOptions['sizes'] = [
  'standard',
  'small',
  'landscape',
];

const test = base.extend<{ terminal: TerminalPage }>({
  computer: async ({ startComputer }, use) => {
    const computer = await startComputer({
      name: 'Home server',
      displaySize: { width: 1280, height: 720 },
    });
    await computer.writeHomeFile('.profile', PROFILE);
    for (const name of ['src/index.ts', 'public/index.html', 'package.json']) {
      await computer.writeHomeFile(
        `site/${name}`,
        '{\n  "name": "site",\n  "private": true\n}\n',
      );
    }
    await use(computer);
  },
  terminal: async ({ computer, phone }, use) => {
    const terminal = await TerminalPage.open(phone, computer.name);
    await terminal.run('npm test');
    await terminal.expectRow(/^Report/);
    await terminal.run('ls');
    await terminal.expectRow(/package.json/);
    await use(terminal);
  },
});

/** The terminal is dark in both themes. */
function capture(
  { page }: TerminalPage,
  name: string,
  sizes?: ScreenshotOptions['sizes'],
): Promise<void> {
  return captureScreenshots(page, `terminal/${name}`, {
    colorSchemes: ['light'],
    sizes,
  });
}

test('shell and its tools', async ({ terminal }) => {
  const { page } = terminal;
  await terminal.run('styles');
  await terminal.expectRow(/^└/);
  await terminal.type('git com');
  await terminal.tap('Control');
  await capture(terminal, 'shell', ALL_SIZES);
  await terminal.type('u');

  await terminal.tap('More keys');
  await terminal.tap('Switch to compose mode');
  await terminal.input.fill('git commit -m "Fix pricing"');
  await capture(terminal, 'more-keys', ALL_SIZES);
  await terminal.tap('More keys');

  await terminal.longPressRow(/^Tests:/);
  await capture(terminal, 'selection');
  await terminal.tapRow(/^Tests:/);

  await terminal.tap('Search');
  await page.getByRole('textbox', { name: 'Search' }).fill('pass');
  await expect(page.getByText('1/4')).toBeVisible();
  await capture(terminal, 'search', ALL_SIZES);
  await terminal.tap('Done');

  await terminal.tap('More options');
  await capture(terminal, 'menu');
  await terminal.tap('Snippets');
  await capture(terminal, 'snippets-empty');
  await terminal.tap('New snippet');
  await page
    .getByLabel('Command', { exact: true })
    .fill('git pull\nnpm run build');
  await page.getByLabel('Name (optional)').fill('Deploy');
  await capture(terminal, 'snippet-editor');
  await terminal.tap('Save');
  await capture(terminal, 'snippets');
  await terminal.tap('Edit Deploy');
  await terminal.tap('Delete');
  await capture(terminal, 'snippet-delete');
});

test('full-screen programs and sessions', async ({ terminal, computer }) => {
  const { page } = terminal;
  await terminal.run('vim --clean package.json');
  await expect(page.getByRole('tab', { name: 'vim' })).toBeVisible();
  await capture(terminal, 'vim');

  await terminal.tap('New terminal');
  await terminal.expectRow(/\$$/);
  await terminal.run('htop -p $$');
  await expect(page.getByRole('tab', { name: 'htop' })).toBeVisible();
  await terminal.expectRow(/Uptime/);
  await capture(terminal, 'htop');

  await terminal.tap('Back');
  await capture(terminal, 'close');
  await terminal.tap('Keep running');
  await page.getByRole('button', { name: /^Home server/ }).click();
  await expect(page.getByText('Open terminals')).toBeVisible();
  await captureScreenshots(page, 'terminal/list');

  await page.getByRole('button', { name: /^htop/ }).click();
  await terminal.expectRow(/Uptime/);
  await computer.stopServing('SIGKILL');
  await expect(page.getByText('Device went offline')).toBeVisible();
  await capture(terminal, 'computer-offline');
});

test('notices and exit', async ({ terminal, context }) => {
  const { page } = terminal;
  await terminal.run(String.raw`printf '\e]52;c;aGVsbG8=\a'`);
  await expect(page.getByText('A program wants to copy')).toBeVisible();
  await context.setOffline(true);
  await expect(page.getByText('You’re offline').last()).toBeVisible();
  await capture(terminal, 'notices');

  await context.setOffline(false);
  await expect(page.getByText(/^\d+ ms$/)).toBeVisible();
  await terminal.tap('Dismiss');
  await terminal.run('exit 3');
  await expect(page.getByText('Shell exited with status 3')).toBeVisible();
  await capture(terminal, 'exited', ALL_SIZES);
});

test('password, paste and opening', async ({ terminal, computer, context }) => {
  const { page } = terminal;
  await context.grantPermissions(['clipboard-read', 'clipboard-write']);
  await terminal.run("read -s -p 'Password: '");
  await expect(terminal.input).toHaveAttribute('type', 'password');
  await capture(terminal, 'password');

  await terminal.run('');
  await terminal.run('seq 300; cat');
  await terminal.expectRow('300');
  await terminal.swipe(150);
  await capture(terminal, 'scrollback');
  await terminal.longPressRow(
    (await terminal.rows.nth(36).getAttribute('aria-label'))!,
  );
  await terminal.tap('Select all');
  await terminal.tap('Copy');
  await terminal.tap('Paste');
  await capture(terminal, 'paste');
  await terminal.tap('Cancel');

  computer.serveProcess!.sendSignal('SIGSTOP');
  await terminal.tap('New terminal');
  await capture(terminal, 'connecting');
  await computer.stopServing('SIGKILL');
  await expect(page.getByText('Device went offline')).toBeVisible();
  await capture(terminal, 'unreachable');
});

test('interrupted input', async ({ terminal, context }) => {
  const { page } = terminal;
  async function typeOffline(): Promise<void> {
    await context.setOffline(true);
    await expect(page.getByText('Reconnecting…')).toBeVisible();
    await terminal.type('make');
  }

  await typeOffline();
  await terminal.tap('More options');
  await capture(terminal, 'menu-offline');
  await terminal.tap('Close');
  await page.waitForTimeout(MAX_INPUT_AGE_MS);
  await context.setOffline(false);
  await expect(page.getByText('Some typing wasn’t sent')).toBeVisible();
  await capture(terminal, 'input-dropped');

  await typeOffline();
  await terminal.tap('Back');
  await terminal.tap('Keep running');
  await expect(page.getByText(/may not have reached/)).toBeVisible();
  await capture(terminal, 'input-abandoned');
});

test('long names and a refused shell', async ({ startComputer, phone }) => {
  const computer = await startComputer({
    name: 'Build server in the third-floor cupboard',
  });
  const directory = 'quarterly-infrastructure-migration-scripts';
  const terminal = await TerminalPage.open(phone, computer.name);
  await terminal.run(`mkdir ${directory}; cd ${directory}`);
  await expect(phone.getByRole('tab', { name: directory })).toBeVisible();
  await terminal.tap('New terminal');
  await expect(phone.getByRole('tab', { name: directory })).toHaveCount(2);
  await terminal.run('rmdir $PWD; echo removed');
  await terminal.expectRow('removed');
  await capture(terminal, 'long-names', ALL_SIZES);

  await terminal.tap('New terminal');
  await expect(phone.getByText('Couldn’t open the terminal')).toBeVisible();
  await capture(terminal, 'failed');
});
