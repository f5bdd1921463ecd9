import Svg, { Circle, Path } from 'react-native-svg';

import { useColors } from './theme/Theme';

/** Three beads on a bent line, the last one an arrowhead. */
export function Emblem({ size }: { size: number }) {
  const { action, highlight, card, route, well } = useColors();
  return (
    <Svg width={size} height={size} viewBox="0 0 100 100" aria-hidden>
      <Circle cx={50} cy={50} r={50} fill={well} />
      <Path d="M27 67L55 65L65 38" stroke={action} strokeWidth={4} fill="none" />
      <Circle cx={27} cy={67} r={7} fill={card} stroke={action} strokeWidth={4} />
      <Circle cx={55} cy={65} r={7} fill={highlight} stroke={action} strokeWidth={4} />
      <Path
        d="M71 21L73 46L64.5 39L53.5 38.5Z"
        fill={route}
        stroke={route}
        strokeWidth={3}
        strokeLinejoin="round"
      />
    </Svg>
  );
}
