import type { FilesServices } from '../services/files';
import { filePicker } from './file-picker';
import { fileSystem } from './file-system';
import { PdfView } from './PdfView';
import { VideoPlayer } from './VideoPlayer';

export function createFilesServices(): FilesServices {
  return { fileSystem, filePicker, PdfView, VideoPlayer };
}
