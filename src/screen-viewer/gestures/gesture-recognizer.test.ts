import { IDLE_GESTURE, recognizeGesture } from './gesture-recognizer';
import {
  DOUBLE_TAP_TIMEOUT_MS,
  FLING_TIMEOUT_MS,
  LONG_PRESS_MS,
  TAP_DRAG_TIMEOUT_MS,
  TAP_TIMEOUT_MS,
  TOUCH_SLOP,
} from './gesture-thresholds';
import type { GestureAction, GestureMode, TouchInput } from './gesture-types';

/** Drives the recognizer with a clock that fires its deadlines. */
function createFingers(mode: GestureMode) {
  let state = IDLE_GESTURE;
  let time = 0;
  const actions: GestureAction[] = [];
  const send = (input: TouchInput) => {
    const step = recognizeGesture(state, input, mode);
    state = step.state;
    actions.push(...step.actions);
  };
  const fingers = {
    actions,
    wait(duration: number) {
      time += duration;
      if (state.deadline !== null && state.deadline <= time) {
        send({ type: 'timeout', time });
      }
      return fingers;
    },
    touch(...points: [number, number][]) {
      fingers.wait(16);
      send({
        type: 'touches',
        points: points.map(([x, y]) => ({ x, y })),
        time,
      });
      return fingers;
    },
    lift: () => fingers.touch(),
    cancel() {
      send({ type: 'cancel', time });
      return fingers;
    },
    getNames: () =>
      actions.map(action =>
        action.type === 'button'
          ? `${action.button} ${action.state}`
          : action.type,
      ),
    getButtons: () =>
      fingers.getNames().filter(name => / (press|down|up)$/.test(name)),
  };
  return fingers;
}

describe('touch mode', () => {
  test('a tap clicks where the finger landed, despite drift', () => {
    const fingers = createFingers('touch')
      .touch([50, 60])
      .touch([50 + TOUCH_SLOP, 60])
      .lift();
    expect(fingers.actions[0]).toEqual({
      type: 'movePointerTo',
      point: { x: 50, y: 60 },
    });
    expect(fingers.getButtons()).toEqual(['left press']);
  });

  test('a double tap clicks twice on the same point', () => {
    const fingers = createFingers('touch')
      .touch([50, 60])
      .lift()
      .touch([62, 66])
      .lift();
    expect(fingers.actions.slice(2)).toEqual(fingers.actions.slice(0, 2));
  });

  test.each([
    ['late', DOUBLE_TAP_TIMEOUT_MS, 62],
    ['distant', 0, 150],
  ])('a %s second tap clicks on its own point', (_name, delay, x) => {
    const fingers = createFingers('touch')
      .touch([50, 60])
      .lift()
      .wait(delay)
      .touch([x, 60])
      .lift();
    expect(fingers.actions[2]).toEqual({
      type: 'movePointerTo',
      point: { x, y: 60 },
    });
  });

  test('one finger scrolls what is under it', () => {
    const fingers = createFingers('touch')
      .touch([50, 200])
      .touch([50, 170])
      .wait(LONG_PRESS_MS)
      .lift();
    expect(fingers.actions).toEqual([
      { type: 'movePointerTo', point: { x: 50, y: 200 } },
      { type: 'scroll', delta: { x: 0, y: -30 } },
    ]);
  });

  test('a scroll released at speed flings', () => {
    const fingers = createFingers('touch')
      .touch([50, 200])
      .touch([50, 160])
      .touch([50, 120])
      .lift();
    expect(fingers.getNames().pop()).toBe('fling');
  });

  test('a scroll that rests before the release does not fling', () => {
    const fingers = createFingers('touch')
      .touch([50, 200])
      .touch([50, 120])
      .wait(FLING_TIMEOUT_MS)
      .lift();
    expect(fingers.getNames()).not.toContain('fling');
  });

  test('a long press shows the magnifier, and releasing right-clicks', () => {
    const fingers = createFingers('touch').touch([50, 60]).wait(LONG_PRESS_MS);
    expect(fingers.actions[1]).toEqual({ type: 'magnifier', isVisible: true });
    expect(fingers.lift().getNames().slice(2)).toEqual([
      'magnifier',
      'right press',
    ]);
  });

  test('moving after a long press drags from the pressed point', () => {
    const fingers = createFingers('touch')
      .touch([50, 60])
      .wait(LONG_PRESS_MS)
      .touch([90, 60])
      .lift();
    expect(fingers.getNames()).toEqual([
      'movePointerTo',
      'magnifier',
      'left down',
      'movePointerTo',
      'left up',
      'magnifier',
    ]);
  });

  test('two fingers pinch and pan together', () => {
    const fingers = createFingers('touch')
      .touch([100, 100])
      .touch([100, 100], [200, 100])
      .touch([60, 100], [260, 100]);
    expect(fingers.actions).toEqual([
      {
        type: 'transform',
        focus: { x: 150, y: 100 },
        delta: { x: 10, y: 0 },
        factor: 2,
      },
    ]);
  });

  test('a second finger dismisses the magnifier without a click', () => {
    const fingers = createFingers('touch')
      .touch([50, 60])
      .wait(LONG_PRESS_MS)
      .touch([50, 60], [150, 60])
      .lift();
    expect(fingers.actions.pop()).toEqual({
      type: 'magnifier',
      isVisible: false,
    });
    expect(fingers.getButtons()).toEqual([]);
  });

  test('a two-finger tap is rejected', () => {
    expect(
      createFingers('touch').touch([50, 60], [150, 60]).lift().actions,
    ).toEqual([]);
  });
});

