import type { ReactNode } from 'react';
import { useColorScheme } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { KeyboardProvider } from 'react-native-keyboard-controller';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import { useStore } from 'zustand';

import { MapFrameContext, type MapFrame } from '@map/frame';
import type { App } from '@state/app';
import { AppContext } from '@state/context';
import { Theme } from '@ui/theme/Theme';

import { Launch } from './Launch';

interface Props {
  app: App;
  mapFrame: MapFrame;
  children: ReactNode;
}

export function Providers({ app, mapFrame, children }: Props) {
  const systemLook = useColorScheme() === 'dark' ? 'dark' : 'light';
  const display = useStore(app.settings.store, (settings) => settings.display);
  return (
    <GestureHandlerRootView>
      <SafeAreaProvider>
        <KeyboardProvider>
          <AppContext value={app}>
            <Theme look={display === 'system' ? systemLook : display}>
              <MapFrameContext value={{ Frame: mapFrame }}>
                <Launch>{children}</Launch>
              </MapFrameContext>
            </Theme>
          </AppContext>
        </KeyboardProvider>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}
