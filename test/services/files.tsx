import { View } from 'react-native';
import type {
  FilesServices,
  PdfViewProps,
  PickedFile,
  VideoPlayerProps,
} from '../../src/services/files';
import type { FakeHub } from '../fake-hub';
import { createMemoryNetwork } from '../fake-hub/memory-transport';
import { MemoryFileSystem } from './memory-file-system';

export function createFilesServices(hub: FakeHub) {
  return {
    fileSystem: new MemoryFileSystem(createMemoryNetwork(hub).fetch),
    filePicker: { pickFiles: jest.fn(async (): Promise<PickedFile[]> => []) },
    PdfView: (props: PdfViewProps) => <View testID="pdf-view" {...props} />,
    VideoPlayer: (props: VideoPlayerProps) => (
      <View testID="video-player" {...props} />
    ),
  } satisfies FilesServices;
}
