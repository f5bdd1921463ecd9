import { StyleSheet, View } from 'react-native';

import type { BeadState } from '@core/ride/beadState';

import { Icon } from './Icon';
import { Text } from './Text';
import type { Tone } from './theme/palettes';
import { useColors } from './theme/Theme';
import { radius, space } from './theme/tokens';

const TONES: Record<BeadState, { fill: Tone; ring: Tone; ink: Tone }> = {
  ahead: { fill: 'card', ring: 'text', ink: 'text' },
  active: { fill: 'highlight', ring: 'onHighlight', ink: 'onHighlight' },
  reached: { fill: 'reached', ring: 'reached', ink: 'onFill' },
};

/** A waypoint's number in a disc. Its state shows in the ring and the tick, not by colour alone. */
export function Bead({ seq, state }: { seq: number; state: BeadState }) {
  const colors = useColors();
  const { fill, ring, ink } = TONES[state];
  const borderWidth = state === 'active' ? 4 : 2;
  return (
    <View
      style={[
        styles.disc,
        { backgroundColor: colors[fill], borderColor: colors[ring], borderWidth },
      ]}
    >
      <Text variant="tag" tone={ink} capped>
        {seq + 1}
      </Text>
      {state === 'reached' && (
        <View style={[styles.tick, { backgroundColor: colors.card }]}>
          <Icon name="check-bold" size={14} tone="reached" />
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  disc: {
    minWidth: 36,
    height: 36,
    paddingHorizontal: space.xs,
    borderRadius: radius.pill,
    alignItems: 'center',
    justifyContent: 'center',
  },
  tick: { position: 'absolute', right: -7, bottom: -5, borderRadius: radius.pill, padding: 1 },
});
