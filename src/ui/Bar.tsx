import { View } from 'react-native';
import { ProgressBar } from 'react-native-paper';

import { useColors } from './theme/Theme';
import { radius, space } from './theme/tokens';

/** A share from 0 to 1. Its figure is always written beside it, so screen readers skip it. */
export function Bar({ share }: { share: number }) {
  const { border } = useColors();
  return (
    <View
      aria-hidden
      style={{ borderRadius: radius.pill, borderWidth: 1, borderColor: border, overflow: 'hidden' }}
    >
      <ProgressBar animatedValue={share} style={{ height: space.s }} />
    </View>
  );
}
