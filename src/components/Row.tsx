import type { LucideIcon } from 'lucide-react-native';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactElement, ReactNode } from 'react';
import { Pressable, View } from 'react-native';
import type { ColorName, Tone } from '../theme';
import { Icon } from './Icon';
import { IconTile } from './IconTile';
import { StatusDot } from './StatusDot';
import { Text } from './Text';
import { useIsLargeText } from './useIsLargeText';

export interface RowProps {
  title: string;
  detail?: string;
  /** Puts a status dot of this tone before `detail`. */
  status?: Tone;
  icon?: LucideIcon;
  tone?: Tone;
  titleColor?: ColorName;
  /** The current value of a setting, shown before the chevron, or below large text. */
  value?: string;
  /** Replaces the chevron inside the pressable area. `null` shows nothing. */
  accessory?: ReactNode;
  /** A separate control at the end of the row, such as an `IconButton`. */
  action?: ReactNode;
  onPress?: () => void;
  onLongPress?: () => void;
  disabled?: boolean;
  /** Disables the row and replaces `detail`. */
  disabledReason?: string;
  /** Makes the row one of a group of radio buttons. */
  checked?: boolean;
  /** Defaults to the title, the detail and the value. */
  accessibilityLabel?: string;
  testID?: string;
}

const CONTENT_CLASS =
  'min-h-[52px] flex-1 flex-row items-center gap-3 px-4 py-2.5';

export function Row({
  title,
  detail,
  status,
  icon,
  tone,
  titleColor,
  value,
  accessory,
  action,
  onPress,
  onLongPress,
  disabled = false,
  disabledReason,
  checked,
  accessibilityLabel,
  testID,
}: RowProps): ReactElement {
  const isLargeText = useIsLargeText();
  const maxLineCount = isLargeText ? 4 : 2;
  const isDisabled = disabled || disabledReason !== undefined;
  const detailText = disabledReason ?? detail;
  const hasChevron =
    accessory === undefined && !action && onPress !== undefined && !isDisabled;
  const content = (
    <>
      {icon && <IconTile icon={icon} tone={isDisabled ? 'muted' : tone} />}
      <View className="flex-1 gap-0.5">
        <Text
          variant="rowTitle"
          color={isDisabled ? 'muted' : titleColor}
          numberOfLines={maxLineCount}
        >
          {title}
        </Text>
        {detailText !== undefined &&
          (status ? (
            <StatusDot
              tone={status}
              label={detailText}
              numberOfLines={maxLineCount}
            />
          ) : (
            <Text
              variant="detail"
              numberOfLines={isDisabled ? undefined : maxLineCount}
            >
              {detailText}
            </Text>
          ))}
        {value !== undefined && isLargeText && (
          <Text color="muted">{value}</Text>
        )}
      </View>
      {value !== undefined && !isLargeText && (
        <Text color="muted" numberOfLines={1} className="max-w-[45%]">
          {value}
        </Text>
      )}
      {hasChevron ? (
        <Icon icon={ChevronRight} color="muted" size={18} />
      ) : (
        accessory
      )}
    </>
  );
  return (
    <View className="flex-row items-center" testID={testID}>
      {onPress ? (
        <Pressable
          role={checked === undefined ? 'button' : 'radio'}
          aria-checked={checked}
          aria-label={
            accessibilityLabel ??
            [title, detailText, value].filter(Boolean).join(', ')
          }
          disabled={isDisabled}
          onPress={onPress}
          onLongPress={onLongPress}
          className={`${CONTENT_CLASS} active:bg-input/60`}
        >
          {content}
        </Pressable>
      ) : (
        <View className={CONTENT_CLASS}>{content}</View>
      )}
      {action && <View className="-ml-3 pr-1">{action}</View>}
    </View>
  );
}
