import { HubError } from '../api/hub-error';

/** The first component of every path inside the app's directory. */
export const APP_ROOT_NAME = 'App folder';

/** A backslash, a percent-encoded separator or dot, or NUL. */
const DISGUISED_PATH_PATTERN = /\\|%(25)*(2f|5c|2e|00)|\0/i;

export function createOutsideError(): HubError {
  return new HubError('outside_shared_folders', 'outside shared folders');
}

/**
 * Splits `ROOT NAME/a/b` into its names. Nothing is decoded: each name is later looked up in a
 * listing, so no part of `path` reaches the platform.
 */
export function parseSharedPath(
  path: string,
  basePath?: string | null,
): string[] {
  const fullPath = basePath ? `${basePath}/${path}` : path;
  const names = fullPath.split('/').filter(name => name !== '' && name !== '.');
  if (
    path.startsWith('/') ||
    fullPath.startsWith('/') ||
    names.includes('..')
  ) {
    throw createOutsideError();
  }
  return names.map(name => name.normalize('NFC'));
}

/** Returns the error for `names`, the rest of a path whose first name is not in its directory. */
export function createMissingError(names: string[]): HubError {
  return names.some(name => DISGUISED_PATH_PATTERN.test(name))
    ? createOutsideError()
    : new HubError('file_not_found', 'No such file or folder');
}
