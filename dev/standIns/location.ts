import type { LocationSource } from '@core/ports/location';
import type { Fix } from '@core/ride/fix';
import type { Sampling } from '@core/ride/sampling';

import type { ConditionsStore } from './conditions';

/** A receiver that reports the fixes that it is given. */
export function createLocation(conditions: ConditionsStore) {
  const watches = new Set<{ sampling: Sampling; onFix: (fix: Fix) => void; onError: () => void }>();
  let taskHandler: ((fixes: Fix[]) => Promise<void>) | null = null;
  let taskSampling: Sampling | null = null;

  const source: LocationSource = {
    async checkAccess() {
      const { foreground, background } = conditions.getState();
      return { foreground, background };
    },
    askForForeground: async () => conditions.setState(({ answer }) => ({ foreground: answer })),
    askForBackground: async () => conditions.setState(({ answer }) => ({ background: answer })),
    openSystemSettings: async () =>
      conditions.setState({ foreground: 'granted', background: 'granted' }),

    async watch(sampling, onFix, onError) {
      const watch = { sampling, onFix, onError };
      watches.add(watch);
      return () => watches.delete(watch);
    },
    handleBackgroundFixes(handler) {
      taskHandler = handler;
    },
    async startBackground(sampling) {
      if (conditions.getState().isInBackground) throw new Error('Not allowed in the background');
      taskSampling = sampling;
    },
    async stopBackground() {
      taskSampling = null;
    },
  };

  const toWatch = (fix: Fix) => watches.forEach((watch) => watch.onFix(fix));

  async function toTask(fixes: Fix[]): Promise<void> {
    if (taskSampling) await taskHandler?.(fixes);
  }

  return {
    source,
    toWatch,
    toTask,
    watchSamplings: () => [...watches].map((watch) => watch.sampling),
    taskSampling: () => taskSampling,

    /** To the watch while the app is on screen, and to the task while it is not. */
    async report(fix: Fix): Promise<void> {
      if (conditions.getState().isInBackground) await toTask([fix]);
      else toWatch(fix);
    },

    /** As iOS does: each watch gets an error, and never reports again. */
    breakWatches(): void {
      watches.forEach((watch) => watch.onError());
      watches.clear();
    },

    /** The process has ended. The task stays registered with the system. */
    dropWatches: () => watches.clear(),
  };
}
