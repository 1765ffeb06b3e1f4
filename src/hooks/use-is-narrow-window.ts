import { useWindowDimensions } from 'react-native';

const MIN_STANDARD_WIDTH = 360;

/** True if seven touch targets do not fit in one row of a card. */
export function useIsNarrowWindow(): boolean {
  return useWindowDimensions().width < MIN_STANDARD_WIDTH;
}
