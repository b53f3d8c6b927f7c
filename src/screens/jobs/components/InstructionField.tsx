import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Text, TextField } from '../../../components';
import { formatNumber } from '../../../i18n/format';
import {
  countCharacters,
  MAX_INSTRUCTION_LENGTH,
} from '../../../jobs/instruction';

interface InstructionCounterProps {
  text: string;
}

export function InstructionCounter({
  text,
}: InstructionCounterProps): ReactElement {
  const { t } = useTranslation();
  const characterCount = countCharacters(text);
  const isTooLong = characterCount > MAX_INSTRUCTION_LENGTH;
  return (
    <Text
      variant="detail"
      color={isTooLong ? 'danger' : 'muted'}
      role={isTooLong ? 'alert' : undefined}
      className="px-1 text-right"
    >
      {t(isTooLong ? 'jobs.form.tooLong' : 'jobs.form.counter', {
        length: formatNumber(characterCount),
        limit: formatNumber(MAX_INSTRUCTION_LENGTH),
      })}
    </Text>
  );
}

interface InstructionFieldProps {
  value: string;
  onChangeText: (text: string) => void;
}

export function InstructionField(props: InstructionFieldProps): ReactElement {
  const { t } = useTranslation();
  return (
    <View className="gap-1.5 pt-1">
      <TextField
        {...props}
        label={t('jobs.form.instruction')}
        placeholder={t('jobs.form.placeholder')}
        showLabel
        multiline
        style={styles.input}
      />
      <InstructionCounter text={props.value} />
    </View>
  );
}

// A longer text scrolls inside the field, which keeps its caret above the keyboard.
const styles = StyleSheet.create({ input: { maxHeight: 200 } });
