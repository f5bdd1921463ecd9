import { StyleSheet } from 'react-native';

import type { Fix } from '@core/ride/fix';
import { FULL_SAMPLING } from '@core/ride/sampling';
import { signalOf, type Signal } from '@core/ride/signal';
import { accuracyText } from '@core/units/words';
import { useSettings } from '@state/context';
import { useTickingTime } from '@state/useTickingTime';
import { Text } from '@ui/Text';
import { useColors } from '@ui/theme/Theme';
import { radius, space } from '@ui/theme/tokens';
import { Touchable } from '@ui/Touchable';

export function MarkButton({ fix, onMark }: { fix: Fix | null; onMark: (fix: Fix) => void }) {
  const colors = useColors();
  const { requiredAccuracyM, units } = useSettings();
  const signal = signalOf(fix, useTickingTime(), FULL_SAMPLING, requiredAccuracyM);
  const isReady = signal === 'good';
  const tone = isReady ? 'onFill' : 'textSoft';

  const accuracy = accuracyText(fix?.accuracyM ?? null, units);
  const words: Record<Signal, string> = {
    good: accuracy,
    weak: `${accuracy} · needs ${accuracyText(requiredAccuracyM, units)}`,
    lost: 'The last fix is too old',
    searching: 'Searching for GPS…',
  };

  return (
    <Touchable
      aria-label={`Mark point, ${words[signal]}`}
      disabled={!isReady}
      onPress={() => fix && onMark(fix)}
      style={[styles.button, { backgroundColor: isReady ? colors.action : colors.well }]}
      contentStyle={styles.content}
    >
      <Text variant="reading" tone={tone} capped>
        Mark point
      </Text>
      <Text variant="title" tone={tone} centred capped>
        {words[signal]}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: { borderRadius: radius.sheet },
  content: { minHeight: 144, alignItems: 'center', justifyContent: 'center', gap: space.xs },
});
