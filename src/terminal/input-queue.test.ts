import { InputQueue } from './input-queue';

const KIB = 1024;

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

function createPasteQueue(size: number): InputQueue {
  const queue = new InputQueue();
  queue.push(new Uint8Array(size));
  return queue;
}

/** Sends a window, acknowledges it after `delayMs`, and returns its size in KiB. */
function sendWindow(queue: InputQueue, delayMs: number): number {
  const chunks = queue.takeSendable();
  const { offset, data } = chunks[chunks.length - 1];
  jest.advanceTimersByTime(delayMs);
  queue.acknowledge(offset + data.length);
  return (offset + data.length - chunks[0].offset) / KIB;
}

test('doubles the window of a paste up to its limit on a fast link', () => {
  const queue = createPasteQueue(1000 * KIB);

  const sizes = Array.from({ length: 5 }, () => sendWindow(queue, 160));

  expect(sizes).toEqual([32, 64, 128, 256, 256]);
});

test('resets the window after a late acknowledgement', () => {
  const queue = createPasteQueue(1000 * KIB);
  sendWindow(queue, 160);

  sendWindow(queue, 2000);

  expect(sendWindow(queue, 160)).toBe(32);
});

test('starts each paste with the initial window', () => {
  const queue = createPasteQueue(96 * KIB);
  sendWindow(queue, 160);
  sendWindow(queue, 160);

  queue.push(new Uint8Array(96 * KIB));

  expect(sendWindow(queue, 160)).toBe(32);
});
