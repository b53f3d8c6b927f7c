/** Runs react-native-blob-util's own JavaScript on a stand-in for its native module. */
import { DeviceEventEmitter, NativeModules } from 'react-native';
import { fileSystem } from './file-system';

jest.mock('@dr.pogodin/react-native-fs', () => ({}));
jest.mock('react-native-blob-util', () => {
  require('react-native').NativeModules.ReactNativeBlobUtil = {
    addListener: jest.fn(),
    removeListeners: jest.fn(),
    getConstants: () => ({}),
    fetchBlob: jest.fn(),
    fetchBlobForm: jest.fn(),
    cancelRequest: jest.fn(),
  };
  return jest.requireActual('react-native-blob-util');
});

const { fetchBlob, cancelRequest } = NativeModules.ReactNativeBlobUtil;

function startDownload() {
  const controller = new AbortController();
  const onStatus = jest.fn();
  const promise = fileSystem.download({
    url: 'https://hub.example/file',
    headers: {},
    path: '/cache/segment',
    signal: controller.signal,
    onStatus,
  });
  const [, taskId, , , , , finish] = fetchBlob.mock.lastCall;
  return { promise, controller, onStatus, taskId, finish };
}

function emitStatus({ taskId }, status) {
  DeviceEventEmitter.emit('ReactNativeBlobUtilState', { taskId, status });
}

test('a download reports its status before its body has arrived', () => {
  const download = startDownload();

  emitStatus(download, 206);

  expect(download.onStatus).toHaveBeenCalledWith(206);
});

test('a download ignores the status of a concurrent one', () => {
  const download = startDownload();

  emitStatus(startDownload(), 206);

  expect(download.onStatus).not.toHaveBeenCalled();
});

test('a download that ends before its state event reports its status', async () => {
  const download = startDownload();

  download.finish(null, 'path', '/cache/segment', { status: 206 });
  await download.promise;

  expect(download.onStatus).toHaveBeenCalledWith(206);
});

test('an abort cancels the native request', async () => {
  const download = startDownload();

  download.controller.abort();

  await expect(download.promise).rejects.toThrow('canceled');
  expect(cancelRequest.mock.lastCall[0]).toBe(download.taskId);
});
