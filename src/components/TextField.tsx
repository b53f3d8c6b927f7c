import { clsx } from 'clsx';
import type { LucideIcon } from 'lucide-react-native';
import Eye from 'lucide-react-native/icons/eye';
import EyeOff from 'lucide-react-native/icons/eye-off';
import { useState } from 'react';
import type { ReactElement, ReactNode, Ref } from 'react';
import { useTranslation } from 'react-i18next';
import { TextInput, View } from 'react-native';
import type { TextInputProps } from 'react-native';
import { useColors, useScheme } from '../theme';
import { ErrorText } from './ErrorText';
import { Icon } from './Icon';
import { IconButton } from './IconButton';
import { Text } from './Text';

export interface TextFieldProps extends TextInputProps {
  /** The accessibility label, and the default placeholder. */
  label: string;
  value: string;
  onChangeText: (text: string) => void;
  /** Also shows `label` above the field. */
  showLabel?: boolean;
  icon?: LucideIcon;
  error?: string;
  hint?: string;
  /** A control at the end of the field. */
  action?: ReactNode;
  ref?: Ref<TextInput>;
}

/**
 * Returns `value`, updated in the same render as the keystroke. Props reach a
 * sheet's content one render later, which would reset the caret and the IME.
 */
function useImmediateText(value: string): [string, (text: string) => void] {
  const [state, setState] = useState({ value, text: value });
  if (state.value !== value) {
    setState({ value, text: value });
  }
  return [state.text, text => setState({ value, text })];
}

export function TextField({
  label,
  value,
  onChangeText,
  showLabel = false,
  icon,
  error,
  hint,
  action,
  secureTextEntry,
  className,
  onFocus,
  onBlur,
  ...inputProps
}: TextFieldProps): ReactElement {
  const { t } = useTranslation();
  const colors = useColors();
  const scheme = useScheme();
  const [text, setText] = useImmediateText(value);
  const [isRevealed, setIsRevealed] = useState(false);
  const [isFocused, setIsFocused] = useState(false);
  const focusClass = isFocused ? 'border-link' : 'border-transparent';
  return (
    <View className={clsx('gap-1.5', className)}>
      {showLabel && (
        <Text variant="label" className="px-1">
          {label}
        </Text>
      )}
      <View
        className={clsx(
          'flex-row items-center rounded-control border bg-card pl-3.5',
          error ? 'border-danger' : focusClass,
        )}
      >
        {icon && (
          <View className="pr-2.5">
            <Icon icon={icon} color="muted" />
          </View>
        )}
        <TextInput
          aria-label={label}
          placeholder={showLabel ? undefined : label}
          placeholderTextColor={colors.muted}
          keyboardAppearance={scheme}
          textAlignVertical={inputProps.multiline ? 'top' : 'center'}
          secureTextEntry={secureTextEntry && !isRevealed}
          value={text}
          onChangeText={newText => {
            setText(newText);
            onChangeText(newText);
          }}
          onFocus={event => {
            setIsFocused(true);
            onFocus?.(event);
          }}
          onBlur={event => {
            setIsFocused(false);
            onBlur?.(event);
          }}
          className={clsx(
            'min-w-0 flex-1 py-3 pl-0 pr-3.5 text-[16px] text-foreground',
            inputProps.multiline ? 'min-h-32' : 'min-h-[46px]',
          )}
          {...inputProps}
        />
        {secureTextEntry && (
          <IconButton
            icon={isRevealed ? EyeOff : Eye}
            label={t(
              isRevealed ? 'common.hidePassword' : 'common.showPassword',
            )}
            color="muted"
            size={20}
            onPress={() => setIsRevealed(!isRevealed)}
          />
        )}
        {action}
      </View>
      {error ? (
        <ErrorText message={error} variant="detail" className="px-1" />
      ) : (
        hint !== undefined && (
          <Text variant="detail" className="px-1">
            {hint}
          </Text>
        )
      )}
    </View>
  );
}
