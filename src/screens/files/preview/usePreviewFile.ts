import { useCallback, useEffect, useState } from 'react';
import uuid from 'react-native-uuid';
import { getPreviewsDirectory } from '../../../files/file-storage';
import type { FileEntry } from '../../../files/file-types';
import { useAutomaticRetry } from '../../../files/useAutomaticRetry';
import type { DeviceFiles } from '../../../files/useFileSource';
import { useServices } from '../../../services';

export interface PreviewFile {
  uri?: string;
  error?: unknown;
  /** From 0 to 1. */
  fraction: number;
  retry(): void;
}

/** Fetches a file for as long as it is shown. It resumes when the device is back. */
export function usePreviewFile(
  { source, unavailableReason }: DeviceFiles,
  entry: FileEntry,
): PreviewFile {
  const { fileSystem } = useServices();
  const [directory] = useState(
    () => `${getPreviewsDirectory(fileSystem)}/${uuid.v4()}`,
  );
  const [result, setResult] = useState<{ uri?: string; error?: unknown }>();
  const [percent, setPercent] = useState(0);
  const isPending = result === undefined;
  const retry = useCallback(() => setResult(undefined), []);
  useAutomaticRetry(result?.error, unavailableReason === undefined, retry);

  useEffect(() => {
    if (!isPending) {
      return;
    }
    const controller = new AbortController();
    const { signal } = controller;
    const onProgress = (size: number, totalSize: number): void =>
      setPercent(Math.round((size / Math.max(totalSize, 1)) * 100));
    void source
      .getFileUri(entry, directory, { signal, onProgress })
      .then(
        uri => ({ uri }),
        (error: unknown) => ({ error }),
      )
      .then(async outcome => {
        if (signal.aborted) {
          // The download was still writing when the screen closed.
          await Promise.allSettled([fileSystem.remove(directory)]);
        } else {
          setResult(outcome);
        }
      });
    return () => controller.abort();
  }, [isPending, source, entry, directory, fileSystem]);

  useEffect(
    () => () => void Promise.allSettled([fileSystem.remove(directory)]),
    [fileSystem, directory],
  );

  return {
    ...result,
    fraction: percent / 100,
    retry,
  };
}
