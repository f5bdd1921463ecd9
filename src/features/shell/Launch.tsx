import { useFonts } from 'expo-font';
import { hide as hideSplash } from 'expo-splash-screen';
import { useEffect, useState, type ReactNode } from 'react';

import { causeOf, type Loadable } from '@core/result';
import { useApp } from '@state/context';
import { ICON_FONT_FILES } from '@ui/Icon';
import { FONT_FILES } from '@ui/theme/tokens';

import { RecoveryScreen } from './RecoveryScreen';

/** Keeps the splash screen up until the fonts and the database are ready. */
export function Launch({ children }: { children: ReactNode }) {
  const app = useApp();
  const [hasFonts, fontError] = useFonts({ ...FONT_FILES, ...ICON_FONT_FILES });
  const [attempt, setAttempt] = useState(0);
  const [opening, setOpening] = useState<Loadable<void>>({ status: 'loading' });
  // The system's font will do, if ours fail to load.
  const isWaiting = opening.status === 'loading' || !(hasFonts || fontError);

  useEffect(() => {
    const retry = () => setAttempt(attempt + 1);
    app.open().then(
      (value) => setOpening({ status: 'ready', value }),
      (error: unknown) => setOpening({ status: 'failed', cause: causeOf(error), retry }),
    );
  }, [app, attempt]);

  useEffect(() => {
    if (!isWaiting) hideSplash();
  }, [isWaiting]);

  if (isWaiting) return null;
  if (opening.status === 'failed') {
    return <RecoveryScreen title="Your roadbooks could not be opened" {...opening} />;
  }
  return children;
}
