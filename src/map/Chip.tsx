import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { useColors } from '@ui/theme/Theme';
import { radius, space } from '@ui/theme/tokens';

/** An opaque ground for words over the map. */
export function Chip({ children }: { children: ReactNode }) {
  const { card, rule } = useColors();
  return (
    <View style={[styles.chip, { backgroundColor: card, borderColor: rule }]}>{children}</View>
  );
}

const styles = StyleSheet.create({
  chip: {
    flexShrink: 1,
    borderRadius: radius.thumbnail,
    borderWidth: 1,
    paddingHorizontal: space.s,
    paddingVertical: space.xs / 2,
  },
});