describe('trackpad mode', () => {
  test('one finger moves the pointer by its travel', () => {
    const fingers = createFingers('trackpad')
      .touch([50, 60])
      .touch([80, 50])
      .lift();
    expect(fingers.actions).toMatchObject([
      { type: 'movePointerBy', delta: { x: 30, y: -10 } },
    ]);
  });

  test('a tap clicks without moving the pointer', () => {
    const fingers = createFingers('trackpad')
      .touch([50, 60])
      .lift()
      .wait(TAP_DRAG_TIMEOUT_MS);
    expect(fingers.getNames()).toEqual(['left down', 'left up']);
  });

  test('a double tap clicks twice', () => {
    const fingers = createFingers('trackpad')
      .touch([50, 60])
      .lift()
      .touch([50, 60])
      .lift();
    expect(fingers.getNames()).toEqual(['left down', 'left up', 'left press']);
  });

  test('tap-then-drag presses the button only once', () => {
    const fingers = createFingers('trackpad')
      .touch([50, 60])
      .lift()
      .touch([50, 60])
      .wait(1000)
      .touch([90, 60])
      .lift();
    expect(fingers.getNames()).toEqual([
      'left down',
      'movePointerBy',
      'left up',
    ]);
  });

  test('a two-finger tap right-clicks once when the fingers lift in turn', () => {
    const fingers = createFingers('trackpad')
      .touch([50, 60])
      .touch([50, 60], [120, 60])
      .touch([120, 60])
      .lift();
    expect(fingers.getNames()).toEqual(['right press']);
  });

  test('two fingers scroll, and never start to zoom', () => {
    const fingers = createFingers('trackpad')
      .touch([50, 200], [120, 200])
      .touch([50, 180], [120, 180])
      .touch([20, 160], [150, 160]);
    expect(fingers.getNames()).toEqual(['scroll', 'scroll']);
  });

  test('a fast scroll in which one finger leads does not zoom', () => {
    const fingers = createFingers('trackpad')
      .touch([50, 200], [140, 200])
      .touch([50, 120], [140, 200]);
    expect(fingers.getNames()).toEqual(['scroll']);
  });

  test('a pinch with one finger at rest zooms', () => {
    const fingers = createFingers('trackpad')
      .touch([50, 200], [120, 200])
      .touch([50, 200], [140, 200])
      .touch([50, 200], [160, 200]);
    expect(fingers.getNames()).toEqual(['transform']);
  });

  test('a resting finger does not click', () => {
    expect(
      createFingers('trackpad').touch([50, 60]).wait(TAP_TIMEOUT_MS).lift()
        .actions,
    ).toEqual([]);
  });

  test('a finger that brushes the view during a movement does not right-click', () => {
    const fingers = createFingers('trackpad')
      .touch([50, 60])
      .touch([90, 60])
      .touch([90, 60], [200, 60])
      .lift();
    expect(fingers.getButtons()).toEqual([]);
  });
});

describe('view mode', () => {
  test('one finger pans', () => {
    const fingers = createFingers('view')
      .touch([50, 60])
      .touch([80, 60])
      .lift();
    expect(fingers.actions).toMatchObject([
      { type: 'transform', delta: { x: 30, y: 0 }, factor: 1 },
    ]);
  });

  test('a double tap toggles the zoom and clicks nothing', () => {
    expect(
      createFingers('view')
        .touch([50, 60])
        .lift()
        .touch([50, 60])
        .lift()
        .getNames(),
    ).toEqual(['toggleZoom']);
  });
});

describe.each(['touch', 'trackpad', 'view'] as const)('%s mode', mode => {
  test('three fingers are rejected until all have lifted', () => {
    const fingers = createFingers(mode)
      .touch([10, 10], [90, 10], [170, 10])
      .touch([10, 10], [90, 10])
      .touch([10, 90], [190, 90])
      .touch([10, 90])
      .lift();
    expect(fingers.actions).toEqual([]);
  });

  test('the finger that stays after a pinch does nothing', () => {
    const fingers = createFingers(mode)
      .touch([100, 100], [200, 100])
      .touch([50, 100], [250, 100])
      .touch([50, 100])
      .touch([50, 200])
      .lift();
    expect(fingers.getNames()).toEqual(['transform']);
  });

  test('a cancelled touch does not click', () => {
    expect(
      createFingers(mode).touch([50, 60]).cancel().wait(1000).actions,
    ).toEqual([]);
  });
});

test('a cancelled drag releases the button', () => {
  const fingers = createFingers('touch')
    .touch([50, 60])
    .wait(LONG_PRESS_MS)
    .touch([90, 60])
    .cancel();
  expect(fingers.getButtons()).toEqual(['left down', 'left up']);
});
