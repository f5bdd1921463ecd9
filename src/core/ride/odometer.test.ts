import { lengthM } from '@core/geo/sphere';
import { at, fixAt, travel } from '@dev/samples/terrain';
import { rideThrough } from '@dev/testing/rideThrough';

const farAway = [at(90_000, 0)];
const doneM = (fixes) => rideThrough(farAway, fixes).distanceDoneM;

/** An hour of a position that circles 7 m from the truth. */
const wandering = (speedMs) =>
  Array.from({ length: 3600 }, (_, second) => {
    const angle = second / 20;
    return fixAt(at(7 * Math.cos(angle), 7 * Math.sin(angle)), second * 1000, { speedMs });
  });

it('sums the distance along the way', () => {
  expect(doneM(travel([at(0, 0), at(600, 0), at(600, 400)], { startAt: 0 }))).toBeCloseTo(1000, 0);
});

it('adds nothing for drift while the receiver reports no movement', () => {
  expect(doneM(wandering(0.1))).toBe(0);
});

it('adds nothing for drift when the receiver reports no speed', () => {
  expect(doneM(wandering(null))).toBe(0);
});

it('is not fooled by a single noisy speed at rest', () => {
  const fixes = wandering(0.1).map((fix, index) => (index % 60 ? fix : { ...fix, speedMs: 0.9 }));

  expect(doneM(fixes)).toBe(0);
});

it('still measures a walk when the receiver reports no speed', () => {
  const walk = travel([at(0, 0), at(1000, 0)], { startAt: 0, speedMs: 1.3 });

  expect(doneM(walk.map((fix) => ({ ...fix, speedMs: null })))).toBeGreaterThan(975);
});

it('loses under 5% on slow switchbacks', () => {
  const corners = Array.from({ length: 11 }, (_, index) => at(80 * (index % 2), 18 * index));

  expect(doneM(travel(corners, { startAt: 0, speedMs: 0.8 }))).toBeGreaterThan(0.95 * 820);
});

it.each([50, 60, 70, 80])(
  'loses under 5%% on %d m switchbacks too slow to report a speed',
  (widthM) => {
    const corners = Array.from({ length: 31 }, (_, index) => at(widthM * (index % 2), 12 * index));

    expect(doneM(travel(corners, { startAt: 0, speedMs: 0.4 }))).toBeGreaterThan(
      0.95 * lengthM(corners),
    );
  },
);

it('takes no top speed from one stray fix that lacks a speed', () => {
  const walk = travel([at(0, 0), at(100, 0)], { startAt: 0, speedMs: 1 });

  expect(
    rideThrough(farAway, walk.with(50, fixAt(at(50, 45), 50_000, { speedMs: 0 }))).maxSpeedMs,
  ).toBe(1);
});

it('believes a receiver that reports no movement through a stray fix', () => {
  const fixes = [0, 60, 0].map((eastM, second) =>
    fixAt(at(eastM, 0), second * 1000, { speedMs: 0 }),
  );

  expect(rideThrough(farAway, fixes).maxSpeedMs).toBe(0);
});

it('takes the top speed from the receiver', () => {
  const fixes = [fixAt(at(0, 0), 0, { speedMs: 8 }), fixAt(at(14, 0), 1000, { speedMs: 9 })];

  expect(rideThrough(farAway, fixes).maxSpeedMs).toBe(9);
});

it('works the top speed out when the receiver gives none', () => {
  const fixes = [fixAt(at(0, 0), 0), fixAt(at(100, 0), 10_000)];

  expect(rideThrough(farAway, fixes).maxSpeedMs).toBeCloseTo(10);
});
