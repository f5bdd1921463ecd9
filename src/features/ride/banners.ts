import type { LocationAccess } from '@core/ports/location';
import type { Fix } from '@core/ride/fix';
import type { Ride } from '@core/ride/ride';
import { samplingFor } from '@core/ride/sampling';
import { signalOf } from '@core/ride/signal';
import type { Settings } from '@core/settings';
import { accuracyText } from '@core/units/words';
import type { BannerContent } from '@ui/Banner';

/** A cold receiver under open sky usually has a fix by now. */
const LONG_SEARCH_MS = 30_000;

export function pauseBanner({ state, pauseReason }: Ride): BannerContent | null {
  if (state !== 'paused') return null;
  return pauseReason === 'interrupted'
    ? {
        icon: 'pause',
        title: 'Paused at your last position',
        detail: 'Waybead was closed for over 10 minutes. Nothing since then is counted.',
      }
    : { icon: 'pause', title: 'Paused', detail: 'GPS is off until you resume.' };
}

export function whyNotInBackground(settings: Settings, access: LocationAccess): string {
  if (!settings.backgroundNav) return 'Background navigation is off in Settings.';
  if (access.background !== 'granted') return 'Allow location “always” in the phone’s settings.';
  return 'The phone would not run GPS in the background.';
}

export function signalBanner(
  ride: Ride,
  fix: Fix | null,
  now: number,
  settings: Settings,
): BannerContent | null {
  const { requiredAccuracyM, units } = settings;
  const icon = 'crosshairs-question';
  switch (signalOf(fix, now, samplingFor(settings), requiredAccuracyM)) {
    case 'good':
      return null;
    case 'lost':
      return { icon, title: 'GPS signal lost', detail: 'Showing your last known position.' };
    case 'weak': {
      const has = accuracyText(fix?.accuracyM ?? null, units);
      const needs = accuracyText(requiredAccuracyM, units);
      const detail = `${has}. Distance and auto-switch wait for ${needs}.`;
      return { icon, title: 'Weak GPS', detail };
    }
    case 'searching':
      return now - ride.runningSince < LONG_SEARCH_MS
        ? { icon, title: 'Searching for GPS…', detail: 'It is quickest under open sky.' }
        : {
            icon,
            title: 'No GPS fix yet',
            detail: 'Move to open sky. A device with no GPS needs an external receiver.',
          };
  }
}
