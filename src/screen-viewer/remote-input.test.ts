import type { PointerCommand } from './gestures/canvas-state';
import { RemoteInput } from './remote-input';
import type { ScreenAction } from './screen-types';
import { getShortcuts } from './shortcuts';

const point = { x: 10, y: 20 };
const CLICK: PointerCommand = {
  type: 'button',
  button: 'left',
  state: 'press',
  point,
};

function createInput() {
  const actions: ScreenAction[] = [];
  const input = new RemoteInput(action => actions.push(action));
  return {
    input,
    actions,
    type: (text: string) => input.changeFieldText(input.fieldText.get() + text),
    pressBackspace: () =>
      input.changeFieldText(input.fieldText.get().slice(0, -1)),
    /** Returns what an editor on the computer holds after the text actions. */
    getDocument(initialText = '') {
      const characters = Array.from(initialText);
      for (const action of actions) {
        if (action.type === 'text') {
          characters.length -= action.deleteCount ?? 0;
          characters.push(...action.text);
        }
      }
      return characters.join('');
    },
  };
}

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

describe('typing', () => {
  test.each(['qwe', 'âêË 日本語 🙂'])(
    '%s is sent as text, not as keys',
    text => {
      const { type, getDocument } = createInput();
      Array.from(text).forEach(type);
      expect(getDocument()).toBe(text);
    },
  );

  test.each([
    [['ㅁ', '마', '만'], '만'],
    [['t', 'te', 'teh', 'the'], 'the'],
  ])('the field changing through %j leaves %s once', (versions, expected) => {
    const { input, getDocument } = createInput();
    const padding = input.fieldText.get();
    versions.forEach(version => input.changeFieldText(padding + version));
    expect(getDocument()).toBe(expected);
  });

  test('verbatim typing undoes smart punctuation', () => {
    const { input, getDocument } = createInput();
    const padding = input.fieldText.get();
    ['ls -', 'ls —', 'ls —all ‘a’'].forEach(version =>
      input.changeFieldText(padding + version, true),
    );
    expect(getDocument()).toBe("ls --all 'a'");
  });

  test('Backspace keeps deleting text that the phone never typed', () => {
    const { pressBackspace, getDocument } = createInput();
    Array.from({ length: 499 }).forEach(pressBackspace);
    expect(getDocument('x'.repeat(500))).toBe('x');
  });

  test('clearing the whole field deletes one character', () => {
    const { input, getDocument } = createInput();
    input.changeFieldText('');
    expect(getDocument('abc')).toBe('ab');
  });

  test('a click removes the typed word from the reach of autocorrect', () => {
    const { input, type } = createInput();
    type('teh');
    input.sendPointerCommand(CLICK);
    expect(input.fieldText.get()).not.toContain('teh');
  });

  test('a keystroke that races with the reset of the field is sent once', () => {
    const { input, type, getDocument } = createInput();
    type('ls');
    const nativeText = input.fieldText.get();
    input.pressKey('Enter');
    input.changeFieldText(`${nativeText}p`);
    expect(getDocument()).toBe('lsp');
  });

  test('the same word can be typed again after a reset', () => {
    const { input, type, getDocument } = createInput();
    type('ls');
    input.pressKey('Enter');
    type('ls ');
    expect(getDocument()).toBe('lsls ');
  });

  test('long text is split at the protocol limit, between code points', () => {
    const { type, actions, getDocument } = createInput();
    type('🙂'.repeat(5000));
    expect(actions).toHaveLength(2);
    expect(getDocument()).toBe('🙂'.repeat(5000));
  });
});

describe('modifiers', () => {
  test('typing A and then tapping clicks without Shift', () => {
    const { input, type, actions } = createInput();
    type('A');
    input.sendPointerCommand(CLICK);
    expect(actions[1]).toMatchObject({ type: 'button', modifiers: [] });
  });

  test('a latched modifier applies to one typed key', () => {
    const { input, type, actions } = createInput();
    input.toggleModifier('Control');
    type('C');
    type('d');
    expect(actions).toMatchObject([
      { type: 'key', key: 'c', modifiers: ['Control'] },
      { type: 'text', text: 'd' },
    ]);
  });

  test('a locked modifier applies until it is tapped again', () => {
    const { input, actions } = createInput();
    input.toggleModifier('Shift');
    input.toggleModifier('Shift');
    input.pressKey('ArrowLeft');
    input.sendPointerCommand(CLICK);
    input.toggleModifier('Shift');
    input.pressKey('ArrowLeft');
    expect(actions).toMatchObject([
      { modifiers: ['Shift'] },
      { modifiers: ['Shift'] },
      { modifiers: [] },
    ]);
  });

  test('a modifier applies to Backspace', () => {
    const { input, pressBackspace, actions } = createInput();
    input.toggleModifier('Alt');
    pressBackspace();
    expect(actions).toMatchObject([{ key: 'Backspace', modifiers: ['Alt'] }]);
  });

  test('a reset releases locked modifiers', () => {
    const { input, actions } = createInput();
    input.toggleModifier('Control');
    input.toggleModifier('Control');
    input.reset();
    input.pressKey('Tab');
    expect(actions).toMatchObject([{ modifiers: [] }]);
  });

  test.each([
    ['macos', 'Meta'],
    ['windows', 'Control'],
    ['linux', 'Control'],
  ] as const)('Copy on %s uses %s', (platform, modifier) => {
    expect(getShortcuts(platform)).toContainEqual({
      name: 'copy',
      key: 'c',
      modifiers: [modifier],
    });
  });
});

describe('scrolling', () => {
  test('a finger that moves up and slightly sideways scrolls straight down', () => {
    const { input, actions } = createInput();
    input.sendPointerCommand({
      type: 'scroll',
      point,
      delta: { x: 4, y: -30 },
    });
    expect(actions).toEqual([
      { type: 'scroll', ...point, deltaX: 0, deltaY: 30 },
    ]);
  });

  test('a fling slows down and ends', () => {
    const { input, actions } = createInput();
    input.sendPointerCommand({
      type: 'fling',
      point,
      velocity: { x: 0, y: -2 },
    });
    jest.runAllTimers();
    const deltas = actions.map(action =>
      action.type === 'scroll' ? action.deltaY : 0,
    );
    expect(deltas[0]).toBe(32);
    expect(deltas.pop()).toBeLessThan(2);
  });

  test('the tap that stops a fling does not click', () => {
    const { input, actions } = createInput();
    input.sendPointerCommand({
      type: 'fling',
      point,
      velocity: { x: 0, y: -2 },
    });
    input.beginTouch(true);
    input.sendPointerCommand(CLICK);
    jest.runAllTimers();
    expect(actions).toEqual([]);
  });

  test('the two-finger tap that stops a fling does not right-click', () => {
    const { input, actions } = createInput();
    input.sendPointerCommand({
      type: 'fling',
      point,
      velocity: { x: 0, y: -2 },
    });
    input.beginTouch(true);
    input.beginTouch(false);
    input.sendPointerCommand({ ...CLICK, button: 'right' });
    jest.runAllTimers();
    expect(actions).toEqual([]);
  });
});
