import { FULL_SAMPLING } from '@core/ride/sampling';
import { at, fixAt, travel } from '@dev/samples/terrain';
import { ford, gate, mill } from '@dev/testing/fixtures';
import { install, startRide, storedRide } from '@dev/testing/headless';

async function gps({ location }) {
  await jest.advanceTimersByTimeAsync(0);
  return { watches: location.watchSamplings(), task: location.taskSampling() };
}

const OFF = { watches: [], task: null };

it('runs one watch and the task during a ride', async () => {
  const { phone } = await startRide();

  expect(await gps(phone)).toEqual({ watches: [FULL_SAMPLING], task: FULL_SAMPLING });
});

it.each(['pause', 'stop'])('turns GPS off on %s', async (command) => {
  const { app, phone } = await startRide();

  await app.ride[command]();

  expect(await gps(phone)).toEqual(OFF);
});

it('turns GPS off when the ride finishes in the background', async () => {
  const { phone } = await startRide();
  phone.conditions.setState({ isInBackground: true });

  await phone.location.toTask(
    travel([gate, ford, mill], { startAt: phone.clock.now(), everyS: 10 }),
  );

  expect(await gps(phone)).toEqual(OFF);
});

it('applies energy saver to a running ride', async () => {
  const { app, phone } = await startRide();

  await app.settings.change({ energySaver: true });

  const saver = expect.objectContaining({ intervalMs: 10_000 });
  expect(await gps(phone)).toEqual({ watches: [saver], task: saver });
});

it('stops the task when background navigation is turned off', async () => {
  const { app, phone } = await startRide();

  await app.settings.change({ backgroundNav: false });

  expect((await gps(phone)).task).toBeNull();
});

it('starts no task without the "always" permission', async () => {
  const { phone } = await startRide({ conditions: { background: 'denied' } });

  expect((await gps(phone)).task).toBeNull();
});

it('stops a task that outlived its ride, at launch', async () => {
  const { app, phone } = await install();
  await phone.services.location.startBackground(FULL_SAMPLING);

  await app.open();

  expect(await gps(phone)).toEqual(OFF);
});

it('watches again after the system ends the watch', async () => {
  const { phone } = await startRide();

  phone.location.breakWatches();
  await jest.advanceTimersByTimeAsync(5000);
  phone.location.toWatch(fixAt(at(0, 0), phone.clock.now()));

  expect((await storedRide(phone)).reachedSeqs).toEqual([0]);
});

it('allows only one ride at a time', async () => {
  const { app, roadbookId } = await startRide();

  await expect(app.ride.start(roadbookId)).rejects.toThrow('Another ride is under way');
});
