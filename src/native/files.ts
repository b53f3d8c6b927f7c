import type { FilesServices } from '../services/files';

export function createFilesServices(): FilesServices {
  return {};
}
