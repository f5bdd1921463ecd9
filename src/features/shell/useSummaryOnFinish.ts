import { router, usePathname } from 'expo-router';
import { useEffect, useEffectEvent } from 'react';

import { useLiveRide } from '@state/context';

/** Opens the summary when the ride ends, on any screen, or when it ended while the app was away. */
export function useSummaryOnFinish(): void {
  const finishedId = useLiveRide(({ ride }) => (ride?.state === 'finished' ? ride.id : null));
  const pathname = usePathname();

  const open = useEffectEvent((id: string) => {
    if (pathname === '/ride') router.replace(`/summary/${id}`);
    else router.navigate(`/summary/${id}`);
  });

  useEffect(() => {
    if (finishedId) open(finishedId);
  }, [finishedId]);
}
