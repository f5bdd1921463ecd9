import { useState } from 'react';

import type { LocationAccess } from '@core/ports/location';
import { hasMissedWaypoint } from '@core/ride/arrival';
import { missedText, offTrackText } from '@core/ride/cues';
import { useApp, useLiveRide, useSettings } from '@state/context';
import type { Action } from '@state/useAction';
import { accessBanner } from '@ui/accessBanner';
import type { BannerContent } from '@ui/Banner';

import { pauseBanner, signalBanner, whyNotInBackground } from './banners';
import type { Instruments } from './instruments';

export interface Situation {
  instruments: Instruments;
  access: LocationAccess;
  now: number;
  action: Action;
}

/** The one thing that the user most needs to be told, if anything. */
export function useBanner({ instruments, access, now, action }: Situation): BannerContent | null {
  const { ride, fix, guidance } = instruments;
  const app = useApp();
  const settings = useSettings();
  const saveFailure = useLiveRide((live) => live.saveFailure);
  const backgroundBanner = useBackgroundBanner(access);
  const { openSystemSettings } = app.services.location;
  const { seq } = guidance.waypoint;
  const offTrack = ride.offTrackM === null ? undefined : offTrackText(ride, settings.units);
  const signal = signalBanner(ride, fix, now, settings);

  function failureBanner(): BannerContent | null {
    const failure = { icon: 'alert-circle-outline', title: 'Could not save' } as const;
    if (action.error) {
      return {
        ...failure,
        detail: action.error,
        button: { label: 'OK', onPress: action.clearError },
      };
    }
    return saveFailure ? { ...failure, detail: saveFailure } : null;
  }

  function missedBanner(): BannerContent | null {
    if (!hasMissedWaypoint(ride)) return null;
    const isLast = seq === ride.waypointTotal - 1;
    const skip = () => action.run('Not skipped.', () => app.ride.chooseWaypoint(seq + 1));
    return {
      icon: 'map-marker-alert-outline',
      title: missedText(guidance.waypoint),
      detail: offTrack,
      button: isLast ? undefined : { label: 'Skip', onPress: skip },
    };
  }

  return (
    failureBanner() ??
    pauseBanner(ride) ??
    accessBanner(access, { ask: app.access.askForForeground, openSystemSettings }) ??
    // Until the first fix there is nothing to guide by, which leaves room for the notice.
    (fix && signal) ??
    missedBanner() ??
    (offTrack ? { icon: 'map-marker-path', title: offTrack } : null) ??
    backgroundBanner ??
    signal
  );
}

/** Says that the ride does not run in the background: at the start, and after each return. */
function useBackgroundBanner(access: LocationAccess): BannerContent | null {
  const { acknowledgePause } = useApp().ride;
  const isUnavailable = useLiveRide((live) => live.backgroundTask === 'unavailable');
  const wasPaused = useLiveRide((live) => live.wasPausedInBackground);
  const [isWarned, setIsWarned] = useState(false);
  const icon = 'cellphone-off';
  const detail = whyNotInBackground(useSettings(), access);

  function acknowledge(): void {
    acknowledgePause();
    setIsWarned(true);
  }

  const button = { label: 'OK', onPress: acknowledge };
  if (wasPaused) return { icon, title: 'Was paused while away', detail, button };
  if (!isUnavailable || isWarned) return null;
  return { icon, title: 'Pauses in the background', detail, button };
}
