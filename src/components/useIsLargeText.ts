import { useWindowDimensions } from 'react-native';

/** Android's largest size before its accessibility range is 1.3, and iOS's is 1.35. */
const MAX_REGULAR_FONT_SCALE = 1.4;

/** Whether the system's text is so large that text beside text should be stacked instead. */
export function useIsLargeText(): boolean {
  return useWindowDimensions().fontScale > MAX_REGULAR_FONT_SCALE;
}
