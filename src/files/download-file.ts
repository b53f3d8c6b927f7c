import { HubError } from '../api/hub-error';
import type { Schemas } from '../api/types';
import { PartialDownload } from './partial-download';
import { createInterruptedError, isLinkShared } from './transfer-context';
import type { TransferContext, TransferControls } from './transfer-context';

/** A resumed range is stored twice until it has been appended, so its size is bounded. */
export const MAX_SEGMENT_SIZE = 64 * 1024 * 1024;
/** Android's downloader has no read timeout. */
export const STALL_TIMEOUT_MS = 20_000;
/** The hub's window must span this interval, so it adds to a keystroke's delay. */
const PACED_POLL_INTERVAL_MS = 10;
const POLL_INTERVAL_MS = 200;
/** The hub stops pacing a download whose reports stop. */
const MAX_REPORT_INTERVAL_MS = 500;
/** How often a download starts over because its source changed. */
const MAX_RESTART_COUNT = 3;
/** Left free for the system, which fails in many ways on a full disk. */
const RESERVED_SIZE = 20_000_000;

export interface DownloadRequest {
  deviceId: string;
  path: string;
  /** Holds the partial file. The same directory resumes the download. */
  directory: string;
}

export async function requireFreeSpace(
  { fileSystem }: Pick<TransferContext, 'fileSystem'>,
  size: number,
): Promise<void> {
  const freeSize = await fileSystem.getFreeSize();
  if (size + RESERVED_SIZE > freeSize) {
    throw new HubError('phone_full', `${size} bytes needed, ${freeSize} free`);
  }
}

/**
 * Fetches the range from `offset` into the segment file, and resolves when the request has ended
 * for any reason. Progress is the file's size: the libraries drop their last progress event
 * before a pause, and a paced download would wait for it forever.
 */
async function fetchSegment(
  context: TransferContext,
  { signal, onProgress }: TransferControls,
  { url, downloadId, entry }: Schemas['FileDownload'],
  partial: PartialDownload,
  offset: number,
): Promise<void> {
  const request = new AbortController();
  const end = offset === 0 ? entry.size : offset + MAX_SEGMENT_SIZE;
  let marking: Promise<void> | undefined;
  let isFinished = false;
  let endPause = (): void => {};

  const response = context.fileSystem
    .download({
      url: `${context.hubUrl}${url}&paced=${isLinkShared(context)}`,
      headers: { Range: `bytes=${offset}-${end - 1}` },
      path: partial.segmentPath,
      signal: request.signal,
      onStatus: status => {
        if (status === 206 && !isFinished) {
          marking ??= partial.markSegment(offset);
        }
      },
    })
    .catch(() => {}) // The caller judges the request by the bytes that it added.
    .finally(() => {
      isFinished = true;
      endPause();
    });

  let receivedSize = 0;
  let receivedAt = Date.now();
  let reportedAt = 0;
  while (!isFinished && !signal.aborted) {
    const size = marking ? await partial.getSegmentSize() : 0;
    const now = Date.now();
    const hasGrown = size > receivedSize;
    if (hasGrown) {
      receivedSize = size;
      receivedAt = now;
    } else if (now - receivedAt > STALL_TIMEOUT_MS) {
      break;
    }
    onProgress(offset + receivedSize, entry.size);
    const isPaced = isLinkShared(context);
    if (isPaced && (hasGrown || now - reportedAt > MAX_REPORT_INTERVAL_MS)) {
      reportedAt = now;
      context.socket.emit('files:progress', {
        downloadId,
        offset: offset + receivedSize,
      });
    }
    await new Promise<void>(resolve => {
      endPause = resolve;
      setTimeout(resolve, isPaced ? PACED_POLL_INTERVAL_MS : POLL_INTERVAL_MS);
    });
  }
  request.abort();
  await response;
  await marking;
}

/**
 * Downloads natively into `directory`, from where an earlier call stopped, and resolves to the
 * path of the complete content. It starts over if the source has changed.
 */
export async function downloadFile(
  context: TransferContext,
  { deviceId, path, directory }: DownloadRequest,
  controls: TransferControls,
): Promise<string> {
  const partial = new PartialDownload(context.fileSystem, directory);
  const versions = new Set<string>();
  let previousPosition = '';

  // Each request gets a new URL, whose refusal explains what an HTTP failure can't.
  while (!controls.signal.aborted) {
    const download = await context.socket.request('files:get', {
      deviceId,
      path,
    });
    const { version, entry } = download;
    if (versions.add(version).size > MAX_RESTART_COUNT + 1) {
      throw new HubError('file_changed', `${path} keeps changing`);
    }

    let offset = await partial.open(version, entry.size);
    const remainingSize = entry.size - offset;
    if (remainingSize > 0) {
      const segmentSize = Math.min(remainingSize, MAX_SEGMENT_SIZE);
      await requireFreeSpace(
        context,
        remainingSize + (offset > 0 ? segmentSize : 0),
      );
      const position = `${version}:${offset}`;
      if (position === previousPosition) {
        throw createInterruptedError(`No bytes arrived after offset ${offset}`);
      }
      previousPosition = position;
      controls.onProgress(offset, entry.size);
      await fetchSegment(context, controls, download, partial, offset);
      offset = await partial.commitSegment();
    }
    if (offset === entry.size) {
      controls.onProgress(offset, entry.size);
      return partial.contentPath;
    }
  }
  throw createInterruptedError('The download was aborted');
}
