import { Text as NativeText, type TextProps } from 'react-native';

import type { Tone } from './theme/palettes';
import { useColors } from './theme/Theme';
import { MAX_FIXED_TEXT_SCALE, typeScale } from './theme/tokens';

interface Props extends TextProps {
  variant?: keyof typeof typeScale;
  tone?: Tone;
  centred?: boolean;
  /** For text in a layout of fixed size, which can follow the system's size only so far. */
  capped?: boolean;
}

export function Text({ variant = 'body', tone = 'text', centred, capped, style, ...rest }: Props) {
  const color = useColors()[tone];
  return (
    <NativeText
      maxFontSizeMultiplier={capped ? MAX_FIXED_TEXT_SCALE : undefined}
      style={[
        typeScale[variant],
        { color, fontVariant: ['tabular-nums'] },
        centred && { textAlign: 'center' },
        style,
      ]}
      {...rest}
    />
  );
}
