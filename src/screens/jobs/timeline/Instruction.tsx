import { useState } from 'react';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, View } from 'react-native';
import { Text } from '../../../components';
import { estimateRowCount } from '../../../jobs/display-text';
import { splitQuote } from '../../../jobs/instruction';
import { UserBubble } from './UserBubble';

const COLLAPSED_ROW_COUNT = 4;

interface InstructionProps {
  text: string;
}

/** A job's instruction, below the terminal text or the earlier job that it quotes. */
export function Instruction({ text }: InstructionProps): ReactElement {
  const { t } = useTranslation();
  const [isExpanded, setIsExpanded] = useState(false);
  const { quote, prose } = splitQuote(text);
  const isLong = estimateRowCount(quote) > COLLAPSED_ROW_COUNT;
  return (
    <View className="gap-1.5">
      {quote !== '' && (
        <View className="ml-12 rounded-card bg-card px-3.5 py-2.5">
          <Text
            variant="code"
            color="muted"
            numberOfLines={
              isLong && !isExpanded ? COLLAPSED_ROW_COUNT : undefined
            }
          >
            {quote}
          </Text>
          {isLong && (
            <Pressable
              role="button"
              aria-expanded={isExpanded}
              onPress={() => setIsExpanded(!isExpanded)}
              className="-mb-2.5 min-h-11 justify-center active:opacity-60"
            >
              <Text variant="caption" color="link">
                {t(isExpanded ? 'jobs.call.showLess' : 'jobs.call.showMore')}
              </Text>
            </Pressable>
          )}
        </View>
      )}
      {prose !== '' && <UserBubble text={prose} />}
    </View>
  );
}
