import { useMemo } from 'react';
import { getFileKind } from '../../../files/file-kind';
import type { FileBreadcrumb, FileEntry } from '../../../files/file-types';
import { useAppNavigation } from '../../../navigation/hooks';
import type { AppParams } from '../../../navigation/types';
import { useErrorToast } from './useErrorToast';

const KINDS_WITHOUT_PREVIEW = ['archive', 'document', 'spreadsheet'];

export const NO_BREADCRUMBS: FileBreadcrumb[] = [];

export function getBreadcrumbsTo(
  breadcrumbs: FileBreadcrumb[],
  last?: FileBreadcrumb,
): FileBreadcrumb[] {
  return breadcrumbs.slice(
    0,
    breadcrumbs.findIndex(({ path }) => path === last?.path) + 1,
  );
}

export interface FileNavigation {
  openEntry: (entry: FileEntry) => void;
  /** Goes back to a directory that is in the stack, and forward to any other. */
  openBreadcrumb: (breadcrumb?: FileBreadcrumb) => void;
}

/** Each directory is its own screen, so going back finds it as it was left. */
export function useFileNavigation(
  deviceId: string,
  breadcrumbs: FileBreadcrumb[],
  onShowOptions?: (entry: FileEntry) => void,
): FileNavigation {
  const navigation = useAppNavigation();
  const showError = useErrorToast();
  return useMemo(
    () => ({
      openEntry(entry) {
        if (entry.isBroken) {
          showError({
            code: entry.rootKind ? 'permission_lost' : 'broken_link',
          });
        } else if (entry.isSpecial) {
          showError({ code: 'not_regular_file' });
        } else if (entry.isDir) {
          const { name, path } = entry;
          navigation.push('Files', {
            deviceId,
            path,
            breadcrumbs: [...breadcrumbs, { name, path }],
          });
        } else if (
          onShowOptions &&
          KINDS_WITHOUT_PREVIEW.includes(getFileKind(entry.name))
        ) {
          onShowOptions(entry);
        } else {
          navigation.navigate('FilePreview', { entry });
        }
      },
      openBreadcrumb(breadcrumb) {
        const earlierRoutes = navigation
          .getState()
          .routes.slice(0, -1)
          .reverse();
        const index = earlierRoutes.findIndex(({ name, params }) => {
          const target = params as AppParams['Files'];
          return (
            name === 'Files' &&
            target.deviceId === deviceId &&
            target.path === breadcrumb?.path
          );
        });
        const isDirectlyBelow =
          index >= 0 &&
          earlierRoutes.slice(0, index).every(({ name }) => name === 'Files');
        if (isDirectlyBelow) {
          navigation.pop(index + 1);
        } else {
          navigation.push('Files', {
            deviceId,
            path: breadcrumb?.path,
            breadcrumbs: getBreadcrumbsTo(breadcrumbs, breadcrumb),
          });
        }
      },
    }),
    [navigation, deviceId, breadcrumbs, onShowOptions, showError],
  );
}
