import { useEffect, useRef, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, {
  Easing,
  useAnimatedStyle,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';
import Svg from 'react-native-svg';

import { signedDeg, turnDeg } from '@core/geo/angles';

import type { HeadingStore } from './useHeading';

const MAX_SIZE = 300;
const TURN_MS = 250;

/** A square that takes what height is left, so that graphics shrink before numbers do. */
export function Dial({ children }: { children: ReactNode }) {
  return (
    <View aria-hidden style={styles.dial}>
      {children}
    </View>
  );
}

interface PointerProps {
  heading: HeadingStore;
  /** The direction in the world that the top of the drawing keeps facing. */
  towardsDeg: number;
  /** SVG shapes, within 100 of the origin. */
  children: ReactNode;
}

/** A layer of the dial that turns with the heading, the short way round. */
export function Pointer({ heading, towardsDeg, children }: PointerProps) {
  const startDeg = turnDeg(towardsDeg, heading.getState().deg);
  const rotationDeg = useSharedValue(startDeg);
  const goalDeg = useRef(startDeg);

  useEffect(() => {
    function turn(): void {
      goalDeg.current += signedDeg(turnDeg(towardsDeg, heading.getState().deg) - goalDeg.current);
      rotationDeg.set(withTiming(goalDeg.current, { duration: TURN_MS, easing: Easing.linear }));
    }
    turn();
    return heading.subscribe(turn);
  }, [heading, towardsDeg, rotationDeg]);

  const rotation = useAnimatedStyle(() => ({ transform: [{ rotate: `${rotationDeg.get()}deg` }] }));

  return (
    <Animated.View style={[StyleSheet.absoluteFill, rotation]}>
      <Svg width="100%" height="100%" viewBox="-100 -100 200 200">
        {children}
      </Svg>
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  dial: { flex: 1, aspectRatio: 1, maxHeight: MAX_SIZE, alignSelf: 'center' },
});
