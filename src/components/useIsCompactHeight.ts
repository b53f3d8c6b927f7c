import { useWindowDimensions } from 'react-native';

/** Material Design's limit of the compact height class. */
const COMPACT_HEIGHT_LIMIT = 480;

/** Whether the window is as low as a phone in landscape. */
export function useIsCompactHeight(): boolean {
  return useWindowDimensions().height < COMPACT_HEIGHT_LIMIT;
}
