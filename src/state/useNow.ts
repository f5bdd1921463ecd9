import { useEffect, useState } from 'react';

import { useApp } from './context';

/** The time, once a second, so that a screen notices when fixes stop coming. */
export function useNow(): number {
  const { clock } = useApp().services;
  const [now, setNow] = useState(clock.now);

  useEffect(() => {
    const timer = setInterval(() => setNow(clock.now()), 1000);
    return () => clearInterval(timer);
  }, [clock]);

  return now;
}
