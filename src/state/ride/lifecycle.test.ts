import { at, fixAt, travel } from '@dev/samples/terrain';
import { ford, gate } from '@dev/testing/fixtures';
import { restart, startRide, storedRide } from '@dev/testing/headless';

const HOUR = 3_600_000;

async function setBackground(phone, isInBackground) {
  phone.conditions.setState({ isInBackground });
  await jest.advanceTimersByTimeAsync(0);
}

describe('a start with no screen', () => {
  async function killedInBackground(setup) {
    const { phone } = await startRide(setup);
    await phone.location.toTask([fixAt(at(-200, 0), phone.clock.now())]);
    await setBackground(phone, true);
    restart(phone);
    return phone;
  }

  it('records the task’s fixes', async () => {
    const phone = await killedInBackground();

    await phone.location.toTask(travel([at(-200, 0), at(300, 0)], { startAt: phone.clock.now() }));

    expect(await storedRide(phone)).toMatchObject({
      reachedSeqs: [0],
      distanceDoneM: expect.closeTo(500, 0),
    });
  });

  it('uses the stored settings', async () => {
    const phone = await killedInBackground({ settings: { autoSwitchM: 100 } });

    await phone.location.toTask([fixAt(at(-90, 0), phone.clock.now() + 20_000)]);

    expect((await storedRide(phone)).reachedSeqs).toEqual([0]);
  });

  it('does not count the drive home that woke it', async () => {
    const phone = await killedInBackground();

    const cached = fixAt(at(-200, 0), phone.clock.now() + 1000);
    phone.clock.skip(HOUR);

    await phone.location.toTask([cached]);
    await phone.location.toTask([fixAt(at(-9000, 0), phone.clock.now())]);

    expect(await storedRide(phone)).toMatchObject({ state: 'paused', distanceDoneM: 0 });
  });

  it('carries on after a long rest under energy saver', async () => {
    const phone = await killedInBackground({ settings: { energySaver: true } });
    phone.clock.skip(HOUR);

    await phone.location.toTask([fixAt(at(-185, 0), phone.clock.now())]);

    expect((await storedRide(phone)).state).toBe('active');
  });

  it('keeps a quarter of an hour of fixes that arrive in a burst just after the app opens', async () => {
    const phone = await killedInBackground();
    const fixes = travel([at(-200, 0), at(700, 0)], {
      startAt: phone.clock.now(),
      speedMs: 1,
      everyS: 10,
    });
    phone.clock.skip(HOUR / 4);

    await restart(phone).open();
    await Promise.all(fixes.map((fix) => phone.location.toTask([fix])));
    await jest.advanceTimersByTimeAsync(3000);

    expect(await storedRide(phone)).toMatchObject({
      state: 'active',
      distanceDoneM: expect.closeTo(900, 0),
    });
  });
});

describe('returning to the app', () => {
  it('counts a queued batch that arrives just after a newer foreground fix', async () => {
    const { phone } = await startRide();
    await setBackground(phone, true);
    const fixes = travel([gate, ford, at(1000, 500)], { startAt: phone.clock.now(), everyS: 10 });

    await setBackground(phone, false);
    phone.location.toWatch(fixes.at(-1));
    await jest.advanceTimersByTimeAsync(1000);
    await phone.location.toTask(fixes.slice(0, -1));
    await jest.advanceTimersByTimeAsync(2000);

    expect(await storedRide(phone)).toMatchObject({
      reachedSeqs: [0, 1],
      distanceDoneM: expect.closeTo(1500, 0),
    });
  });

  it('counts a queued batch when the user stops at once', async () => {
    const { app, phone } = await startRide();
    await setBackground(phone, true);
    await setBackground(phone, false);

    const stopped = app.ride.stop();
    await phone.location.toTask([fixAt(gate, phone.clock.now())]);
    await Promise.all([stopped, jest.advanceTimersByTimeAsync(3000)]);

    expect(await storedRide(phone)).toMatchObject({ state: 'finished', reachedSeqs: [0] });
  });

  it('counts a queued batch when the watch wakes before the app does', async () => {
    const { phone } = await startRide();
    const fixes = travel([at(-200, 0), at(500, 0)], { startAt: phone.clock.now() });
    await phone.location.toTask(fixes.slice(0, 1));
    await setBackground(phone, true);

    phone.location.toWatch(fixes.at(-1));
    await setBackground(phone, false);
    await phone.location.toTask(fixes);

    expect((await storedRide(phone)).reachedSeqs).toEqual([0]);
  });

  it('does not resume a ride that the user paused', async () => {
    const { app, phone } = await startRide({ settings: { backgroundNav: false } });
    await app.ride.pause();

    await setBackground(phone, true);
    await setBackground(phone, false);

    expect((await storedRide(phone)).state).toBe('paused');
  });

  it('is running after the briefest of absences', async () => {
    const { phone } = await startRide({ settings: { backgroundNav: false } });

    phone.conditions.setState({ isInBackground: true });
    await setBackground(phone, false);

    expect((await storedRide(phone)).state).toBe('active');
  });
});

describe('leaving the app', () => {
  it.each([
    ['with the setting off', { settings: { backgroundNav: false } }],
    ['without "always"', { conditions: { background: 'denied' } }],
  ])('pauses the ride %s', async (_, setup) => {
    const { phone } = await startRide(setup);

    await setBackground(phone, true);

    expect((await storedRide(phone)).pauseReason).toBe('background');
  });

  it('does not pause for our own permission dialog', async () => {
    const { app, phone } = await startRide({ conditions: { background: 'unasked' } });

    const answered = app.access.askForBackground();
    await setBackground(phone, true);
    await answered;

    expect((await storedRide(phone)).state).toBe('active');
  });
});
