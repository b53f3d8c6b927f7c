import FolderOpen from 'lucide-react-native/icons/folder-open';
import { useState } from 'react';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, useWindowDimensions, View } from 'react-native';
import { Button, EmptyState, Sheet, SkeletonRows } from '../../components';
import { getDisplayName } from '../../files/file-names';
import type { FileBreadcrumb } from '../../files/file-types';
import { useFileSource } from '../../files/useFileSource';
import { useListing } from '../../files/useListing';
import { useAppSelector } from '../../store/hooks';
import { Breadcrumbs } from './components/Breadcrumbs';
import { EntryList } from './components/EntryList';
import { FileErrorState } from './components/FileError';
import { RootSections } from './components/RootSections';
import { getBreadcrumbsTo } from './hooks/useFileNavigation';

const HEIGHT_FRACTION = 0.7;

interface DirectoryPickerProps {
  visible: boolean;
  deviceId: string;
  initialPath?: string;
  /** `path` is opaque: only that device interprets it. */
  onSelect: (path: string, name: string) => void;
  onClose: () => void;
}

interface PickerLevelProps extends Pick<
  DirectoryPickerProps,
  'deviceId' | 'onSelect'
> {
  path: string | undefined;
  /** Shown until the device has answered, and if it refuses. */
  knownBreadcrumbs: FileBreadcrumb[];
  onOpen: (path: string | undefined, breadcrumbs: FileBreadcrumb[]) => void;
}

function PickerLevel({
  deviceId,
  path,
  knownBreadcrumbs,
  onOpen,
  onSelect,
}: PickerLevelProps): ReactElement {
  const { t } = useTranslation();
  const includeHidden = useAppSelector(
    state => state.filePreferences.includeHidden,
  );
  const listing = useListing(useFileSource(deviceId), {
    path,
    includeHidden,
    directoriesOnly: true,
  });
  const { page, error } = listing;
  const directory = page?.entry?.isDir ? page.entry : undefined;
  const breadcrumbs = page?.breadcrumbs ?? knownBreadcrumbs;

  function handleOpenChild(child: FileBreadcrumb): void {
    onOpen(child.path, [...breadcrumbs, child]);
  }

  function handleOpenBreadcrumb(breadcrumb?: FileBreadcrumb): void {
    onOpen(breadcrumb?.path, getBreadcrumbsTo(breadcrumbs, breadcrumb));
  }

  function renderContent(): ReactElement {
    if (!page) {
      return error ? (
        <FileErrorState error={error} onRetry={listing.retry} />
      ) : (
        <View className="px-4">
          <SkeletonRows rowCount={4} />
        </View>
      );
    }
    return path === undefined ? (
      <ScrollView contentContainerClassName="gap-3 px-4">
        <RootSections roots={page.items} onOpen={handleOpenChild} />
      </ScrollView>
    ) : (
      <EntryList
        listing={listing}
        page={page}
        onOpen={handleOpenChild}
        emptyState={
          <EmptyState icon={FolderOpen} title={t('files.noFolders.title')} />
        }
      />
    );
  }

  return (
    <>
      {path !== undefined && (
        <Breadcrumbs breadcrumbs={breadcrumbs} onOpen={handleOpenBreadcrumb} />
      )}
      <View className="flex-1 overflow-hidden">{renderContent()}</View>
      <Button
        label={
          directory
            ? t('files.picker.choose', { name: getDisplayName(directory.name) })
            : t('files.picker.disabled')
        }
        disabled={!directory}
        className="px-4 pt-3"
        onPress={() => directory && onSelect(directory.path, directory.name)}
      />
    </>
  );
}

function PickerContent({
  deviceId,
  initialPath,
  onSelect,
}: DirectoryPickerProps): ReactElement {
  const { height } = useWindowDimensions();
  const [level, setLevel] = useState({
    path: initialPath || undefined,
    breadcrumbs: [] as FileBreadcrumb[],
  });
  return (
    <View className="-mx-4 shrink" style={{ height: height * HEIGHT_FRACTION }}>
      <PickerLevel
        key={level.path}
        deviceId={deviceId}
        path={level.path}
        knownBreadcrumbs={level.breadcrumbs}
        onOpen={(path, breadcrumbs) => setLevel({ path, breadcrumbs })}
        onSelect={onSelect}
      />
    </View>
  );
}

/** A sheet for choosing one of a device's directories. */
export function DirectoryPicker(props: DirectoryPickerProps): ReactElement {
  const { t } = useTranslation();
  return (
    <Sheet
      visible={props.visible}
      title={t('files.picker.title')}
      scroll={false}
      onClose={props.onClose}
    >
      <PickerContent {...props} />
    </Sheet>
  );
}
