import type { Device } from '../api/types';

/** Between double quotes, these characters are literal in every shell. */
const QUOTABLE_NAME_PATTERN = /^\w[\w '’().-]*$/;

/** Returns the desktop command that watches `device`, by name where that is safe to paste. */
export function getViewCommand({ id, name }: Device): string {
  return `reachdeck view ${QUOTABLE_NAME_PATTERN.test(name) ? `"${name}"` : id}`;
}
