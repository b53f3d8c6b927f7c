import type { ReactElement } from 'react';
import type {
  FilesServices,
  PdfViewProps,
  PickedFile,
  VideoPlayerProps,
} from '../../../src/services/files';
import { MemoryFileSystem } from '../../../test/services/memory-file-system';
import { exposeControls } from './controls';

declare global {
  interface PreviewControls {
    fileSystem: MemoryFileSystem;
  }
}

const FILL_STYLE = { flex: 1, width: '100%', minHeight: 0, border: 0 };

class PreviewFileSystem extends MemoryFileSystem {
  /** The type is never one that the page would execute. */
  override getUri(path: string): string {
    const type = /\.pdf$/i.test(path)
      ? 'application/pdf'
      : 'application/octet-stream';
    return URL.createObjectURL(this.readBlob(path, type));
  }
}

/** The phone's storage, which is lost when the page reloads. */
export const fileSystem = new PreviewFileSystem(request => fetch(request));

async function pickFiles(): Promise<PickedFile[]> {
  const input = Object.assign(document.createElement('input'), {
    type: 'file',
    multiple: true,
  });
  await new Promise(resolve => {
    input.onchange = input.oncancel = resolve;
    input.click();
  });
  return Promise.all(
    Array.from(input.files ?? [], async file => {
      const path = `${fileSystem.cacheDirectory}/${crypto.randomUUID()}`;
      fileSystem.writeBytes(path, new Uint8Array(await file.arrayBuffer()));
      return { name: file.name, path };
    }),
  );
}

function PdfView({ uri }: PdfViewProps): ReactElement {
  return (
    <iframe title="PDF" src={`${uri}#toolbar=0&view=FitH`} style={FILL_STYLE} />
  );
}

/** A `video` element can't send `headers`, so here a URL expires and the app renews it. */
function VideoPlayer({
  uri,
  startSeconds,
  onProgress,
  onError,
}: VideoPlayerProps): ReactElement {
  return (
    <video
      src={`${uri}#t=${startSeconds}`}
      controls
      autoPlay
      onTimeUpdate={event => onProgress(event.currentTarget.currentTime)}
      onError={onError}
      style={FILL_STYLE}
    />
  );
}

export function createFilesServices(): FilesServices {
  exposeControls({ fileSystem });
  return { fileSystem, filePicker: { pickFiles }, PdfView, VideoPlayer };
}
