import type { TextInput } from 'react-native';
import { KeyboardController } from 'react-native-keyboard-controller';

/** Android's back button hides the keyboard and leaves `input` focused, so `focus` does nothing. */
export function showKeyboard(input: TextInput | null): void {
  if (input?.isFocused()) {
    KeyboardController.setFocusTo('current');
  } else {
    input?.focus();
  }
}
