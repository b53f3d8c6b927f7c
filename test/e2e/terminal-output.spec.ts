import { expect, PHONE_SIZES } from './support';
import { test } from './terminal-fixtures';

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

test('a notice moves out of the way of the cursor', async ({ terminal }) => {
  const notice = terminal.page.getByText('A program wants to copy');
  await terminal.run(String.raw`printf '\e]52;c;aGVsbG8=\a'`);
  await expect(notice).toBeVisible();
  const initialY = (await notice.boundingBox())!.y;

  await terminal.run('seq 100');

  await expect
    .poll(async () => (await notice.boundingBox())!.y)
    .toBeLessThan(initialY);
});

test('the active tab stays in view when the window narrows', async ({
  terminal,
}) => {
  const closeButton = terminal.page.getByRole('button', { name: 'Close tab' });
  await terminal.run('mkdir a-long-directory; cd a-long-directory');
  const tabs = terminal.page.getByRole('tab', { name: '~/a-long-directory' });
  await expect(tabs).toHaveCount(1);
  await terminal.tap('New terminal');
  await expect(tabs).toHaveCount(2);

  await terminal.page.setViewportSize(PHONE_SIZES.small);

  await expect(closeButton).toBeInViewport({ ratio: 0.9 });
});
