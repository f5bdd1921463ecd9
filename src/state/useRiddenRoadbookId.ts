import { isUnderWay } from '@core/ride/ride';

import { useLiveRide } from './context';

/** The roadbook of the ride that is under way, if there is one. */
export function useRiddenRoadbookId(): string | null {
  return useLiveRide(({ ride }) => (ride && isUnderWay(ride) ? ride.roadbookId : null));
}
