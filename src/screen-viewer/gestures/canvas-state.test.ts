import { containsPoint, getCenter } from '../geometry';
import { createViewport, toViewPoint, transformViewport } from '../viewport';
import {
  applyGestureAction,
  type CanvasState,
  type PointerCommand,
} from './canvas-state';
import type { GestureAction } from './gesture-types';

const VIEW = { width: 384, height: 600 };
const CLICK: GestureAction = { type: 'button', button: 'left', state: 'press' };
// A 1920x1080 display at 2x, drawn at a tenth of its size from y = 192 to y = 408.
const fitted = createViewport(VIEW, { width: 3840, height: 2160 });

function applyActions(actions: GestureAction[], viewport = fitted) {
  let canvas: CanvasState = {
    viewport,
    pointer: { x: 1920, y: 1080 },
    isTouchOutside: false,
    isDragging: false,
    isMagnifying: false,
  };
  const commands: PointerCommand[] = [];
  for (const action of actions) {
    const step = applyGestureAction(canvas, action);
    canvas = step.canvas;
    commands.push(...(step.command ? [step.command] : []));
  }
  return { canvas, commands };
}

test('a tap on the centre of a 2x display clicks its centre pixel', () => {
  const { commands } = applyActions([
    { type: 'movePointerTo', point: getCenter(VIEW) },
    CLICK,
  ]);
  expect(commands[1]).toEqual({ ...CLICK, point: { x: 1920, y: 1080 } });
});

test('a tap beside the picture clicks nothing', () => {
  expect(
    applyActions([{ type: 'movePointerTo', point: { x: 100, y: 20 } }, CLICK])
      .commands,
  ).toEqual([]);
});

test('a tap just past the edge clicks the edge', () => {
  const { commands } = applyActions([
    { type: 'movePointerTo', point: { x: 100, y: 414 } },
    CLICK,
  ]);
  expect(commands[1].point).toEqual({ x: 1000, y: 2159 });
});

test('a drag that leaves the picture ends on its edge', () => {
  const { commands } = applyActions([
    { type: 'button', button: 'left', state: 'down' },
    { type: 'movePointerTo', point: { x: 100, y: 20 } },
    { type: 'button', button: 'left', state: 'up' },
  ]);
  expect(commands[2]).toMatchObject({ state: 'up', point: { x: 1000, y: 0 } });
});

test('a scroll moves the content as far as the finger', () => {
  expect(
    applyActions([{ type: 'scroll', delta: { x: 0, y: -30 } }]).commands,
  ).toMatchObject([{ delta: { x: 0, y: -300 } }]);
});

test('a fast movement takes the pointer further than a slow one', () => {
  const getTravel = (speed: number) =>
    applyActions([{ type: 'movePointerBy', delta: { x: 10, y: 0 }, speed }])
      .canvas.pointer.x - 1920;
  expect(getTravel(2)).toBeGreaterThan(3 * getTravel(0.05));
});

test('the view follows the trackpad pointer', () => {
  const zoomed = transformViewport(fitted, getCenter(VIEW), { x: 0, y: 0 }, 6);
  const { canvas } = applyActions(
    [{ type: 'movePointerBy', delta: { x: 300, y: 0 }, speed: 1 }],
    zoomed,
  );
  expect(canvas.viewport.x).toBeLessThan(zoomed.x);
  expect(
    containsPoint(VIEW, toViewPoint(canvas.viewport, canvas.pointer)),
  ).toBe(true);
});
