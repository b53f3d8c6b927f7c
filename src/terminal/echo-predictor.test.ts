import { createEmulator } from '../../test/terminal-helpers';
import { EchoPredictor } from './echo-predictor';

const BACKSPACE = '\x7f';
const LEFT = '\x1b[D';

async function createShell(prompt = '$ ') {
  const { emulator, write } = createEmulator({ cols: 20, rows: 5 });
  const predictor = new EchoPredictor(emulator);
  let inputOffset = 0;
  await write(prompt);
  return {
    predictor,
    type: (...keys: string[]) =>
      keys.forEach(key => predictor.handleInput(key, ++inputOffset)),
    /** `unreceivedCount` keys had not reached the host when it wrote `output`. */
    async print(output: string, unreceivedCount = 0) {
      await write(output);
      predictor.handleOutput(inputOffset - unreceivedCount);
    },
    expire: () => predictor.handleEchoTimeout(inputOffset),
    getDrawnText: () =>
      predictor
        .getPrediction()
        ?.cells.map(cell => cell.character)
        .join('') ?? '',
  };
}

async function createEchoingShell(text = 'l') {
  const shell = await createShell();
  shell.type(...text);
  await shell.print(text);
  return shell;
}

test('draws nothing before the first echo', async () => {
  const shell = await createShell();

  shell.type('l', 's');

  expect(shell.predictor.getPrediction()).toBeNull();
});

test('draws the keys in flight once the first is echoed', async () => {
  const shell = await createShell();
  shell.type('g', 'i', 't');

  await shell.print('g', 2);

  expect(shell.getDrawnText()).toBe('it');
});

test('predicts a backspace', async () => {
  const shell = await createEchoingShell('ls');

  shell.type(BACKSPACE);

  expect(shell.predictor.getPrediction()).toEqual({
    cells: [{ line: 0, col: 3, character: ' ' }],
    cursor: { line: 0, col: 3 },
  });
});

test('does not erase the prompt', async () => {
  const shell = await createEchoingShell();

  shell.type(BACKSPACE, BACKSPACE, BACKSPACE);

  expect(shell.predictor.getPrediction()?.cursor.col).toBe(2);
});

test('shifts the rest of the line for an insertion', async () => {
  const shell = await createEchoingShell('ac');

  shell.type(LEFT, 'b');

  expect(shell.getDrawnText()).toBe('bc');
});

test('predicts across the end of a row', async () => {
  const shell = await createEchoingShell('x'.repeat(17));

  shell.type('a', 'b');

  expect(shell.predictor.getPrediction()?.cells).toEqual([
    { line: 0, col: 19, character: 'a' },
    { line: 1, col: 0, character: 'b' },
  ]);
});

test('removes a prediction that the output contradicts', async () => {
  const shell = await createEchoingShell();
  shell.type('a', 'b');

  await shell.print('X', 1);

  expect(shell.predictor.getPrediction()).toBeNull();
});

test('stops predicting when a key has no echo', async () => {
  const shell = await createEchoingShell();
  shell.type('a');

  shell.expire();
  shell.type('b');

  expect(shell.predictor.getPrediction()).toBeNull();
});

test('resumes after an echo that comes late', async () => {
  const shell = await createShell();
  shell.type('l');
  shell.expire();

  await shell.print('l');
  shell.type('s');

  expect(shell.getDrawnText()).toBe('s');
});

test('resumes after a key that is a command, such as i in vim', async () => {
  const shell = await createShell();
  shell.type('i');
  shell.expire();
  shell.type('a', 'b');

  await shell.print('a', 1);

  expect(shell.getDrawnText()).toBe('b');
});

test.each([
  ['no echo', ''],
  ['an asterisk', '*'],
])('never draws a password that has %s', async (_, echo) => {
  const shell = await createEchoingShell('su');
  shell.type('\r');
  await shell.print('\r\nPassword: ');
  let drawnText = '';

  for (const key of '*hunter2') {
    shell.type(key);
    drawnText += shell.getDrawnText();
    await shell.print(echo);
  }

  expect(drawnText).toBe('');
});

test('does not take output that preceded a key for its echo', async () => {
  const shell = await createShell('Password');
  shell.type(':', 'x');

  await shell.print(':', 2);

  expect(shell.predictor.getPrediction()).toBeNull();
});

test('does not take a corrected typo in a password for an echo', async () => {
  const shell = await createShell('Secret: ');
  shell.type('x', BACKSPACE);

  await shell.print('\x07');
  shell.type('h');

  expect(shell.predictor.getPrediction()).toBeNull();
});
