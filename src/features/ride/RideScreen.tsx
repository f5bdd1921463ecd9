import { router, useFocusEffect } from 'expo-router';
import { useCallback } from 'react';

import type { Ride } from '@core/ride/ride';
import { useApp, useLiveRide } from '@state/context';
import { useStored } from '@state/useStored';
import { Loaded } from '@ui/Message';
import { Header, Screen } from '@ui/Screen';

import { Cockpit } from './Cockpit';

export function RideScreen() {
  const ride = useLiveRide((live) => live.ride);
  const hasRide = ride !== null;

  // The ride can end, and its summary be closed, while another screen covers this one.
  useFocusEffect(
    useCallback(() => {
      if (!hasRide) router.back();
    }, [hasRide]),
  );

  return <Screen>{ride && <LoadedRide key={ride.id} ride={ride} />}</Screen>;
}

function LoadedRide({ ride }: { ride: Ride }) {
  const stored = useStored(useApp().library.readRoute, ride.roadbookId);
  return (
    <Loaded data={stored} headerMeanwhile={<Header title="Ride" onBack={router.back} />}>
      {(route) => <Cockpit ride={ride} route={route} />}
    </Loaded>
  );
}
