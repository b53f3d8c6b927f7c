import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Text } from '../../../components';

interface UserBubbleProps {
  text: string;
  note?: string;
}

export function UserBubble({ text, note }: UserBubbleProps): ReactElement {
  return (
    <View className="items-end gap-1 pl-12">
      <View className="max-w-full rounded-[18px] bg-primary px-3.5 py-2.5">
        <Text color="white" selectable>
          {text}
        </Text>
      </View>
      {note !== undefined && (
        <Text variant="detail" className="px-1 text-right">
          {note}
        </Text>
      )}
    </View>
  );
}
