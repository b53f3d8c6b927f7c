import type { LucideIcon } from 'lucide-react-native';
import X from 'lucide-react-native/icons/x';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, View } from 'react-native';
import { getBannerColor } from '../theme';
import type { Tone } from '../theme';
import { Icon } from './Icon';
import { IconButton } from './IconButton';
import { Text } from './Text';
import { useIsLargeText } from './useIsLargeText';

interface BannerProps {
  icon: LucideIcon;
  tone?: Tone;
  /** A line above `title`. */
  overline?: string;
  title: string;
  detail?: string;
  onPress?: () => void;
  onDismiss?: () => void;
  /** A control at the end of the banner, or below large text. */
  action?: ReactNode;
  testID?: string;
}

const CONTENT_CLASS =
  'min-h-[52px] flex-1 flex-row items-center gap-3 px-3.5 py-2.5';

export function Banner({
  icon,
  tone = 'link',
  overline,
  title,
  detail,
  onPress,
  onDismiss,
  action,
  testID,
}: BannerProps): ReactElement {
  const { t } = useTranslation();
  const isLargeText = useIsLargeText();
  const maxLineCount = isLargeText ? 2 : 1;
  const content = (
    <>
      <Icon icon={icon} color={tone} />
      <View className="flex-1">
        {overline !== undefined && (
          <Text variant="detail" numberOfLines={maxLineCount}>
            {overline}
          </Text>
        )}
        <Text
          className="font-semibold"
          numberOfLines={
            overline === undefined ? 3 * maxLineCount : maxLineCount
          }
        >
          {title}
        </Text>
        {detail !== undefined && <Text variant="detail">{detail}</Text>}
        {isLargeText && action && (
          <View className="-ml-2 self-start">{action}</View>
        )}
      </View>
    </>
  );
  return (
    <View
      role="status"
      testID={testID}
      className="flex-row items-center rounded-card pr-1"
      style={{ backgroundColor: getBannerColor(tone) }}
    >
      {onPress ? (
        <Pressable
          role="button"
          aria-label={[overline, title, detail].filter(Boolean).join(' ')}
          onPress={onPress}
          className={`${CONTENT_CLASS} active:opacity-60`}
        >
          {content}
        </Pressable>
      ) : (
        <View className={CONTENT_CLASS}>{content}</View>
      )}
      {!isLargeText && action}
      {onDismiss && (
        <IconButton
          icon={X}
          label={t('common.dismiss')}
          color="muted"
          size={18}
          onPress={onDismiss}
        />
      )}
    </View>
  );
}
