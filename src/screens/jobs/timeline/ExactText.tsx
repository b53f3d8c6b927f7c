import type { ReactElement } from 'react';
import { Text } from '../../../components';
import type { TextProps } from '../../../components/Text';
import { splitHiddenCharacters } from '../../../jobs/display-text';

interface ExactTextProps extends TextProps {
  text: string;
}

/** Monospace text in which nothing can hide or change the order of other text. */
export function ExactText({ text, ...props }: ExactTextProps): ReactElement {
  return (
    <Text variant="code" {...props}>
      {splitHiddenCharacters(text).map((segment, index) =>
        segment.isCodePoint ? (
          <Text
            key={index}
            variant="code"
            color="white"
            className="bg-destructive"
          >
            {`<${segment.text}>`}
          </Text>
        ) : (
          segment.text
        ),
      )}
    </Text>
  );
}
