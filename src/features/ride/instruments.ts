import type { Fix } from '@core/ride/fix';
import type { Guidance } from '@core/ride/guidance';
import type { Ride } from '@core/ride/ride';
import type { Units } from '@core/settings';

import type { HeadingStore } from './useHeading';

/** What every module of the ride screen draws from. */
export interface Instruments {
  ride: Ride;
  guidance: Guidance;
  /** The last known position, however old. */
  fix: Fix | null;
  /** The same, while it is recent enough to tell the speed and the course. */
  freshFix: Fix | null;
  heading: HeadingStore;
  isCompassOn: boolean;
  units: Units;
  /** The phone has no height to spare, so the lesser figures are drawn smaller. */
  isShort: boolean;
}
