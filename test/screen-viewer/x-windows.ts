import type { Computer } from '../../dev/harness/computer';
import type { Point, Rect } from '../../src/screen-viewer/geometry';

export async function getWindowRect(
  { display }: Computer,
  title: string,
): Promise<Rect> {
  const search = ['search', '--sync', '--onlyvisible', '--name', `^${title}$`];
  const windowId = (await display.runProgram('xdotool', search)).trim();
  const report = await display.runProgram('xwininfo', ['-id', windowId]);
  const [x, y, width, height] = [
    'Absolute upper-left X',
    'Absolute upper-left Y',
    'Width',
    'Height',
  ].map(label => Number(report.match(`${label}: +(-?\\d+)`)![1]));
  return { x, y, width, height };
}

export function getWindowCenter({ x, y, width, height }: Rect): Point {
  return { x: x + width / 2, y: y + height / 2 };
}

export function openTerminal(
  computer: Computer,
  title: string,
  position: string,
): Promise<Rect> {
  computer.display.startProgram(
    'xterm',
    ['-T', title, '-bg', 'white', '-geometry', `100x30${position}`, '-e', 'sh'],
    {
      cwd: computer.homeDirectory,
      env: { ...computer.env, LC_ALL: 'C.UTF-8' },
    },
  );
  return getWindowRect(computer, title);
}

/** Opens a large window that logs its input, such as "ButtonPress 1" and "KeyRelease Control_L". */
export async function openEventLog(computer: Computer) {
  const program = computer.display.startProgram('xev', [
    '-geometry',
    '1600x900+160+90',
    '-event',
    'button',
    '-event',
    'keyboard',
  ]);
  const center = getWindowCenter(await getWindowRect(computer, 'Event Tester'));
  const pattern =
    /((?:Button|Key)(?:Press|Release)) event[^]*?(?:button (\d)|keysym \w+, (\w+))/g;
  const getEvents = (): string[] =>
    [...program.getOutput().matchAll(pattern)].map(
      ([, type, button, key]) => `${type} ${button ?? key}`,
    );
  return { center, getEvents };
}

/** Divides the 1920×1080 screen into two monitors, and returns the second one's rectangle. */
export async function splitDisplay({ display }: Computer): Promise<Rect> {
  // A leading asterisk marks the primary monitor.
  for (const monitor of [
    ['*eDP-1', '1280/340x1080/290+0+0', 'screen'],
    ['HDMI-1', '640/170x640/170+1280+0', 'none'],
  ]) {
    await display.runProgram('xrandr', ['--setmonitor', ...monitor]);
  }
  return { x: 1280, y: 0, width: 640, height: 640 };
}
