import type { ReactNode } from 'react';
import { useColorScheme } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { KeyboardProvider } from 'react-native-keyboard-controller';
import { SafeAreaProvider } from 'react-native-safe-area-context';

import type { App } from '@state/app';
import { AppContext } from '@state/context';
import { Theme } from '@ui/theme/Theme';

import { Launch } from './Launch';

export function Providers({ app, children }: { app: App; children: ReactNode }) {
  const systemLook = useColorScheme() === 'dark' ? 'dark' : 'light';
  return (
    <GestureHandlerRootView>
      <SafeAreaProvider>
        <KeyboardProvider>
          <AppContext value={app}>
            <Theme look={systemLook}>
              <Launch>{children}</Launch>
            </Theme>
          </AppContext>
        </KeyboardProvider>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}
