import type { ReactElement } from 'react';
import { Text } from './Text';
import type { TextProps } from './Text';
import { useAnnouncement } from './useAnnouncement';

interface ErrorTextProps extends Pick<TextProps, 'variant' | 'className'> {
  message: string | undefined;
}

/** Shows and announces why an input or an action failed. */
export function ErrorText({
  message,
  ...textProps
}: ErrorTextProps): ReactElement | null {
  useAnnouncement(message);
  return message === undefined ? null : (
    <Text color="danger" role="alert" {...textProps}>
      {message}
    </Text>
  );
}
