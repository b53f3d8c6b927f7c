import type { LucideIcon } from 'lucide-react-native';
import X from 'lucide-react-native/icons/x';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, View } from 'react-native';
import { useColors } from '../theme';
import type { Tone } from '../theme';
import { Icon } from './Icon';
import { IconButton } from './IconButton';
import { Text } from './Text';

interface BannerProps {
  icon: LucideIcon;
  tone?: Tone;
  /** A line above `title`. */
  overline?: string;
  title: string;
  detail?: string;
  onPress?: () => void;
  onDismiss?: () => void;
  /** A control at the end of the banner. */
  action?: ReactNode;
  testID?: string;
}

/** 10%. The tiles' 16% would take the detail text below a contrast of 4.5. */
const TINT_ALPHA_HEX = '1A';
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
  const colors = useColors();
  const content = (
    <>
      <Icon icon={icon} color={tone} />
      <View className="flex-1">
        {overline !== undefined && (
          <Text variant="detail" numberOfLines={1}>
            {overline}
          </Text>
        )}
        <Text
          className="font-semibold"
          numberOfLines={overline === undefined ? 3 : 1}
        >
          {title}
        </Text>
        {detail !== undefined && <Text variant="detail">{detail}</Text>}
      </View>
    </>
  );
  return (
    <View
      role="status"
      testID={testID}
      className="flex-row items-center rounded-card pr-1"
      style={{ backgroundColor: colors[tone] + TINT_ALPHA_HEX }}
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
      {action}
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
