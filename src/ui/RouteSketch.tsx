import { View } from 'react-native';
import Svg, { Circle, G, Path } from 'react-native-svg';

import { SKETCH_SIZE, type Sketch } from '@core/geo/sketch';

import { useColors } from './theme/Theme';
import { radius } from './theme/tokens';

const MARGIN = 16;
const FRAME = SKETCH_SIZE + 2 * MARGIN;

interface Props {
  sketch: Sketch;
  height: number;
  /** Fills the width. Otherwise it is a square thumbnail. */
  wide?: boolean;
}

export function RouteSketch({ sketch, height, wide }: Props) {
  const colors = useColors();
  // One point on the screen, in the sketch's units.
  const pt = (FRAME / height) * (wide ? 1.5 : 1);
  const shape = wide
    ? { borderRadius: radius.card }
    : { borderRadius: radius.thumbnail, width: height };
  // In a thumbnail it goes under the legs, where it cannot muddy them.
  const trail = <Path d={sketch.trailPath} stroke={colors.action} strokeWidth={pt} />;
  const lastIndex = sketch.beads.length - 1;
  return (
    <View aria-hidden style={[shape, { height, backgroundColor: colors.well }]}>
      <Svg width="100%" height="100%" viewBox={`${-MARGIN} ${-MARGIN} ${FRAME} ${FRAME}`}>
        <G fill="none" strokeLinecap="round" strokeLinejoin="round">
          {!wide && trail}
          <Path d={sketch.legsPath} stroke={colors.route} strokeWidth={3 * pt} />
          {wide && trail}
        </G>
        {sketch.beads.map(
          ({ x, y }, index) =>
            (wide || index === 0 || index === lastIndex) && (
              <Circle
                key={index}
                cx={x}
                cy={y}
                r={2.8 * pt}
                fill={index === lastIndex ? colors.text : colors.card}
                stroke={colors.text}
                strokeWidth={1.3 * pt}
              />
            ),
        )}
      </Svg>
    </View>
  );
}
