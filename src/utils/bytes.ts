import { Buffer } from 'buffer';

export type Bytes = ArrayBuffer | Uint8Array;

/** Stays below the engines' limit on the argument count of one call. */
const CHUNK_LENGTH = 8192;

/** Returns a view of `bytes` without copying. */
export function toUint8Array(bytes: Bytes): Uint8Array {
  return ArrayBuffer.isView(bytes) ? bytes : new Uint8Array(bytes);
}

/** Returns a copy that holds exactly the bytes of `view`, for a socket payload. */
export function toArrayBuffer(view: Uint8Array): ArrayBuffer {
  return new Uint8Array(view).buffer;
}

export function encodeUtf8(text: string): Uint8Array {
  return Buffer.from(text, 'utf8');
}

/** Invalid and truncated sequences become U+FFFD. */
export function decodeUtf8(bytes: Bytes): string {
  return Buffer.from(toUint8Array(bytes)).toString('utf8');
}

/** Uses the engine's native `btoa`, which is faster on Hermes than `Buffer`. */
export function encodeBase64(bytes: Bytes): string {
  const view = toUint8Array(bytes);
  let binary = '';
  for (let offset = 0; offset < view.length; offset += CHUNK_LENGTH) {
    const chunk = view.subarray(offset, offset + CHUNK_LENGTH);
    binary += String.fromCharCode.apply(null, chunk as unknown as number[]);
  }
  return btoa(binary);
}

export function decodeBase64(text: string): Uint8Array {
  return Buffer.from(text, 'base64');
}

export function createDataUri(mimeType: string, bytes: Bytes): string {
  return `data:${mimeType};base64,${encodeBase64(bytes)}`;
}
