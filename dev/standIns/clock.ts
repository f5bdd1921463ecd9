/** The real time, plus however much it has been pushed forward. */
export function createClock() {
  let aheadMs = 0;
  return {
    now: () => Date.now() + aheadMs,
    skip(ms: number): void {
      aheadMs += ms;
    },
  };
}
