import { StatusBar } from 'expo-status-bar';
import { createContext, use, useMemo, type ReactNode } from 'react';
import { ThemeProvider as PaperTheme } from 'react-native-paper';

import { isDarkLook, PALETTES, type Look, type Palette } from './palettes';
import { paperTheme } from './paperTheme';

const LookContext = createContext<Look>('light');

export function Theme({ look, children }: { look: Look; children: ReactNode }) {
  const theme = useMemo(() => paperTheme(look), [look]);
  return (
    <LookContext value={look}>
      <StatusBar style={isDarkLook(look) ? 'light' : 'dark'} hidden={look === 'night'} />
      <PaperTheme theme={theme}>{children}</PaperTheme>
    </LookContext>
  );
}

export function useLook(): Look {
  return use(LookContext);
}

export function useColors(): Palette {
  return PALETTES[useLook()];
}
