import { StyleSheet } from 'react-native';
import Svg, { Path } from 'react-native-svg';

import { useColors } from '@ui/theme/Theme';

const HILLTOP = 'M-10 -2C-9 -8 -2 -9 3 -7S12 -3 10 2S4 5 0 7S-6 3 -8 2S-11 0 -10 -2Z';
const SCALES = [2, 4.2, 6.6, 9.4, 12.6, 16.2];

/** A hill's contour lines behind the title, as on a printed map. */
export function Contours() {
  const { rule } = useColors();
  return (
    <Svg width={260} height={150} style={styles.corner} aria-hidden>
      {SCALES.map((scale) => (
        <Path
          key={scale}
          d={HILLTOP}
          transform={`translate(200 20) rotate(${scale}) scale(${scale})`}
          fill="none"
          stroke={rule}
          strokeOpacity={0.55}
          strokeWidth={1 / scale}
        />
      ))}
    </Svg>
  );
}

const styles = StyleSheet.create({ corner: { position: 'absolute', top: 0, right: 0 } });
