import { configureFonts, MD3LightTheme, type MD3Theme } from 'react-native-paper';

import { isDarkLook, PALETTES, type Look } from './palettes';
import { radius, typeScale } from './tokens';

/** Fills every one of Paper's colour slots, or its lavender shows through. */
export function paperTheme(look: Look): MD3Theme {
  const { canvas, card, well, rule, text, textSoft, border, action, danger, onFill, scrim } =
    PALETTES[look];
  return {
    ...MD3LightTheme,
    dark: isDarkLook(look),
    roundness: radius.thumbnail,
    fonts: configureFonts({ config: { fontFamily: typeScale.body.fontFamily } }),
    colors: {
      primary: action,
      onPrimary: onFill,
      primaryContainer: well,
      onPrimaryContainer: text,
      secondary: action,
      onSecondary: onFill,
      secondaryContainer: well,
      onSecondaryContainer: text,
      tertiary: action,
      onTertiary: onFill,
      tertiaryContainer: well,
      onTertiaryContainer: text,
      error: danger,
      onError: onFill,
      errorContainer: well,
      onErrorContainer: danger,
      background: canvas,
      onBackground: text,
      surface: card,
      onSurface: text,
      surfaceVariant: well,
      onSurfaceVariant: textSoft,
      surfaceDisabled: well,
      onSurfaceDisabled: textSoft,
      inverseSurface: text,
      inverseOnSurface: canvas,
      inversePrimary: onFill,
      outline: border,
      outlineVariant: rule,
      shadow: scrim,
      scrim,
      backdrop: scrim,
      elevation: {
        level0: 'transparent',
        level1: card,
        level2: card,
        level3: card,
        level4: card,
        level5: card,
      },
    },
  };
}
