import * as fs from '@dr.pogodin/react-native-fs';
import { Platform } from 'react-native';
import BlobUtil from 'react-native-blob-util';
import type {
  FetchBlobResponse,
  StatefulPromise,
} from 'react-native-blob-util';
import uuid from 'react-native-uuid';
import type {
  DownloadOptions,
  FileSystem,
  HttpResponse,
  UploadOptions,
} from '../services/files';

/** iOS shows all of Documents. On Android, libraries keep their own files beside this one. */
const APP_DIRECTORY =
  Platform.OS === 'ios'
    ? fs.DocumentDirectoryPath
    : `${fs.DocumentDirectoryPath}/Reachdeck`;

/** The library's types omit `stateChange`, which reports the response head of every request. */
interface ObservableRequest extends StatefulPromise<FetchBlobResponse> {
  taskId: string;
  stateChange(
    listener: (head: { taskId: string; status: number }) => void,
  ): void;
}

async function awaitRequest<Result>(
  request: StatefulPromise<Result>,
  signal: AbortSignal,
): Promise<Result> {
  const cancel = (): void => void request.cancel();
  signal.addEventListener('abort', cancel);
  if (signal.aborted) {
    cancel();
  }
  try {
    return await request;
  } finally {
    signal.removeEventListener('abort', cancel);
  }
}

async function remove(path: string): Promise<void> {
  if (await fs.exists(path)) {
    await fs.unlink(path);
  }
}

// On iOS, react-native-fs keeps no bytes of a request that was cut, and never settles it.
async function download(options: DownloadOptions): Promise<void> {
  const { url, headers, path, signal, onStatus } = options;
  const request = BlobUtil.config({ path, followRedirect: false }).fetch(
    'GET',
    url,
    headers,
  ) as ObservableRequest;
  request.stateChange(({ taskId, status }) => {
    if (taskId === request.taskId) {
      onStatus(status);
    }
  });
  const response = await awaitRequest(request, signal);
  // The state event may arrive after a small response, and is then dropped.
  onStatus(response.info().status);
}

async function upload(options: UploadOptions): Promise<HttpResponse> {
  const { url, headers, path, start, end, signal, onProgress } = options;
  const slicePath = `${fs.TemporaryDirectoryPath}/${uuid.v4()}.slice`;
  try {
    await BlobUtil.fs.slice(path, slicePath, start, end);
    const request = BlobUtil.config({ followRedirect: false }).fetch(
      'PUT',
      url,
      { ...headers, 'Content-Type': 'application/octet-stream' },
      BlobUtil.wrap(slicePath),
    );
    request.uploadProgress(sentSize => onProgress(sentSize));
    const response = await awaitRequest(request, signal);
    return { status: response.info().status, body: await response.text() };
  } finally {
    await remove(slicePath);
  }
}

export const fileSystem: FileSystem = {
  appDirectory: APP_DIRECTORY,
  cacheDirectory: fs.CachesDirectoryPath,
  getSize: path =>
    fs.stat(path).then(
      status => status.size,
      () => null,
    ),
  getFreeSize: async () => (await fs.getFSInfo()).freeSpace,
  getUri: path => `file://${path.split('/').map(encodeURIComponent).join('/')}`,
  readText: path => fs.readFile(path),
  writeText: (path, text) => fs.writeFile(path, text),
  createDirectory: path => fs.mkdir(path),
  move: (sourcePath, targetPath) => fs.moveFile(sourcePath, targetPath),
  append: async (sourcePath, targetPath) => {
    await BlobUtil.fs.appendFile(targetPath, sourcePath, 'uri');
  },
  remove,
  download,
  upload,
};
