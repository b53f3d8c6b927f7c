import { render, waitFor } from '@testing-library/react-native';
import { Platform } from 'react-native';
import { PdfView } from './PdfView';

const mockNativeView = jest.fn(() => null);

// The library's JavaScript runs, and its native view is a mock.
jest.mock('react-native-pdf/fabric/RNPDFPdfNativeComponent', () => ({
  __esModule: true,
  default: props => mockNativeView(props),
}));
jest.mock('react-native-blob-util', () => ({
  fs: { dirs: { CacheDir: '/cache' }, unlink: async () => {} },
}));
jest.mock('../theme', () => ({ useColors: () => ({}) }));

const NAME = '50% off, 10:30 #1.pdf';
const URI = `file:///cache/${encodeURIComponent(NAME)}`;

afterEach(() => jest.restoreAllMocks());

async function getNativePath(platform) {
  jest.replaceProperty(Platform, 'OS', platform);
  mockNativeView.mockClear();
  await render(
    <PdfView uri={URI} onPageChange={() => {}} onError={() => {}} />,
  );
  await waitFor(() => expect(mockNativeView).toHaveBeenCalled());
  return mockNativeView.mock.lastCall[0].path;
}

test('iOS gets a path that decodes to the file', async () => {
  expect(decodeURIComponent(await getNativePath('ios'))).toBe(`/cache/${NAME}`);
});

test('Android gets the URI with its scheme', async () => {
  expect(await getNativePath('android')).toBe(URI);
});
