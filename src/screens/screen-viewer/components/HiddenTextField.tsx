import { useEffect, useRef, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, StyleSheet, TextInput } from 'react-native';
import type { RemoteInput } from '../../../screen-viewer/remote-input';
import { isPadding } from '../../../screen-viewer/text-field-tracker';
import { useServices } from '../../../services';
import { useObservable } from '../../../store/hooks';

interface HiddenTextFieldProps {
  input: RemoteInput;
  hasAutocorrect: boolean;
  /** Called when the system closes the keyboard. */
  onDismiss: () => void;
}

/** Keeps the phone's keyboard open while it is mounted, and sends what is typed to the computer. */
export function HiddenTextField({
  input,
  hasAutocorrect,
  onDismiss,
}: HiddenTextFieldProps): ReactElement {
  const { t } = useTranslation();
  const text = useObservable(input.fieldText);
  // iOS substitutes curly quotes and long dashes even while autocorrect is off.
  const isVerbatim =
    useServices().deviceInfo.platform === 'ios' && !hasAutocorrect;
  const field = useRef<TextInput>(null);
  // A pointing device or a screen reader can move the focus to the control that it pressed.
  useEffect(
    () => input.fieldResets.subscribe(() => field.current?.focus()),
    [input],
  );
  useEffect(() => {
    // Android's back button closes the keyboard without blurring the field.
    const subscription = Keyboard.addListener('keyboardDidHide', onDismiss);
    return () => subscription.remove();
  }, [onDismiss]);
  return (
    <TextInput
      aria-label={t('screen.textField')}
      ref={field}
      autoFocus
      value={text}
      // Once there is typed text the selection belongs to the IME.
      selection={
        isPadding(text) ? { start: text.length, end: text.length } : undefined
      }
      autoCapitalize="none"
      autoComplete="off"
      autoCorrect={hasAutocorrect}
      spellCheck={hasAutocorrect}
      smartInsertDelete={false}
      importantForAutofill="no"
      disableFullscreenUI
      keyboardAppearance="dark"
      caretHidden
      contextMenuHidden
      returnKeyType="default"
      submitBehavior="submit"
      blurOnSubmit={false}
      onChangeText={value => input.changeFieldText(value, isVerbatim)}
      onSubmitEditing={() => input.pressKey('Enter')}
      style={styles.field}
    />
  );
}

const styles = StyleSheet.create({
  field: {
    position: 'absolute',
    left: 0,
    top: 0,
    width: 1,
    height: 1,
    opacity: 0,
  },
});
