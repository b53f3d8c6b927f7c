import type { FilesServices } from '../../../src/services/files';

export function createFilesServices(): FilesServices {
  return {};
}
