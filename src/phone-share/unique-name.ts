import { getLocalName } from '../files/file-names';

/**
 * Returns `name` as one path component that `isUsed` rejects. Android's document providers allow
 * slashes in a name, and several entries with the same name.
 */
export function getUniqueName(
  name: string,
  isUsed: (candidate: string) => boolean,
): string {
  for (let copyNumber = 1; ; copyNumber++) {
    const candidate = getLocalName(name.normalize('NFC'), copyNumber);
    if (!isUsed(candidate)) {
      return candidate;
    }
  }
}
