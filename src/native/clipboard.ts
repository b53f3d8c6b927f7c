import Clipboard from '@react-native-clipboard/clipboard';
import { Platform } from 'react-native';
import type { ClipboardService } from '../services/core';

export const clipboard: ClipboardService = {
  async getText() {
    const text = await Clipboard.getString();
    // On Android, the library returns "null" for an image or a file, just as for that word.
    return Platform.OS === 'android' && text === 'null' ? '' : text;
  },
  setText: text => Clipboard.setString(text),
};
