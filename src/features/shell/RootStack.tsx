import { Stack } from 'expo-router';

import { useColors } from '@ui/theme/Theme';

import { useOpeningScreen } from './useOpeningScreen';
import { useSummaryOnFinish } from './useSummaryOnFinish';

export function RootStack() {
  const contentStyle = { backgroundColor: useColors().canvas };
  useOpeningScreen();
  useSummaryOnFinish();
  // Otherwise, from iOS 26, a drag to the right anywhere goes back, even on the map.
  return (
    <Stack screenOptions={{ headerShown: false, fullScreenGestureEnabled: false, contentStyle }} />
  );
}
