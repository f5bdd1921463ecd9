import type { Fix } from '@core/ride/fix';

const HOLD_MS = 3000;

/**
 * On return to the app, the background task may still have batches queued. The watch's newer
 * fixes would make those look old, so they wait here for a moment.
 */
export function createHoldBack(
  record: (fixes: Fix[]) => Promise<void>,
  isInBackground: () => boolean,
) {
  let hold: { fixes: Fix[]; end: () => void } | null = null;
  let released = Promise.resolve();

  async function holdAndRelease(): Promise<void> {
    const fixes: Fix[] = [];
    await new Promise<void>((end) => {
      hold = { fixes, end };
      setTimeout(end, HOLD_MS);
    });
    hold = null;
    if (fixes.length > 0) await record(fixes);
  }

  return {
    begin(): void {
      if (!hold) released = holdAndRelease();
    },

    endNow: () => hold?.end(),

    /** Resolves once nothing is being held. */
    released: () => released,

    offer(fix: Fix): void {
      if (!hold) return void record([fix]);
      hold.fixes.push(fix);
      // Timers may not run in the background.
      if (fix.t - (hold.fixes[0] ?? fix).t > HOLD_MS && isInBackground()) hold.end();
    },
  };
}
