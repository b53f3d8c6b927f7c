import X from 'lucide-react-native/icons/x';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { IconButton } from './IconButton';
import { Overlay } from './Overlay';
import { Portal } from './Portal';
import { Text } from './Text';

interface SheetProps {
  visible: boolean;
  title: string;
  onClose: () => void;
  /** Pass false when the content is its own list, and give that list a height. */
  scroll?: boolean;
  /** Stays below the scrolling content. */
  footer?: ReactNode;
  /** Mounted only while `visible`, so its state resets on each opening. */
  children: ReactNode;
}

export function Sheet({
  visible,
  title,
  onClose,
  scroll = true,
  footer,
  children,
}: SheetProps): ReactElement | null {
  const { t } = useTranslation();
  const insets = useSafeAreaInsets();
  if (!visible) {
    return null;
  }
  return (
    <Portal>
      <Overlay placement="bottom" onClose={onClose}>
        <View
          className="shrink rounded-t-[20px] bg-background"
          style={{ paddingBottom: insets.bottom + 16 }}
        >
          <View className="flex-row items-center gap-2 pb-2 pl-5 pr-2 pt-3">
            <Text
              variant="heading"
              role="heading"
              numberOfLines={2}
              maxFontSizeMultiplier={1.6}
              className="flex-1"
            >
              {title}
            </Text>
            <IconButton
              icon={X}
              label={t('common.close')}
              color="muted"
              onPress={onClose}
            />
          </View>
          {scroll ? (
            <ScrollView
              keyboardShouldPersistTaps="handled"
              alwaysBounceVertical={false}
              contentContainerClassName="gap-3 px-4"
            >
              {children}
            </ScrollView>
          ) : (
            <View className="shrink gap-3 px-4">{children}</View>
          )}
          {footer && <View className="gap-2 px-4 pt-3">{footer}</View>}
        </View>
      </Overlay>
    </Portal>
  );
}
