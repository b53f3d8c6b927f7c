import type { Computer } from '../../dev/harness/computer';
import type { Point } from '../../src/screen-viewer/geometry';
import { interpolateSteps, ViewerPage } from '../screen-viewer/viewer-page';
import {
  getWindowCenter,
  getWindowRect,
  openEventLog,
  openTerminal,
} from '../screen-viewer/x-windows';
import { expect, readHomeFile, setForeground, test } from './support';

const NOTE_TEXT = 'qwe âêË 日本語 🙂';
const TURN_GREEN = String.raw`printf '\033]11;#00c000\007'`;
/** Half the height of the window manager's title bar. */
const TITLE_BAR_OFFSET = 12;

async function expectGreen(
  viewer: ViewerPage,
  computer: Computer,
  point: Point,
): Promise<void> {
  await expect
    .poll(async () => {
      const [red, green, blue] = await viewer.getColor(
        await viewer.toPagePoint(point, computer.display),
      );
      return green - Math.max(red, blue);
    })
    .toBeGreaterThan(150);
}

test('clicking and typing into a real X window shows the result in the viewer', async ({
  phone,
  computer,
}) => {
  const target = getWindowCenter(
    await openTerminal(computer, 'target', '+100+100'),
  );
  await openTerminal(computer, 'focused', '+1000+500');
  const viewer = await ViewerPage.open(phone, computer.name);

  await viewer.tap(await viewer.toPagePoint(target, computer.display));
  await viewer.press('Show keyboard');
  await viewer.typeLine(TURN_GREEN);

  await expectGreen(viewer, computer, target);
});

test('touch mode: zoom in, drag a window by its title, and write a note in it', async ({
  phone,
  computer,
}) => {
  const rect = await openTerminal(computer, 'notes', '+500+300');
  const viewer = await ViewerPage.open(phone, computer.name);

  await viewer.pinch(
    await viewer.toPagePoint(getWindowCenter(rect), computer.display),
    2,
  );
  await expect(phone.getByTestId('screen-overview')).toHaveCSS('opacity', '1');
  const title = await viewer.toPagePoint(
    { x: rect.x + 200, y: rect.y - TITLE_BAR_OFFSET },
    computer.display,
  );
  await viewer.hold(title);
  await viewer.dragUntil(
    title,
    { x: 0, y: 15 },
    async () => (await getWindowRect(computer, 'notes')).y > rect.y + 100,
  );

  await viewer.press('Show keyboard');
  await viewer.typeLine('cat > note.txt');
  await viewer.typeLine(NOTE_TEXT);
  await viewer.press('Control');
  await viewer.typeLine('d');
  await viewer.typeLine('mv note.txt done.txt');
  await expect
    .poll(() => readHomeFile(computer, 'done.txt'))
    .toBe(`${NOTE_TEXT}\n`);
});

test('trackpad mode: click a window, run a command in it, and drag it', async ({
  phone,
  computer,
}) => {
  const rect = await openTerminal(computer, 'build', '+100+200');
  await openTerminal(computer, 'focused', '+1200+600');
  const viewer = await ViewerPage.open(phone, computer.name);
  await viewer.press('Trackpad mode');
  const finger = { x: 200, y: 600 };

  await viewer.steerPointer(
    await viewer.toPagePoint(getWindowCenter(rect), computer.display),
    20,
  );
  await viewer.tap(finger);
  await viewer.press('Show keyboard');
  await viewer.typeLine(`echo built > result.txt; ${TURN_GREEN}`);
  await expect.poll(() => readHomeFile(computer, 'result.txt')).toBe('built\n');
  await expectGreen(viewer, computer, {
    x: rect.x + 40,
    y: rect.y + rect.height - 40,
  });

  // The window manager moves a window that is dragged with Alt held.
  await viewer.press('Alt');
  const dragStart = { x: finger.x + 30, y: finger.y };
  await viewer.touch([finger], [], ...interpolateSteps([finger], [dragStart]));
  await viewer.dragUntil(
    dragStart,
    { x: 10, y: 0 },
    async () => (await getWindowRect(computer, 'build')).x > rect.x + 100,
  );
});

test('touch mode: a long press right-clicks, and one finger scrolls', async ({
  phone,
  computer,
}) => {
  const log = await openEventLog(computer);
  const viewer = await ViewerPage.open(phone, computer.name);
  const point = await viewer.toPagePoint(log.center, computer.display);

  await viewer.hold(point);
  await viewer.touch([]);
  await viewer.slide([point], [{ x: point.x, y: point.y - 80 }]);

  await expect
    .poll(() => log.getEvents().slice(0, 3))
    .toEqual(['ButtonPress 3', 'ButtonRelease 3', 'ButtonPress 5']);
});

