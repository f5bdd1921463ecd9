import * as fc from 'fast-check';

import { at, fixAt, place, roadbook, travel } from '@dev/samples/terrain';
import { restart, startRide, storedRide } from '@dev/testing/headless';

const postsEvery = (gapM, count) =>
  roadbook(Array.from({ length: count }, (_, index) => place('Post', index * gapM, 0)));

it('spends the same few statements on a late fix as on an early one', async () => {
  const { phone } = await startRide({ roadbooks: [postsEvery(100, 2000)] });
  const fixes = travel([at(-50, 0), at(3050, 0)], { startAt: phone.clock.now() });
  const costOf = (fix) => phone.sqlite.statementsDuring(() => phone.location.toTask([fix]));

  const early = await costOf(fixes[0]);
  await phone.location.toTask(fixes.slice(1, -1));
  const late = await costOf(fixes.at(-1));

  expect(late).toEqual(early);
  expect(late.length).toBeLessThan(10);
});

it('does not read the reached list again while it has not grown', async () => {
  const { app, phone } = await startRide();
  const [first, second] = travel([at(0, 0), at(500, 0)], { startAt: phone.clock.now() });
  await phone.location.toTask([first]);
  const { reachedSeqs } = app.ride.store.getState().ride;

  await phone.location.toTask([second]);

  expect(app.ride.store.getState().ride.reachedSeqs).toBe(reachedSeqs);
});

it('keeps up with dense waypoints at speed under energy saver', async () => {
  const { phone } = await startRide({ roadbooks: [postsEvery(10, 300)] });
  const pace = { startAt: phone.clock.now(), speedMs: 35, everyS: 25 };

  await phone.location.toTask(travel([at(0, 0), at(3000, 0)], pace));

  expect((await storedRide(phone)).reachedSeqs).toHaveLength(300);
});

it('sorts a batch by time', async () => {
  const { phone } = await startRide();

  await phone.location.toTask(
    travel([at(0, 0), at(500, 0)], { startAt: phone.clock.now() }).reverse(),
  );

  expect((await storedRide(phone)).distanceDoneM).toBeCloseTo(500, 0);
});

it('carries on after a fix that is dated in the future', async () => {
  const { phone } = await startRide();
  const now = phone.clock.now();
  await phone.location.toTask([fixAt(at(-100, 0), now + 3_600_000)]);

  await phone.location.toTask([fixAt(at(0, 0), now)]);

  expect((await storedRide(phone)).reachedSeqs).toEqual([0]);
});

it('keeps the time ridden when the clock is set back', async () => {
  const { phone } = await startRide();
  for (const minutes of [0, 5, -60]) {
    phone.clock.skip(minutes * 60_000);
    await phone.location.toTask([fixAt(at(-100, 0), phone.clock.now())]);
  }

  expect((await storedRide(phone)).bankedMs).toBe(5 * 60_000);
});

it('stores nothing of a fix whose transaction fails', async () => {
  const { phone } = await startRide();
  phone.sqlite.failOn(/COMMIT/);

  await phone.location.toTask([fixAt(at(0, 0), phone.clock.now())]);

  expect([phone.sqlite.count('rideFixes'), (await storedRide(phone)).reachedSeqs]).toEqual([0, []]);
});

it('stores the fixes of a failed write before the ride stops', async () => {
  const { app, phone } = await startRide();
  phone.sqlite.failOn(/COMMIT/);
  await phone.location.toTask([fixAt(at(0, 0), phone.clock.now())]);

  phone.sqlite.failOn(null);
  await app.ride.stop();

  expect((await storedRide(phone)).reachedSeqs).toEqual([0]);
});

it('stores the fixes of a failed write with the next batch', async () => {
  const { phone } = await startRide();
  const startAt = phone.clock.now();
  phone.sqlite.failOn(/INTO rideFixes/);
  await phone.location.toTask([fixAt(at(0, 0), startAt)]);

  phone.sqlite.failOn(null);
  await phone.location.toTask([fixAt(at(200, 0), startAt + 60_000)]);

  expect(phone.sqlite.count('rideFixes')).toBe(2);
});

it('gives the same ride however fixes are repeated, batched or cut by restarts', async () => {
  const waypoints = [0, 150, 300, 450, 600, 5000].map((east) =>
    place('Post', east, east === 150 ? 60 : 0),
  );
  const jolt = fc.record({
    northM: fc.oneof({ weight: 9, arbitrary: fc.integer({ min: -8, max: 8 }) }, fc.constant(4000)),
    accuracyM: fc.constantFrom(4, 6, 12, 60),
    speedMs: fc.constantFrom(null, 0, 4, 4),
    then: fc.constantFrom('wait', 'deliver', 'repeat', 'restart'),
  });

  async function outcome(jolts, isDisturbed) {
    const { phone } = await startRide({ roadbooks: [roadbook(waypoints)] });
    const startAt = phone.clock.now();
    let batch = [];
    for (const [index, { northM, accuracyM, speedMs, then }] of jolts.entries()) {
      batch.push(fixAt(at(index * 20, northM), startAt + index * 5000, { accuracyM, speedMs }));
      phone.clock.skip(5000);
      if (!isDisturbed || then === 'wait') continue;
      await phone.location.toTask(batch);
      if (then !== 'repeat') batch = [];
      if (then === 'restart') await restart(phone).open();
    }
    await phone.location.toTask(batch);
    const { id, roadbookId, ...ride } = await storedRide(phone);
    return { ride, fixCount: phone.sqlite.count('rideFixes') };
  }

  const holds = fc.asyncProperty(
    fc.array(jolt, { minLength: 35, maxLength: 35 }),
    async (jolts) => {
      expect(await outcome(jolts, true)).toEqual(await outcome(jolts, false));
    },
  );

  await fc.assert(holds, { seed: 3, numRuns: 30 });
});
