import ShieldAlert from 'lucide-react-native/icons/shield-alert';
import { useEffect, useState } from 'react';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import {
  Button,
  Card,
  Icon,
  Sheet,
  Text,
  TextField,
  useAnnouncement,
} from '../../../components';
import {
  estimateRowCount,
  splitHiddenCharacters,
  splitLines,
} from '../../../jobs/display-text';
import { MAX_INSTRUCTION_LENGTH } from '../../../jobs/instruction';
import type { AgentStep, JobDecision } from '../../../jobs/types';
import { useJobControl } from '../hooks/useJobControl';
import { DiffLines } from './DiffLines';
import { ExactText } from './ExactText';
import { ScreenshotThumbnail } from './ScreenshotThumbnail';

// The next approval can appear under the second tap of a double tap.
const INPUT_DELAY_MS = 400;
// The timeline shows a card's end, so padding could push a command's start off a small screen.
const MAX_VISIBLE_ROW_COUNT = 10;

interface ApprovalCardProps {
  action: AgentStep;
  /** The picture that the action's `clickTarget` refers to. */
  lastScreenshot?: AgentStep;
}

/** Give it the action's seq as `key`, so that no state carries over to the next approval. */
export function ApprovalCard({
  action,
  lastScreenshot,
}: ApprovalCardProps): ReactElement {
  const { t } = useTranslation();
  const { sendControl, canControl } = useJobControl(action.jobId);
  const [acceptsInput, setAcceptsInput] = useState(false);
  const [isDenying, setIsDenying] = useState(false);
  const [reason, setReason] = useState('');
  useEffect(() => {
    const timer = setTimeout(() => setAcceptsInput(true), INPUT_DELAY_MS);
    return () => clearTimeout(timer);
  }, []);

  const title = t(`jobs.approval.${action.tool ?? 'ask_user'}`);
  useAnnouncement(title);

  const isDisabled = !canControl || !acceptsInput;
  const shownText = action.text + (action.diff ?? '');
  const hasHiddenCharacters = splitHiddenCharacters(shownText).some(
    segment => segment.isCodePoint,
  );

  function sendDecision(decision: JobDecision): Promise<boolean> {
    return sendControl({
      action: 'reply',
      reply: {
        promptSeq: action.seq,
        decision,
        reason: decision === 'deny' ? reason.trim() : '',
      },
    });
  }

  return (
    <Card className="gap-3 border-[1.5px] border-warning px-3.5 pb-1 pt-3.5">
      <View role="alert" className="flex-row items-center gap-2">
        <Icon icon={ShieldAlert} color="warning" size={18} />
        <Text color="warning" className="flex-1 font-semibold">
          {title}
        </Text>
      </View>
      <View className="overflow-hidden rounded-tile border border-input">
        <View className="bg-input px-3 py-2.5">
          <ExactText text={action.text} selectable />
        </View>
        {action.diff ? <DiffLines lines={splitLines(action.diff)} /> : null}
        {action.clickTarget && lastScreenshot && (
          <ScreenshotThumbnail
            step={lastScreenshot}
            marker={action.clickTarget}
          />
        )}
      </View>
      {hasHiddenCharacters && (
        <Text variant="detail" color="danger">
          {t('jobs.approval.hiddenCharacters')}
        </Text>
      )}
      {estimateRowCount(shownText) > MAX_VISIBLE_ROW_COUNT && (
        <Text variant="detail" color="warning">
          {t('jobs.approval.long')}
        </Text>
      )}
      <View className="gap-1">
        <View className="flex-row gap-2">
          <Button
            label={t('jobs.approval.deny')}
            variant="secondary"
            disabled={isDisabled}
            onPress={() => setIsDenying(true)}
            className="flex-1"
          />
          <Button
            label={t('jobs.approval.allow')}
            disabled={isDisabled}
            onPress={() => sendDecision('allow')}
            className="flex-1"
          />
        </View>
        <Button
          label={t('jobs.approval.allowEverything')}
          variant="plain"
          disabled={isDisabled}
          onPress={() => sendDecision('allow_everything')}
        />
      </View>
      <Sheet
        visible={isDenying}
        title={t('jobs.approval.denyTitle')}
        onClose={() => setIsDenying(false)}
        footer={
          <Button
            label={t('jobs.approval.denyTitle')}
            variant="destructive"
            onPress={() => sendDecision('deny')}
          />
        }
      >
        <TextField
          label={t('jobs.approval.reason')}
          showLabel
          placeholder={t('jobs.approval.reasonPlaceholder')}
          maxLength={MAX_INSTRUCTION_LENGTH}
          value={reason}
          onChangeText={setReason}
        />
      </Sheet>
    </Card>
  );
}
