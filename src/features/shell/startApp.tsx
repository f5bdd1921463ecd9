import { ExpoRoot } from 'expo-router';
import { preventAutoHideAsync } from 'expo-splash-screen';

import type { Services } from '@core/ports/services';
import { createApp } from '@state/app';

import { Providers } from './Providers';

const routes = require.context('../../../app');

/** Call while the entry module loads, and register the `Root` that it gives. */
export function startApp(services: Services) {
  const app = createApp(services);
  void preventAutoHideAsync();

  function Root() {
    return (
      <Providers app={app}>
        <ExpoRoot context={routes} />
      </Providers>
    );
  }

  return { app, Root };
}
