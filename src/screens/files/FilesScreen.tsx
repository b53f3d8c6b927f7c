import { useState } from 'react';
import type { ReactElement } from 'react';
import { getDisplayName } from '../../files/file-names';
import { useFileSource } from '../../files/useFileSource';
import { useListing } from '../../files/useListing';
import type { AppParams, ScreenProps } from '../../navigation/types';
import { useAppSelector } from '../../store/hooks';
import { DirectoryView } from './DirectoryView';
import { useDebouncedValue } from './hooks/useDebouncedValue';
import { NO_BREADCRUMBS } from './hooks/useFileNavigation';
import { FilePreview } from './preview/FilePreview';
import { RootsView } from './RootsView';

const SEARCH_DELAY_MS = 200;

type PathViewProps = AppParams['Files'] & { path: string };

/** Only the device knows whether `path` is a directory or a file. */
function PathView({
  deviceId,
  path,
  basePath,
  breadcrumbs: knownBreadcrumbs = NO_BREADCRUMBS,
}: PathViewProps): ReactElement {
  const files = useFileSource(deviceId);
  const preferences = useAppSelector(state => state.filePreferences);
  const [searchText, setSearchText] = useState('');
  const query = useDebouncedValue(searchText.trim(), SEARCH_DELAY_MS);
  const listing = useListing(files, { ...preferences, path, basePath, query });
  const entry = listing.page?.entry;
  const breadcrumbs = listing.page?.breadcrumbs ?? knownBreadcrumbs;
  if (entry && !entry.isDir) {
    return <FilePreview entry={entry} breadcrumbs={breadcrumbs} />;
  }
  return (
    <DirectoryView
      deviceId={deviceId}
      title={getDisplayName(breadcrumbs.at(-1)?.name ?? path)}
      breadcrumbs={breadcrumbs}
      files={files}
      listing={listing}
      searchText={searchText}
      onChangeSearchText={setSearchText}
    />
  );
}

export function FilesScreen({
  route: { params },
}: ScreenProps<'Files'>): ReactElement {
  const { deviceId, path, basePath } = params;
  return path === undefined ? (
    <RootsView key={deviceId} deviceId={deviceId} />
  ) : (
    <PathView key={[deviceId, path, basePath].join()} {...params} path={path} />
  );
}
