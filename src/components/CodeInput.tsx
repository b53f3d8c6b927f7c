import { clsx } from 'clsx';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { CodeField } from 'react-native-confirmation-code-field';
import { CODE_LENGTH } from '../auth/credentials';
import { ErrorText } from './ErrorText';
import { Text } from './Text';

interface CodeInputProps {
  value: string;
  onChangeText: (code: string) => void;
  error?: string;
}

/** The cells for an emailed code. A pasted code may contain spaces or dashes. */
export function CodeInput({
  value,
  onChangeText,
  error,
}: CodeInputProps): ReactElement {
  const { t } = useTranslation();
  const idleClass = error ? 'border-danger' : 'border-transparent';
  return (
    <View className="gap-2">
      <CodeField
        aria-label={t('auth.code.label')}
        autoFocus
        autoComplete="one-time-code"
        keyboardType="number-pad"
        cellCount={CODE_LENGTH}
        maxLength={undefined}
        value={value}
        onChangeText={text =>
          onChangeText(text.replace(/\D/g, '').slice(0, CODE_LENGTH))
        }
        rootStyle={styles.cells}
        renderCell={({ index, symbol, isFocused }) => (
          <View
            key={index}
            aria-hidden
            className={clsx(
              'min-h-14 flex-1 items-center justify-center rounded-control border bg-card',
              isFocused ? 'border-link' : idleClass,
            )}
          >
            <Text variant="heading">{symbol}</Text>
          </View>
        )}
      />
      <ErrorText message={error} variant="detail" className="px-1" />
    </View>
  );
}

const styles = StyleSheet.create({ cells: { gap: 8 } });
