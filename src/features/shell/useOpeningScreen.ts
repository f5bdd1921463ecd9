import { router, usePathname } from 'expo-router';
import { useEffect, useEffectEvent } from 'react';

import { isHandover } from '@core/formats/handover';
import { isUnderWay } from '@core/ride/ride';
import { useApp } from '@state/context';

import { importRouteFor } from './systemLinks';

/** At launch, goes to the file that the app was opened with, or else back to the ride. */
export function useOpeningScreen(): void {
  const app = useApp();
  const pathname = usePathname();

  const open = useEffectEvent(() => {
    if (pathname !== '/') return;
    const link = app.services.inbox.launchLink();
    const { ride } = app.ride.store.getState();
    // On Android the router gives up waiting for the launch link after 150 ms.
    if (link && isHandover(link)) router.push(importRouteFor(link));
    else if (ride && isUnderWay(ride)) router.push('/ride');
  });

  useEffect(() => open(), []);
}
