import ChevronRight from 'lucide-react-native/icons/chevron-right';
import CornerDownLeft from 'lucide-react-native/icons/corner-down-left';
import Keyboard from 'lucide-react-native/icons/keyboard';
import KeyboardOff from 'lucide-react-native/icons/keyboard-off';
import Lock from 'lucide-react-native/icons/lock';
import PencilLine from 'lucide-react-native/icons/pencil-line';
import type { ReactElement, RefObject } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, TextInput, View } from 'react-native';
import { useKeyboardState } from 'react-native-keyboard-controller';

import { IconButton, Text } from '../../../components';
import { useAppDispatch } from '../../../store/hooks';
import { setInputMode } from '../../../terminal/terminal-slice';
import { MONOSPACE_FONTS, useColors } from '../../../theme';
import { TERMINAL_COLORS } from '../../../theme/terminal-colors';
import type { InputLine } from '../hooks/useInputLine';
import { showKeyboard } from '../show-keyboard';

interface InputBarProps {
  line: InputLine;
  inputRef: RefObject<TextInput | null>;
  autoFocus: boolean;
  onPaste(text: string): void;
}

export function InputBar({
  line,
  inputRef,
  autoFocus,
  onPaste,
}: InputBarProps): ReactElement {
  const { t } = useTranslation();
  const colors = useColors();
  const dispatch = useAppDispatch();
  const isKeyboardVisible = useKeyboardState(keyboard => keyboard.isVisible);
  const { isLive, isSecret, text } = line;
  const modeIcon = isLive ? ChevronRight : PencilLine;
  const modePlaceholder = t(
    isLive ? 'terminal.input.live' : 'terminal.input.compose',
  );
  const placeholder = isSecret ? t('terminal.input.secret') : modePlaceholder;
  return (
    <View className="flex-row items-center gap-2 px-3 pb-2 pt-1">
      <View className="flex-1 flex-row items-center rounded-full bg-card">
        <IconButton
          icon={isSecret ? Lock : modeIcon}
          label={t(
            isLive ? 'terminal.input.useCompose' : 'terminal.input.useLive',
          )}
          color={isLive ? 'muted' : 'link'}
          size={18}
          onPress={() => dispatch(setInputMode(isLive ? 'compose' : 'live'))}
        />
        <View className="flex-1 justify-center">
          {/* In live mode the field's own text is invisible: only the shell's echo shows it. */}
          {isLive && text !== '' && (
            <Text
              aria-hidden
              color="muted"
              numberOfLines={1}
              maxFontSizeMultiplier={1.4}
              className="absolute text-[16px]"
            >
              {placeholder}
            </Text>
          )}
          <TextInput
            ref={inputRef}
            autoFocus={autoFocus}
            aria-label={t('terminal.input.label')}
            placeholder={placeholder}
            placeholderTextColor={colors.muted}
            value={text}
            secureTextEntry={isSecret}
            autoCapitalize="none"
            autoComplete="off"
            autoCorrect={false}
            spellCheck={false}
            smartInsertDelete={false}
            importantForAutofill="no"
            disableFullscreenUI
            keyboardAppearance="dark"
            caretHidden={isLive}
            contextMenuHidden={isLive}
            selection={
              isLive ? { start: text.length, end: text.length } : undefined
            }
            maxFontSizeMultiplier={1.4}
            submitBehavior="submit"
            blurOnSubmit={false}
            onChangeText={value => line.handleChangeText(value, onPaste)}
            onKeyPress={({ nativeEvent }) =>
              nativeEvent.key === 'Backspace' && line.handleBackspace()
            }
            onSubmitEditing={line.submit}
            className="min-h-11 p-0 text-[16px]"
            style={[
              { color: colors.foreground },
              isLive && styles.invisible,
              !isLive && text !== '' && styles.draft,
            ]}
          />
        </View>
        <IconButton
          icon={isKeyboardVisible ? KeyboardOff : Keyboard}
          label={t(
            isKeyboardVisible
              ? 'terminal.input.hideKeyboard'
              : 'terminal.input.showKeyboard',
          )}
          size={20}
          onPress={() =>
            isKeyboardVisible
              ? inputRef.current?.blur()
              : showKeyboard(inputRef.current)
          }
        />
      </View>
      <IconButton
        icon={CornerDownLeft}
        label={t('terminal.key.enter')}
        variant="primary"
        size={20}
        onPress={line.submit}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  invisible: { color: TERMINAL_COLORS.invisible },
  draft: { fontFamily: MONOSPACE_FONTS.regular, fontSize: 15 },
});
