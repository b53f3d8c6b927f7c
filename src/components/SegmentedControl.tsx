import { clsx } from 'clsx';
import type { ReactElement } from 'react';
import { Pressable, View } from 'react-native';
import { Text } from './Text';

interface SegmentedControlProps<Value extends string> {
  values: readonly Value[];
  value: Value;
  getLabel: (value: Value) => string;
  onChange: (value: Value) => void;
}

export function SegmentedControl<Value extends string>({
  values,
  value,
  getLabel,
  onChange,
}: SegmentedControlProps<Value>): ReactElement {
  return (
    <View role="radiogroup" className="flex-row rounded-control bg-card">
      {values.map(option => (
        <Pressable
          key={option}
          role="radio"
          aria-label={getLabel(option)}
          aria-checked={option === value}
          onPress={() => onChange(option)}
          className="min-h-11 flex-1 p-1 active:opacity-70"
        >
          <View
            className={clsx(
              'flex-1 items-center justify-center rounded-[9px] px-1',
              option === value ? 'bg-muted/30' : 'bg-transparent',
            )}
          >
            <Text
              color={option === value ? 'foreground' : 'muted'}
              maxFontSizeMultiplier={1.4}
              className="text-center font-semibold"
            >
              {getLabel(option)}
            </Text>
          </View>
        </Pressable>
      ))}
    </View>
  );
}
