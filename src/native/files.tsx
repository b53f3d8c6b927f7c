import { lazy, Suspense } from 'react';
import type { FilesServices } from '../services/files';
import { filePicker } from './file-picker';
import { fileSystem } from './file-system';

// Their libraries load with the first preview, not at start-up.
const PdfView = lazy(async () => ({
  default: (await import('./PdfView')).PdfView,
}));
const VideoPlayer = lazy(async () => ({
  default: (await import('./VideoPlayer')).VideoPlayer,
}));

export function createFilesServices(): FilesServices {
  return {
    fileSystem,
    filePicker,
    PdfView: props => (
      <Suspense>
        <PdfView {...props} />
      </Suspense>
    ),
    VideoPlayer: props => (
      <Suspense>
        <VideoPlayer {...props} />
      </Suspense>
    ),
  };
}
