import type { FileEntry } from '../../../files/file-types';
import { useReportHandoff } from '../../../handoff/useReportHandoff';

export function useFileHandoff(entry: FileEntry | null | undefined): void {
  useReportHandoff(
    entry
      ? {
          kind: 'file',
          deviceId: entry.deviceId,
          ref: entry.path,
          title: entry.name,
        }
      : null,
  );
}
