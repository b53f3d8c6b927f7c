import { useMemo } from 'react';
import type { PropsWithChildren, ReactElement } from 'react';
import uuid from 'react-native-uuid';
import { getPreviewsDirectory } from '../../files/file-storage';
import { LocalFilesContext } from '../../files/useFileSource';
import type { LocalFiles } from '../../files/useFileSource';
import { SharedFiles } from '../../phone-share/shared-files';
import { useRuntime } from '../../store/hooks';
import { SharedDirectories } from './SharedDirectories';

/** Lets the Files screens read this phone's directories without the hub. */
export function LocalFilesProvider({
  children,
}: PropsWithChildren): ReactElement {
  const runtime = useRuntime();
  const localFiles = useMemo((): LocalFiles => {
    const source = new SharedFiles(runtime);
    const directory = getPreviewsDirectory(runtime.services.fileSystem);
    return {
      source,
      getShareUri: entry =>
        source.getFileUri(entry, `${directory}/${uuid.v4()}`),
      Roots: SharedDirectories,
    };
  }, [runtime]);
  return <LocalFilesContext value={localFiles}>{children}</LocalFilesContext>;
}
