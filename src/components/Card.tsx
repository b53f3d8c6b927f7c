import { clsx } from 'clsx';
import { Children, Fragment, isValidElement } from 'react';
import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import { Text } from './Text';

const INSET_CLASSES = { tile: 'ml-[68px]', text: 'ml-4', none: 'ml-0' };

/** Where a divider starts: after a row's icon tile, at its text, or at the edge. */
type DividerInset = keyof typeof INSET_CLASSES;

interface DividerProps {
  inset?: DividerInset;
}

export function Divider({ inset = 'tile' }: DividerProps): ReactElement {
  return <View className={clsx('h-px bg-input', INSET_CLASSES[inset])} />;
}

interface CardProps {
  children: ReactNode;
  /** Draws a divider between the direct children. */
  dividers?: DividerInset;
  className?: string;
}

export function Card({
  children,
  dividers,
  className,
}: CardProps): ReactElement {
  return (
    <View className={clsx('overflow-hidden rounded-card bg-card', className)}>
      {dividers === undefined
        ? children
        : Children.toArray(children)
            .filter(isValidElement)
            .map((child, index) => (
              <Fragment key={child.key}>
                {index > 0 && <Divider inset={dividers} />}
                {child}
              </Fragment>
            ))}
    </View>
  );
}

interface SectionLabelProps {
  title: string;
}

export function SectionLabel({ title }: SectionLabelProps): ReactElement {
  return (
    <Text variant="label" role="heading" className="px-1 pb-2 pt-3">
      {title}
    </Text>
  );
}

interface SectionProps {
  title?: string;
  footer?: string;
  dividers?: DividerInset;
  children: ReactNode;
}

/** A labelled card of rows. Its top padding and a screen's gap add up to 24. */
export function Section({
  title,
  footer,
  dividers = 'tile',
  children,
}: SectionProps): ReactElement {
  return (
    <View>
      {title !== undefined && <SectionLabel title={title} />}
      <Card dividers={dividers}>{children}</Card>
      {footer !== undefined && (
        <Text variant="detail" className="px-1 pt-2">
          {footer}
        </Text>
      )}
    </View>
  );
}
