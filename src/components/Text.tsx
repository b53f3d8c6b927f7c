import { clsx } from 'clsx';
import type { ReactElement } from 'react';
import { Text as NativeText, StyleSheet } from 'react-native';
import type { TextProps as NativeTextProps } from 'react-native';
import { MONOSPACE_FONTS, useColors } from '../theme';
import type { ColorName } from '../theme';

const VARIANT_CLASSES = {
  title: 'text-[30px] leading-[36px] font-bold',
  heading: 'text-[20px] leading-[26px] font-bold',
  rowTitle: 'text-[16px] leading-[21px] font-semibold',
  body: 'text-[15px] leading-[21px]',
  detail: 'text-[13px] leading-[18px]',
  label: 'text-[13px] leading-[18px] font-semibold uppercase',
  caption: 'text-[12px] leading-[16px] font-semibold',
  tab: 'text-[11px] leading-[14px] font-medium',
  code: 'text-[13px] leading-[19px]',
};

export interface TextProps extends NativeTextProps {
  variant?: keyof typeof VARIANT_CLASSES;
  /** Defaults to `muted` for `detail` and `label`, and otherwise `foreground`. */
  color?: ColorName;
  /** Gives all digits one width, so that a changing number does not jitter. */
  tabular?: boolean;
}

export function Text({
  variant = 'body',
  color,
  tabular = false,
  className,
  style,
  ...props
}: TextProps): ReactElement {
  const colors = useColors();
  const defaultColor =
    variant === 'detail' || variant === 'label' ? 'muted' : 'foreground';
  return (
    <NativeText
      className={clsx(VARIANT_CLASSES[variant], className)}
      style={[
        { color: colors[color ?? defaultColor] },
        variant === 'code' && styles.code,
        tabular && styles.tabular,
        style,
      ]}
      {...props}
    />
  );
}

const styles = StyleSheet.create({
  code: { fontFamily: MONOSPACE_FONTS.regular },
  tabular: { fontVariant: ['tabular-nums'] },
});
