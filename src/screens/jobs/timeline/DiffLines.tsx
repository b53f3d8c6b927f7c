import { clsx } from 'clsx';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { TINT_CLASSES } from '../../../theme';
import type { Tone } from '../../../theme';
import { ExactText } from './ExactText';

const LINE_TONES: Record<string, Tone | undefined> = {
  '+': 'success',
  '-': 'danger',
};

interface DiffLinesProps {
  lines: string[];
}

/** Joins neighbouring lines of one kind, so that a long diff needs few views. */
function groupLines(lines: string[]): string[][] {
  const groups: string[][] = [];
  for (const line of lines) {
    const group = groups[groups.length - 1];
    if (group?.[0][0] === line[0]) {
      group.push(line);
    } else {
      groups.push([line]);
    }
  }
  return groups;
}

export function DiffLines({ lines }: DiffLinesProps): ReactElement {
  return (
    <View className="py-1.5">
      {groupLines(lines).map((group, index) => {
        const tone = LINE_TONES[group[0][0]];
        return (
          <View
            key={index}
            className={clsx('px-3', tone && TINT_CLASSES[tone])}
          >
            <ExactText
              text={group.join('\n')}
              color={tone ? 'foreground' : 'muted'}
              selectable
            />
          </View>
        );
      })}
    </View>
  );
}
