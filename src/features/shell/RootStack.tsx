import { Stack } from 'expo-router';

import { useColors } from '@ui/theme/Theme';

import { useOpeningScreen } from './useOpeningScreen';
import { useSummaryOnFinish } from './useSummaryOnFinish';

export function RootStack() {
  const contentStyle = { backgroundColor: useColors().canvas };
  useOpeningScreen();
  useSummaryOnFinish();
  return <Stack screenOptions={{ headerShown: false, contentStyle }} />;
}
