import type { LocationAccess } from '@core/ports/location';

import type { BannerContent } from './Banner';

const WORDS = {
  unasked: { title: 'Location needed', detail: 'Waybead works from your GPS position.' },
  denied: {
    title: 'Location not allowed',
    detail: 'Waybead cannot tell where you are without it.',
  },
  approximate: {
    title: 'Location is approximate',
    detail: 'Turn on precise location for Waybead.',
  },
  servicesOff: {
    title: 'Location is turned off',
    detail: 'Turn on the phone’s location services.',
  },
};

interface Remedies {
  ask: () => void;
  openSystemSettings: () => void;
}

/** Why location cannot be used, with the button that mends it. Null when it can be used. */
export function accessBanner(
  { foreground }: LocationAccess,
  remedies: Remedies,
): BannerContent | null {
  if (foreground === 'granted') return null;
  const button =
    foreground === 'unasked'
      ? { label: 'Allow', onPress: remedies.ask }
      : { label: 'Settings', onPress: remedies.openSystemSettings };
  return { icon: 'map-marker-off-outline', ...WORDS[foreground], button };
}
