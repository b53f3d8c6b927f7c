import { useWindowDimensions } from 'react-native';

import { useAppDispatch, useAppSelector } from '../../../store/hooks';
import {
  clampFontSize,
  DEFAULT_FONT_SIZE,
  setFontSize,
} from '../../../terminal/terminal-slice';

export function useFontSize(): [number, (fontSize: number) => void] {
  const dispatch = useAppDispatch();
  const { fontScale } = useWindowDimensions();
  const chosenSize = useAppSelector(state => state.terminal.fontSize);
  return [
    chosenSize ?? clampFontSize(DEFAULT_FONT_SIZE * fontScale),
    fontSize => dispatch(setFontSize(fontSize)),
  ];
}
