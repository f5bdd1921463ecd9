import { useEffect, useState } from 'react';

import { useApp } from './context';

/** The time, once a second, so that a screen notices when fixes stop coming. */
export function useTickingTime(): number {
  const { clock, visibility } = useApp().services;
  const [now, setNow] = useState(clock.now);

  useEffect(() => {
    const tick = () => setNow(clock.now());
    const timer = setInterval(tick, 1000);
    // Timers stop in the background, so on return an old fix would look fresh for a second.
    const stopWatching = visibility.watch(tick);
    return () => {
      clearInterval(timer);
      stopWatching();
    };
  }, [clock, visibility]);

  return now;
}