test('trackpad mode: a two-finger tap right-clicks, and two fingers scroll', async ({
  phone,
  computer,
}) => {
  const log = await openEventLog(computer);
  const viewer = await ViewerPage.open(phone, computer.name);
  await viewer.press('Trackpad mode');
  const getFingers = (y: number): Point[] => [
    { x: 150, y },
    { x: 240, y },
  ];

  await viewer.tap(...getFingers(500));
  await viewer.slide(getFingers(500), getFingers(580));

  await expect
    .poll(() => log.getEvents().slice(0, 3))
    .toEqual(['ButtonPress 3', 'ButtonRelease 3', 'ButtonPress 4']);
});

test('losing the connection releases Ctrl and the left button, and the viewer recovers', async ({
  phone,
  computer,
  hub,
}) => {
  const log = await openEventLog(computer);
  const viewer = await ViewerPage.open(phone, computer.name);
  const point = await viewer.toPagePoint(log.center, computer.display);
  await viewer.press('Control');
  await viewer.hold(point);
  await viewer.touch([{ x: point.x + 30, y: point.y }]);
  await expect.poll(log.getEvents).toContain('ButtonPress 1');

  await hub.stop();
  await expect(viewer.status).toHaveText('Reconnecting');
  await expect
    .poll(() => log.getEvents().slice(-2).sort())
    .toEqual(['ButtonRelease 1', 'KeyRelease Control_L']);

  await viewer.touch([]);
  await hub.start();
  await viewer.waitUntilLive();
});

test('after the background, the viewer shows what changed and takes input', async ({
  phone,
  computer,
}) => {
  const center = getWindowCenter(
    await openTerminal(computer, 'shell', '+300+200'),
  );
  const viewer = await ViewerPage.open(phone, computer.name);

  await setForeground(phone, false);
  await expect(viewer.status).toHaveText('Reconnecting');
  await computer.display.runProgram('xdotool', ['type', `${TURN_GREEN}\n`]);
  await setForeground(phone, true);

  await expectGreen(viewer, computer, center);
  await expect(phone.getByRole('dialog')).toHaveCount(0);
  await viewer.press('Show keyboard');
  await viewer.typeLine('echo back > result.txt');
  await expect.poll(() => readHomeFile(computer, 'result.txt')).toBe('back\n');
});

test('opening the keyboard at 3x keeps the zoom and the tapped point in view', async ({
  phone,
  computer,
}) => {
  const viewer = await ViewerPage.open(phone, computer.name);
  await viewer.pinch({ x: 195, y: 400 }, 3);
  await expect
    .poll(async () => (await viewer.getPictureRect()).width)
    .toBeCloseTo(3 * 390, 0);
  await viewer.tap({ x: 195, y: 660 });

  await viewer.press('Show keyboard');
  // A browser has no on-screen keyboard, so the page loses the height that one would take.
  await phone.setViewportSize({ width: 390, height: 510 });

  await expect
    .poll(async () => {
      const canvas = (await viewer.canvas.boundingBox())!;
      return (await viewer.getPointerPoint()).y < canvas.y + canvas.height;
    })
    .toBe(true);
  expect((await viewer.getPictureRect()).width).toBeCloseTo(3 * 390, 0);
});

test("an IME's composition reaches the computer once", async ({
  phone,
  computer,
  context,
}) => {
  await openTerminal(computer, 'notes', '+300+300');
  const viewer = await ViewerPage.open(phone, computer.name);
  await viewer.press('Show keyboard');
  await viewer.typeLine('cat > note.txt');

  const devTools = await context.newCDPSession(phone);
  for (const text of ['ㅁ', '마', '만']) {
    await devTools.send('Input.imeSetComposition', {
      text,
      selectionStart: 1,
      selectionEnd: 1,
    });
  }
  await devTools.send('Input.insertText', { text: '만' });
  await viewer.typeLine('');

  await expect.poll(() => readHomeFile(computer, 'note.txt')).toBe('만\n');
});

test('a double tap selects the word under it', async ({ phone, computer }) => {
  const rect = await openTerminal(computer, 'words', '+300+300');
  await computer.display.runProgram('xdotool', [
    'type',
    `clear; printf '%0600d' 7; ${TURN_GREEN}\n`,
  ]);
  const viewer = await ViewerPage.open(phone, computer.name);
  await expectGreen(viewer, computer, getWindowCenter(rect));
  const point = await viewer.toPagePoint(
    { x: rect.x + 200, y: rect.y + 30 },
    computer.display,
  );

  await viewer.touch([point], [], [{ x: point.x + 4, y: point.y + 3 }], []);

  const readSelection = (): Promise<string> =>
    computer.display.runProgram('xclip', ['-out']).catch(() => '');
  await expect.poll(readSelection).toMatch(/^0{599}7/);
});
