import { memo } from 'react';
import { Circle, Line, Text } from 'react-native-svg';

import { useColors } from '@ui/theme/Theme';
import { typeScale } from '@ui/theme/tokens';

const TICKS_DEG = Array.from({ length: 36 }, (_, index) => index * 10);
const LETTERS = ['N', 'E', 'S', 'W'];

export const Rose = memo(function Rose() {
  const colors = useColors();
  return (
    <>
      <Circle r={98} fill={colors.card} stroke={colors.border} strokeWidth={1.2} />
      {TICKS_DEG.map((deg) => (
        <Line
          key={deg}
          y1={-98}
          y2={deg % 30 === 0 ? -88 : -92}
          stroke={deg % 30 === 0 ? colors.text : colors.border}
          strokeWidth={deg % 30 === 0 ? 2 : 1}
          transform={`rotate(${deg})`}
        />
      ))}
      {LETTERS.map((letter, index) => (
        <Text
          key={letter}
          y={-69}
          textAnchor="middle"
          fontFamily={typeScale.page.fontFamily}
          fontSize={letter === 'N' ? 22 : 16}
          fill={letter === 'N' ? colors.danger : colors.text}
          transform={`rotate(${index * 90})`}
        >
          {letter}
        </Text>
      ))}
    </>
  );
});
