import { createEmulator } from '../../test/terminal-helpers';
import { encodeClick, encodeScroll } from './mouse';

async function getModes(sequences: string) {
  const { emulator, write } = createEmulator();
  await write(sequences);
  return emulator.modes;
}

function decodeLatin1(bytes: Uint8Array) {
  return String.fromCharCode(...bytes);
}

test('encodes a click in SGR mode', async () => {
  const click = encodeClick(
    { row: 4, col: 9 },
    await getModes('\x1b[?1000;1006h'),
  );

  expect(decodeLatin1(click)).toBe('\x1b[<0;10;5M\x1b[<0;10;5m');
});

test('encodes a legacy click past column 95 as one byte', async () => {
  const click = encodeClick({ row: 0, col: 99 }, await getModes('\x1b[?1000h'));

  expect(decodeLatin1(click)).toBe('\x1b[M \x84!\x1b[M#\x84!');
});

test.each([
  ['\x1b[?1000;1006h', '\x1b[<64;1;1M'],
  ['\x1b[?1h', '\x1bOA'],
])('scrolls up after %j with %j', async (sequences, step) => {
  const scroll = encodeScroll(
    -2,
    { row: 0, col: 0 },
    await getModes(sequences),
  );

  expect(decodeLatin1(scroll)).toBe(step + step);
});
