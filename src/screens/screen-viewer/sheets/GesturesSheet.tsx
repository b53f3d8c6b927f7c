import { clsx } from 'clsx';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Button, SegmentedControl, Sheet, Text } from '../../../components';
import {
  INPUT_MODES,
  type InputMode,
} from '../../../screen-viewer/gestures/gesture-types';
import { GestureGlyph } from '../components/GestureGlyph';
import { useIsLandscape } from '../hooks/useIsLandscape';

/** Larger text would break words across the lines of a card. */
const MAX_TEXT_SCALE = 1.5;

const LESSONS = {
  touch: [
    { result: 'click', gesture: 'tap', glyph: 'tap' },
    { result: 'doubleClick', gesture: 'doubleTap', glyph: 'doubleTap' },
    { result: 'rightClick', gesture: 'hold', glyph: 'hold' },
    { result: 'drag', gesture: 'holdAndSlide', glyph: 'holdAndSlide' },
    { result: 'scroll', gesture: 'swipe', glyph: 'swipe' },
    { result: 'zoom', gesture: 'pinchAndPan', glyph: 'pinch' },
  ],
  trackpad: [
    { result: 'move', gesture: 'slide', glyph: 'slide' },
    { result: 'click', gesture: 'tap', glyph: 'tap' },
    { result: 'rightClick', gesture: 'twoFingerTap', glyph: 'twoFingerTap' },
    { result: 'drag', gesture: 'tapAndSlide', glyph: 'tapAndSlide' },
    { result: 'scroll', gesture: 'twoFingerSwipe', glyph: 'twoFingerSwipe' },
    { result: 'zoom', gesture: 'pinch', glyph: 'pinch' },
  ],
} as const;

interface GesturesSheetProps {
  mode: InputMode;
  onChangeMode: (mode: InputMode) => void;
  onClose: () => void;
}

/** Teaches the gestures of each input mode, and selects one. */
export function GesturesSheet({
  mode,
  onChangeMode,
  onClose,
}: GesturesSheetProps): ReactElement {
  const { t } = useTranslation();
  const isLandscape = useIsLandscape();
  return (
    <Sheet
      visible
      title={t('screen.options.gestures')}
      onClose={onClose}
      footer={<Button label={t('screen.gestures.done')} onPress={onClose} />}
    >
      <SegmentedControl
        values={INPUT_MODES}
        value={mode}
        getLabel={option => t(`screen.mode.${option}`)}
        onChange={onChangeMode}
      />
      <View className="flex-row flex-wrap gap-2">
        {LESSONS[mode].map(({ result, gesture, glyph }) => (
          <View
            key={result}
            accessible
            className={clsx(
              'grow items-center rounded-card bg-card px-1',
              isLandscape ? 'basis-[14%] py-1.5' : 'basis-[30%] py-3',
            )}
          >
            <GestureGlyph name={glyph} />
            <Text
              maxFontSizeMultiplier={MAX_TEXT_SCALE}
              className="mt-1.5 text-center font-semibold"
            >
              {t(`screen.gestures.${result}`)}
            </Text>
            <Text
              variant="detail"
              maxFontSizeMultiplier={MAX_TEXT_SCALE}
              className="text-center"
            >
              {t(`screen.gestures.${gesture}`)}
            </Text>
          </View>
        ))}
      </View>
    </Sheet>
  );
}
