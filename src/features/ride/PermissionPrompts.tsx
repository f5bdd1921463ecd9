import { useEffect, useState } from 'react';

import type { LocationAccess } from '@core/ports/location';
import { useApp, useSettings } from '@state/context';
import { Confirm } from '@ui/Confirm';

/** Asks for what a ride needs, in order: location, then "always", then notifications. */
export function PermissionPrompts({ access }: { access: LocationAccess }) {
  const { askForForeground, askForBackground, askToNotify } = useApp().access;
  const [isAnswered, setIsAnswered] = useState(false);
  const wantsBackground = useSettings().backgroundNav && access.foreground === 'granted';
  const hasBackground = wantsBackground && access.background === 'granted';

  useEffect(() => {
    void askForForeground();
  }, [askForForeground]);

  useEffect(() => {
    if (hasBackground) void askToNotify();
  }, [hasBackground, askToNotify]);

  return (
    <Confirm
      visible={wantsBackground && access.background === 'unasked' && !isAnswered}
      title="Keep navigating in your pocket?"
      text="To follow your ride while the screen is off or another app is open, Waybead needs your location “always” or “all the time”. It is used only during a ride, and never leaves this phone. Without it, the ride pauses whenever you leave the app."
      confirmLabel="Continue"
      cancelLabel="Not now"
      onConfirm={askForBackground}
      onClose={() => setIsAnswered(true)}
    />
  );
}
