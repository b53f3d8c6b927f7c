import { randomBytes } from 'node:crypto';
import { createDataUri, decodeUtf8, encodeUtf8, toArrayBuffer } from './bytes';

test('UTF-8 survives a round trip', () => {
  expect(decodeUtf8(encodeUtf8('âê 日本語 🙂'))).toBe('âê 日本語 🙂');
});

test('invalid UTF-8 decodes to the replacement character', () => {
  expect(decodeUtf8(Uint8Array.of(0x61, 0xff))).toBe('a\ufffd');
});

test('a data URI holds every byte of an input longer than one chunk', () => {
  const bytes = randomBytes(200_001);
  expect(createDataUri('image/jpeg', bytes)).toBe(
    `data:image/jpeg;base64,${bytes.toString('base64')}`,
  );
});

test('toArrayBuffer copies only the bytes of the view', () => {
  const view = Uint8Array.of(1, 2, 3, 4).subarray(1, 3);
  expect([...new Uint8Array(toArrayBuffer(view))]).toEqual([2, 3]);
});
