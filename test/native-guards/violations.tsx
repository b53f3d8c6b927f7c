/** Code that works in the preview and fails on a phone. Each guard must report its part. */
import { useRef } from 'react';
import { View } from 'react-native';
import Animated, { useAnimatedStyle } from 'react-native-reanimated';
import { Emitter } from '../../src/utils/emitter';

const emitter = new Emitter();

function getPlainValue(): number {
  return process.pid;
}

function getEarlyValue(): number {
  'worklet';
  return getLateValue();
}

function getLateValue(): number {
  'worklet';
  return 1;
}

function Broken({ count }: { count: number }) {
  const opacity = useRef(1);
  const style = useAnimatedStyle(() => {
    emitter.emit();
    return { opacity: opacity.current, top: getPlainValue() + getEarlyValue() };
  });
  return (
    <Animated.View className="flex-1" style={style}>
      <View className="grid scale-50 bg-red-500 active:opacity-60">
        {count && <View />}
      </View>
    </Animated.View>
  );
}

export const route = { getComponent: () => Broken };
