import { router, usePathname } from 'expo-router';
import { useEffect, useEffectEvent } from 'react';

import { useLiveRide } from '@state/context';

/** Opens the summary when the ride ends, or when it ended while the app was away. */
export function useSummaryOnFinish(): void {
  const finishedId = useLiveRide(({ ride }) => (ride?.state === 'finished' ? ride.id : null));
  const pathname = usePathname();
  // Over an editor, the summary's Save and Discard would seem to be about the roadbook.
  const isEditing = pathname.startsWith('/editor/');

  const open = useEffectEvent((id: string) => {
    if (pathname === '/ride') router.replace(`/summary/${id}`);
    else router.navigate(`/summary/${id}`);
  });

  useEffect(() => {
    if (finishedId && !isEditing) open(finishedId);
  }, [finishedId, isEditing]);
}
