import { ExpoRoot } from 'expo-router';
import { preventAutoHideAsync } from 'expo-splash-screen';

import type { Services } from '@core/ports/services';
import type { MapFrame } from '@map/frame';
import { createApp } from '@state/app';

import { Providers } from './Providers';

const routes = require.context('../../../app');

/** Call while the entry module loads, and register the `Root` that it gives. */
export function startApp(services: Services, mapFrame: MapFrame) {
  const app = createApp(services);
  void preventAutoHideAsync();

  function Root() {
    return (
      <Providers app={app} mapFrame={mapFrame}>
        <ExpoRoot context={routes} />
      </Providers>
    );
  }

  return { app, Root };
}
