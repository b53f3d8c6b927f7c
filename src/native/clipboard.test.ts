import Clipboard from '@react-native-clipboard/clipboard';
import { Platform } from 'react-native';
import { clipboard } from './clipboard';

jest.mock('@react-native-clipboard/clipboard', () => ({
  getString: jest.fn(),
}));

afterEach(() => jest.restoreAllMocks());

test.each([
  ['android', 'ls', 'ls'],
  ['android', 'null', ''],
  ['ios', 'null', 'null'],
])('on %s, the string %j is read as %j', async (os, nativeText, expected) => {
  jest.replaceProperty(Platform, 'OS', os);
  Clipboard.getString.mockResolvedValue(nativeText);

  expect(await clipboard.getText()).toBe(expected);
});
