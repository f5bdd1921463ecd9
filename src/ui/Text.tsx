import { createContext, use } from 'react';
import { Text as NativeText, type TextProps } from 'react-native';

import type { Tone } from './theme/palettes';
import { useColors } from './theme/Theme';
import { MAX_FIXED_TEXT_SCALE, typeScale } from './theme/tokens';

/** How far `capped` text may grow. A screen that cannot scroll lowers it to what it has room for. */
export const TextScaleCap = createContext(MAX_FIXED_TEXT_SCALE);

/** The height of the font's own line, in font sizes. */
const NATURAL_LINE = 1.3;

/** iOS can shrink fitted text to nothing under a fixed line height, so margins stand in for it. */
function withoutLineHeight({ fontSize, lineHeight }: { fontSize: number; lineHeight: number }) {
  const marginVertical = (lineHeight - NATURAL_LINE * fontSize) / 2;
  return { lineHeight: undefined, includeFontPadding: false, marginVertical };
}

interface Props extends TextProps {
  variant?: keyof typeof typeScale;
  tone?: Tone;
  centred?: boolean;
  /** For text in a layout of fixed size, which can follow the system's size only so far. */
  capped?: boolean;
}

export function Text({ variant = 'body', tone = 'text', centred, capped, style, ...rest }: Props) {
  const color = useColors()[tone];
  const cap = use(TextScaleCap);
  return (
    <NativeText
      maxFontSizeMultiplier={capped ? cap : undefined}
      style={[
        typeScale[variant],
        { color, fontVariant: ['tabular-nums'] },
        rest.adjustsFontSizeToFit && withoutLineHeight(typeScale[variant]),
        centred && { textAlign: 'center' },
        style,
      ]}
      {...rest}
    />
  );
}
