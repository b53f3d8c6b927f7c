import { encodeUtf8 } from '../utils/bytes';

/** Control characters, and the controls that reverse how an extension is displayed. */
const CONTROL_PATTERN =
  // eslint-disable-next-line no-control-regex
  /[\x00-\x1f\x7f-\x9f\u202a-\u202e\u2066-\u2069]/g;
const EXTENSION_PATTERN = /(\.tar)?\.[a-z0-9]{1,16}$/i;
const MAX_NAME_SIZE = 255;

export function getDisplayName(name: string): string {
  return name.replace(CONTROL_PATTERN, '\ufffd');
}

/** Returns the extension with its dot, or an empty string. A leading dot starts none. */
export function getExtension(name: string): string {
  return EXTENSION_PATTERN.exec(name.slice(1))?.[0] ?? '';
}

/**
 * Returns a single path component for a `name` that another device chose. A `copyNumber` above 1
 * gives `report (2).pdf`.
 */
export function getLocalName(name: string, copyNumber = 1): string {
  const cleanedName = name.replace(CONTROL_PATTERN, '_').replace(/[/\\]/g, '_');
  const safeName = /^[. ]*$/.test(cleanedName) ? '_' : cleanedName;
  const extension = getExtension(safeName);
  const suffix = copyNumber > 1 ? ` (${copyNumber})${extension}` : extension;
  const stem = Array.from(
    safeName.slice(0, safeName.length - extension.length),
  );
  while (encodeUtf8(stem.join('') + suffix).length > MAX_NAME_SIZE) {
    stem.pop();
  }
  return stem.join('') + suffix;
}
