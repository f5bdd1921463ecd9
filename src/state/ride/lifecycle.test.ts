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

    await phone.location.toTask([fixAt(at(-9000, 0), phone.clock.now() + HOUR)]);

    expect(await storedRide(phone)).toMatchObject({ state: 'paused', distanceDoneM: 0 });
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

  it('counts a held fix when the user stops at once', async () => {
    const { app, phone } = await startRide();
    await setBackground(phone, true);
    await setBackground(phone, false);
    phone.location.toWatch(fixAt(gate, phone.clock.now()));

    await app.ride.stop();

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
