import { Path } from 'react-native-svg';

import { useColors } from '@ui/theme/Theme';

/** Points up, with its tip `reach` from the middle of a dial. */
export function Arrow({ reach }: { reach: number }) {
  const colors = useColors();
  return (
    <Path
      d="M0 -100L62 76L0 42L-62 76Z"
      transform={`scale(${reach / 100})`}
      fill={colors.route}
      stroke={colors.text}
      strokeWidth={4}
      strokeLinejoin="round"
    />
  );
}
