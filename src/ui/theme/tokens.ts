import { AtkinsonHyperlegibleNext_400Regular as regular } from '@expo-google-fonts/atkinson-hyperlegible-next/400Regular';
import { AtkinsonHyperlegibleNext_700Bold as bold } from '@expo-google-fonts/atkinson-hyperlegible-next/700Bold';
import { AtkinsonHyperlegibleNext_800ExtraBold as heavy } from '@expo-google-fonts/atkinson-hyperlegible-next/800ExtraBold';
import type { TextStyle } from 'react-native';

export const space = { xs: 4, s: 8, m: 12, gutter: 16, l: 24, xl: 32 };

export const radius = { thumbnail: 10, card: 16, sheet: 24, pill: 999 };

export const touch = { target: 48, main: 56, ride: 64 };

/** How far the system's text size may grow readings, and text in a control of fixed size. */
export const MAX_FIXED_TEXT_SCALE = 1.4;

/** A family a weight, because Android cannot pick weights within a font loaded at run time. */
export const FONT_FILES = { AtkinsonRegular: regular, AtkinsonBold: bold, AtkinsonHeavy: heavy };

export const typeScale = {
  hero: { fontFamily: 'AtkinsonHeavy', fontSize: 72, lineHeight: 80 },
  reading: { fontFamily: 'AtkinsonHeavy', fontSize: 36, lineHeight: 42 },
  page: { fontFamily: 'AtkinsonHeavy', fontSize: 28, lineHeight: 34 },
  title: { fontFamily: 'AtkinsonBold', fontSize: 20, lineHeight: 26 },
  strong: { fontFamily: 'AtkinsonBold', fontSize: 16, lineHeight: 22 },
  body: { fontFamily: 'AtkinsonRegular', fontSize: 16, lineHeight: 22 },
  label: {
    fontFamily: 'AtkinsonBold',
    fontSize: 13,
    lineHeight: 17,
    letterSpacing: 0.8,
    textTransform: 'uppercase',
  },
  tag: { fontFamily: 'AtkinsonBold', fontSize: 13, lineHeight: 17 },
  caption: { fontFamily: 'AtkinsonRegular', fontSize: 13, lineHeight: 17 },
} satisfies Record<string, TextStyle & { fontFamily: keyof typeof FONT_FILES }>;
