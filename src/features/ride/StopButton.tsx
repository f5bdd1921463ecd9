import { Pressable } from 'react-native';
import Animated, {
  Easing,
  ReduceMotion,
  useAnimatedProps,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';
import Svg, { Circle, Rect } from 'react-native-svg';

import { Confirm } from '@ui/Confirm';
import { useColors } from '@ui/theme/Theme';
import { touch } from '@ui/theme/tokens';
import { useSheet } from '@ui/useSheet';

const HOLD_MS = 800;
const RING_RADIUS = 29;
const RING_LENGTH = 2 * Math.PI * RING_RADIUS;
const FILLING = { duration: HOLD_MS, easing: Easing.linear, reduceMotion: ReduceMotion.Never };

const Ring = Animated.createAnimatedComponent(Circle);

/** Stops when held, because rain presses buttons. A short tap asks first. */
export function StopButton({ onStop }: { onStop: () => void }) {
  const colors = useColors();
  const question = useSheet();
  const filled = useSharedValue(0);
  const ring = useAnimatedProps(() => ({ strokeDashoffset: RING_LENGTH * (1 - filled.get()) }));

  return (
    <>
      <Pressable
        role="button"
        aria-label="Stop"
        delayLongPress={HOLD_MS}
        onPressIn={() => filled.set(withTiming(1, FILLING))}
        onPressOut={() => filled.set(0)}
        onPress={question.open}
        onLongPress={onStop}
      >
        <Svg width={touch.ride} height={touch.ride} viewBox="-32 -32 64 64">
          <Circle r={31.5} fill={colors.card} stroke={colors.border} />
          <Ring
            r={RING_RADIUS}
            fill="none"
            stroke={colors.danger}
            strokeWidth={6}
            strokeDasharray={RING_LENGTH}
            transform="rotate(-90)"
            animatedProps={ring}
          />
          <Rect x={-11} y={-11} width={22} height={22} rx={4} fill={colors.danger} />
        </Svg>
      </Pressable>
      <Confirm
        {...question.props}
        destructive
        title="Stop this ride?"
        text="A stopped ride cannot be resumed. Next time, hold the button to stop without this question."
        confirmLabel="Stop ride"
        cancelLabel="Keep going"
        onConfirm={onStop}
      />
    </>
  );
}
