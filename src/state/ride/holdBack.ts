import type { Fix } from '@core/ride/fix';

const HOLD_MS = 3000;

/**
 * On return to the app, the background task may still have batches queued. The watch's newer
 * fixes would make those look old, so they wait here for a moment.
 */
export function createHoldBack(record: (fixes: Fix[]) => Promise<void>) {
  let held: Fix[] | null = null;
  let timer: ReturnType<typeof setTimeout> | undefined;

  async function release(): Promise<void> {
    const fixes = held ?? [];
    clearTimeout(timer);
    held = null;
    if (fixes.length > 0) await record(fixes);
  }

  return {
    release,

    begin(): void {
      held ??= [];
      clearTimeout(timer);
      timer = setTimeout(() => void release(), HOLD_MS);
    },

    offer(fix: Fix): void {
      if (held) held.push(fix);
      else void record([fix]);
    },
  };
}
