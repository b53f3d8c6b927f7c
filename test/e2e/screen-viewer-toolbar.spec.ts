import { readFile } from 'node:fs/promises';
import { decode } from 'jpeg-js';
import { ViewerPage } from '../screen-viewer/viewer-page';
import {
  openEventLog,
  openTerminal,
  splitDisplay,
} from '../screen-viewer/x-windows';
import { expect, test } from './support';

const CLIPBOARD_TEXT = 'qwe âêË 日本語 🙂';

test('a picked display is streamed, and taps land on it', async ({
  phone,
  computer,
}) => {
  const right = await splitDisplay(computer);
  const viewer = await ViewerPage.open(phone, computer.name);

  await viewer.press('Displays and windows');
  await phone.getByRole('radio', { name: /^HDMI-1/ }).click();
  await expect
    .poll(async () => {
      const { width, height } = await viewer.getPictureRect();
      return [Math.round(width), Math.round(height)];
    })
    .toEqual([390, (390 * right.height) / right.width]);
  await viewer.tap(await viewer.toPagePoint({ x: 305, y: 205 }, right));

  await expect
    .poll(() => computer.display.runProgram('xdotool', ['getmouselocation']))
    .toMatch(/^x:158\d y:20\d /);
});

test('a picked window is raised and fitted to the phone', async ({
  phone,
  computer,
}) => {
  const rect = await openTerminal(computer, 'covered', '+600+300');
  await openTerminal(computer, 'cover', '+600+300');
  const viewer = await ViewerPage.open(phone, computer.name);

  await viewer.press('Displays and windows');
  await viewer.press(/^covered/);

  await expect
    .poll(() =>
      computer.display.runProgram('xdotool', [
        'getactivewindow',
        'getwindowname',
      ]),
    )
    .toBe('covered\n');
  await expect
    .poll(async () =>
      Math.abs((await viewer.toPagePoint(rect, computer.display)).x),
    )
    .toBeLessThan(4);
});

test('clipboard text travels both ways', async ({
  phone,
  computer,
  context,
}) => {
  await context.grantPermissions(['clipboard-read', 'clipboard-write']);
  const viewer = await ViewerPage.open(phone, computer.name);

  await phone.evaluate(
    text => navigator.clipboard.writeText(text),
    CLIPBOARD_TEXT,
  );
  await viewer.press('Clipboard');
  await viewer.press(/^Send to the computer/);
  await expect(
    phone.getByText('Sent to the computer’s clipboard'),
  ).toBeVisible();
  expect(
    await computer.display.runProgram('xclip', [
      '-selection',
      'clipboard',
      '-out',
    ]),
  ).toBe(CLIPBOARD_TEXT);

  await computer.display
    .startProgram('sh', [
      '-c',
      'printf reply | exec xclip -selection clipboard -quiet',
    ])
    .waitForOutput(/Waiting/);
  await viewer.press('Clipboard');
  await viewer.press(/^Copy from the computer/);
  await expect
    .poll(() => phone.evaluate(() => navigator.clipboard.readText()))
    .toBe('reply');
});

test('after a change of resolution, the picture fits and taps land', async ({
  phone,
  computer,
}) => {
  const display = { width: 1024, height: 768 };
  const viewer = await ViewerPage.open(phone, computer.name);
  const timings = [
    0,
    ...Array(4).fill(display.width),
    ...Array(4).fill(display.height),
  ].map(String);
  await computer.display.runProgram('xrandr', [
    '--newmode',
    'small',
    ...timings,
  ]);
  await computer.display.runProgram('xrandr', ['--addmode', 'screen', 'small']);
  await computer.display.runProgram('xrandr', [
    '--output',
    'screen',
    '--mode',
    'small',
  ]);
  await expect
    .poll(async () => (await viewer.getPictureRect()).height)
    .toBeCloseTo((390 * 3) / 4, 0);

  await viewer.tap(await viewer.toPagePoint({ x: 805, y: 605 }, display));

  await expect
    .poll(() => computer.display.runProgram('xdotool', ['getmouselocation']))
    .toMatch(/^x:80\d y:60\d /);
});

test('the view-only switch keeps taps from the computer until control is taken back', async ({
  phone,
  computer,
}) => {
  const log = await openEventLog(computer);
  const viewer = await ViewerPage.open(phone, computer.name);
  await viewer.press('Options');
  await phone.getByRole('switch', { name: 'View only' }).click();
  await viewer.press('Close');
  await viewer.waitUntilLive();

  await viewer.tap(await viewer.toPagePoint(log.center, computer.display));
  await viewer.press('Take control');
  await viewer.press('Escape');

  await expect
    .poll(log.getEvents)
    .toEqual(['KeyPress Escape', 'KeyRelease Escape']);
});

test('a screenshot has the full resolution of the display', async ({
  phone,
  computer,
}) => {
  const viewer = await ViewerPage.open(phone, computer.name);
  await viewer.press('Options');
  const download = phone.waitForEvent('download');
  await viewer.press('Save or share a screenshot');
  expect(decode(await readFile(await (await download).path()))).toMatchObject({
    width: 1920,
    height: 1080,
  });
});
