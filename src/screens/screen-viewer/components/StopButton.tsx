import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, View } from 'react-native';
import { Text } from '../../../components';

interface StopButtonProps {
  /** After the session has ended or failed there is nothing to stop, and the button reads Close. */
  isFinished: boolean;
  onPress: () => void;
}

export function StopButton({
  isFinished,
  onPress,
}: StopButtonProps): ReactElement {
  const { t } = useTranslation();
  const label = t(isFinished ? 'common.close' : 'screen.stop');
  return (
    <Pressable
      role="button"
      aria-label={label}
      onPress={onPress}
      className="h-11 justify-center active:opacity-60"
    >
      <View className="h-9 min-w-14 items-center justify-center rounded-full bg-card px-3">
        <Text
          color={isFinished ? 'foreground' : 'danger'}
          maxFontSizeMultiplier={1.4}
          className="font-semibold"
        >
          {label}
        </Text>
      </View>
    </Pressable>
  );
}
