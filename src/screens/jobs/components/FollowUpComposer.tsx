import ArrowUp from 'lucide-react-native/icons/arrow-up';
import type { Dispatch, ReactElement, SetStateAction } from 'react';
import { useTranslation } from 'react-i18next';
import { TextInput, View } from 'react-native';
import { IconButton } from '../../../components';
import { isValidInstruction } from '../../../jobs/instruction';
import type { AgentJob } from '../../../jobs/types';
import { useColors, useScheme } from '../../../theme';
import { useJobControl } from '../hooks/useJobControl';
import { useRetryId } from '../hooks/useRetryId';
import { InstructionCounter } from './InstructionField';

interface FollowUpComposerProps {
  job: AgentJob;
  text: string;
  onChangeText: Dispatch<SetStateAction<string>>;
}

export function FollowUpComposer({
  job,
  text,
  onChangeText,
}: FollowUpComposerProps): ReactElement {
  const { t } = useTranslation();
  const colors = useColors();
  const scheme = useScheme();
  const { sendControl, canControl } = useJobControl(job.id);
  const { getId, resetId } = useRetryId();
  const isValid = isValidInstruction(text);
  const label = t(
    job.prompt?.kind === 'question'
      ? 'jobs.detail.answer'
      : 'jobs.detail.followUp',
  );

  async function handleSend(): Promise<void> {
    const followUp = { id: getId(text), text };
    if (await sendControl({ action: 'followup', followUp })) {
      resetId();
      // Keeps whatever was typed while the hub answered.
      onChangeText(draft =>
        draft.startsWith(text) ? draft.slice(text.length).trimStart() : draft,
      );
    }
  }

  return (
    <View className="gap-1">
      {!isValid && text.trim() !== '' && <InstructionCounter text={text} />}
      <View className="flex-row items-end gap-2">
        <TextInput
          aria-label={label}
          placeholder={label}
          placeholderTextColor={colors.muted}
          keyboardAppearance={scheme}
          multiline
          numberOfLines={text === '' ? 1 : undefined}
          value={text}
          onChangeText={onChangeText}
          className="max-h-32 min-h-11 min-w-0 flex-1 rounded-[22px] bg-card px-4 py-[11px] text-[16px] leading-[22px] text-foreground"
        />
        <IconButton
          icon={ArrowUp}
          label={t('jobs.detail.send')}
          variant={isValid ? 'primary' : 'input'}
          color={isValid ? 'white' : 'foreground'}
          disabled={!isValid || !canControl}
          onPress={handleSend}
        />
      </View>
    </View>
  );
}
