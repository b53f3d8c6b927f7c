import Ban from 'lucide-react-native/icons/ban';
import Check from 'lucide-react-native/icons/check';
import ChevronDown from 'lucide-react-native/icons/chevron-down';
import ChevronUp from 'lucide-react-native/icons/chevron-up';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import Wrench from 'lucide-react-native/icons/wrench';
import X from 'lucide-react-native/icons/x';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, Pressable, View } from 'react-native';
import { Card, Divider, Icon, Text } from '../../../components';
import { i18n } from '../../../i18n';
import { formatDuration, formatNumber } from '../../../i18n/format';
import {
  getBodyLines,
  getCallBody,
  getCallPreview,
} from '../../../jobs/call-body';
import { selectJobStatus } from '../../../jobs/job-selectors';
import type { ToolCall } from '../../../jobs/timeline';
import type { AgentJob, AgentStep } from '../../../jobs/types';
import { useAppSelector } from '../../../store/hooks';
import { useColors } from '../../../theme';
import { TOOL_ICONS } from '../components/job-appearance';
import { DiffLines } from './DiffLines';
import { ExactText } from './ExactText';
import { ScreenshotThumbnail } from './ScreenshotThumbnail';

const MIN_SHOWN_DURATION_MS = 100;
const STATUS_ICONS = {
  succeeded: { icon: Check, color: 'success' },
  failed: { icon: X, color: 'danger' },
  denied: { icon: Ban, color: 'warning' },
  stopped: { icon: Ban, color: 'muted' },
  unknown: { icon: CloudOff, color: 'muted' },
} as const;

function getTitle(action: AgentStep | undefined): string {
  if (!action) {
    return i18n.t('jobs.tool.earlier');
  }
  return action.tool && (action.text || action.tool === 'take_screenshot')
    ? i18n.t(`jobs.tool.${action.tool}`, { text: action.text })
    : i18n.t('jobs.tool.invalid');
}

interface CallCardProps {
  call: ToolCall;
  job: AgentJob;
  isExpanded: boolean;
  onToggle: () => void;
}

export function CallCard({
  call,
  job,
  isExpanded,
  onToggle,
}: CallCardProps): ReactElement {
  const { t } = useTranslation();
  const colors = useColors();
  const { action, screenshot, result } = call;
  const title = getTitle(action);
  const isComputerOffline = useAppSelector(
    state => selectJobStatus(state, job) === 'offline',
  );
  const pendingStatus = isComputerOffline ? 'unknown' : 'running';
  const status =
    result?.outcome ?? (job.finishedAt ? 'stopped' : pendingStatus);
  const durationMs = result?.durationMs ?? 0;

  const body = getCallBody(call);
  const preview = getCallPreview(call, body);
  const allLines = getBodyLines(body);
  const previewLines = getBodyLines(preview);
  const hasMore = allLines.some((line, index) => line !== previewLines[index]);
  const { diffLines, outputLines } = isExpanded ? body : preview;
  const shownOutput = outputLines.join('\n');

  return (
    <Card>
      <Pressable
        role="button"
        aria-label={`${title}, ${t(`jobs.call.${status}`)}`}
        aria-expanded={isExpanded}
        onPress={onToggle}
        className="min-h-11 flex-row items-center gap-2.5 px-3.5 py-2.5 active:bg-input/60"
      >
        <Icon
          icon={action?.tool ? TOOL_ICONS[action.tool] : Wrench}
          color="muted"
          size={16}
        />
        <ExactText
          text={title}
          numberOfLines={isExpanded ? undefined : 2}
          className="min-w-0 flex-1"
        />
        {hasMore && previewLines.length === 0 && (
          <Icon
            icon={isExpanded ? ChevronUp : ChevronDown}
            color="muted"
            size={16}
          />
        )}
        {status === 'denied' && (
          <Text variant="detail">{t('jobs.call.denied')}</Text>
        )}
        {durationMs >= MIN_SHOWN_DURATION_MS && (
          <Text variant="detail" className="shrink-0">
            {formatDuration(durationMs)}
          </Text>
        )}
        {status === 'running' ? (
          <ActivityIndicator size="small" color={colors.link} />
        ) : (
          <Icon {...STATUS_ICONS[status]} size={18} />
        )}
      </Pressable>
      {diffLines.length > 0 && (
        <>
          <Divider inset="none" />
          <DiffLines lines={diffLines} />
        </>
      )}
      {shownOutput !== '' &&
        (status === 'denied' ? (
          <Text color="muted" className="px-3.5 pb-3 pt-1">
            {shownOutput}
          </Text>
        ) : (
          <View className="bg-terminal px-3.5 py-2.5">
            <Text variant="code" color="white" selectable>
              {shownOutput}
            </Text>
          </View>
        ))}
      {screenshot && <ScreenshotThumbnail step={screenshot} />}
      {hasMore && previewLines.length > 0 && (
        <Pressable
          role="button"
          aria-expanded={isExpanded}
          onPress={onToggle}
          className="min-h-11 items-center justify-center active:bg-input/60"
        >
          <Text variant="caption" color="link">
            {isExpanded
              ? t('jobs.call.showLess')
              : allLines.length > previewLines.length
                ? t('jobs.call.showAll', {
                    lineCount: formatNumber(allLines.length),
                  })
                : t('jobs.call.showMore')}
          </Text>
        </Pressable>
      )}
    </Card>
  );
}
