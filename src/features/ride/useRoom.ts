import { useWindowDimensions } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { MAX_FIXED_TEXT_SCALE } from '@ui/theme/tokens';

/** The heights that the ride screen needs at the usual text size, in its two layouts. */
const SHORT_LAYOUT_HEIGHT = 560;
const FULL_LAYOUT_HEIGHT = 700;

/** The ride screen does not scroll, so on a small phone, or with large text, it has to give way. */
export function useRoom() {
  const { height, fontScale } = useWindowDimensions();
  const { top, bottom } = useSafeAreaInsets();
  const usable = height - top - bottom;
  return {
    isShort: usable < FULL_LAYOUT_HEIGHT * Math.max(1, fontScale),
    textScaleCap: Math.min(MAX_FIXED_TEXT_SCALE, Math.max(1, usable / SHORT_LAYOUT_HEIGHT)),
  };
}
