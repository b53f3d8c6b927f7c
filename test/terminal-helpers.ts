import { TerminalEmulator } from '../src/terminal/emulator';
import type { OutputChunk } from '../src/terminal/emulator';

/** Returns an emulator whose writes can be awaited, and whose side effects are mocks. */
export function createEmulator(size = { cols: 80, rows: 24 }) {
  const effects = {
    onReply: jest.fn(),
    onBell: jest.fn(),
    onClipboardWrite: jest.fn(),
  };
  const emulator = new TerminalEmulator(size, effects);
  const write = (data: OutputChunk['data'], options?: Partial<OutputChunk>) =>
    new Promise<void>(resolve => emulator.write({ data, ...options }, resolve));
  return {
    emulator,
    effects,
    write,
    resize: (cols: number) => write('', { size: { ...size, cols } }),
  };
}

/** Returns every row up to the last one with text. */
export function getRowTexts(emulator: TerminalEmulator): string[] {
  const texts = [];
  for (let line = emulator.firstLine; line <= emulator.lastLine; line += 1) {
    texts.push(emulator.getLine(line)!.translateToString(true));
  }
  return texts.join('\n').replace(/\n+$/, '').split('\n');
}

/** Returns the output of `seq first last`. */
export function createSequence(first: number, last: number): string {
  return Array.from(
    { length: last - first + 1 },
    (_, index) => `${first + index}\r\n`,
  ).join('');
}
