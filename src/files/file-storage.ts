import type { FileSystem } from '../services/files';
import { getLocalName } from './file-names';

/** Holds every partial file and preview, and is removed on sign-out. */
export function getWorkingDirectory(fileSystem: FileSystem): string {
  return `${fileSystem.cacheDirectory}/files`;
}

export function getPreviewsDirectory(fileSystem: FileSystem): string {
  return `${getWorkingDirectory(fileSystem)}/previews`;
}

export function getTransferDirectory(
  fileSystem: FileSystem,
  transferId: string,
): string {
  return `${getWorkingDirectory(fileSystem)}/transfers/${transferId}`;
}

/** The paths that are being moved to, so that two transfers can't both find one unused. */
const claimedPaths = new Set<string>();

/** Moves a file into `directory` without replacing anything, and resolves to its name there. */
export async function moveToUnusedName(
  fileSystem: FileSystem,
  sourcePath: string,
  directory: string,
  name: string,
): Promise<string> {
  await fileSystem.createDirectory(directory);
  for (let copyNumber = 1; ; copyNumber++) {
    const localName = getLocalName(name, copyNumber);
    const path = `${directory}/${localName}`;
    if (claimedPaths.has(path)) {
      continue;
    }
    claimedPaths.add(path);
    try {
      if ((await fileSystem.getSize(path)) === null) {
        await fileSystem.move(sourcePath, path);
        return localName;
      }
    } finally {
      claimedPaths.delete(path);
    }
  }
}
