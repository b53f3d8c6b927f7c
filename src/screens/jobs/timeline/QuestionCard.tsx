import { clsx } from 'clsx';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Card, Icon, Text } from '../../../components';
import { TOOL_ICONS } from '../components/job-appearance';
import { MarkdownMessage } from './MarkdownMessage';

interface QuestionCardProps {
  question: string;
  isWaiting: boolean;
}

export function QuestionCard({
  question,
  isWaiting,
}: QuestionCardProps): ReactElement {
  const { t } = useTranslation();
  const color = isWaiting ? 'warning' : 'muted';
  return (
    <Card
      className={clsx(
        'gap-2 border-[1.5px] p-3.5',
        isWaiting ? 'border-warning' : 'border-transparent',
      )}
    >
      <View className="flex-row items-center gap-2">
        <Icon icon={TOOL_ICONS.ask_user} color={color} size={18} />
        <Text color={color} className="flex-1 font-semibold">
          {t('jobs.call.question')}
        </Text>
      </View>
      <MarkdownMessage text={question} />
    </Card>
  );
}
