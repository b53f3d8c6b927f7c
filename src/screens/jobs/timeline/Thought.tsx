import Sparkles from 'lucide-react-native/icons/sparkles';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, View } from 'react-native';
import { Icon, Text } from '../../../components';

const COLLAPSED_LENGTH = 240;

interface ThoughtProps {
  text: string;
  isExpanded: boolean;
  onToggle: () => void;
}

export function Thought({
  text,
  isExpanded,
  onToggle,
}: ThoughtProps): ReactElement {
  const { t } = useTranslation();
  return (
    <View className="flex-row gap-2.5">
      <View className="pt-0.5">
        <Icon icon={Sparkles} color="agent" size={18} />
      </View>
      {text.length > COLLAPSED_LENGTH ? (
        <Pressable
          role="button"
          aria-expanded={isExpanded}
          onPress={onToggle}
          className="flex-1 gap-1 active:opacity-60"
        >
          <Text color="muted" numberOfLines={isExpanded ? undefined : 3}>
            {text}
          </Text>
          <Text variant="caption" color="link">
            {t(isExpanded ? 'jobs.call.showLess' : 'jobs.call.showMore')}
          </Text>
        </Pressable>
      ) : (
        <Text color="muted" className="flex-1" selectable>
          {text}
        </Text>
      )}
    </View>
  );
}
