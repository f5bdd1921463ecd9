import { at, travel } from '@dev/samples/terrain';
import { ford, gate, mill } from '@dev/testing/fixtures';
import {
  change,
  happen,
  killAndReopen,
  moveTo,
  openRide,
  press,
  reading,
  screen,
  wait,
} from '@dev/testing/screens';

async function travelInPocket(phone, corners) {
  await change(phone, { isInBackground: true });
  const fixes = travel(corners, { startAt: phone.clock.now(), everyS: 5 });
  phone.clock.skip(fixes.length * 5000);
  await happen(() => phone.location.toTask(fixes));
}

it('acceptance 11: 500 m travelled in the background are counted on return', async () => {
  const phone = await openRide({ settings: { backgroundNav: true } });
  await press('Measures', 'tab');

  await travelInPocket(phone, [at(0, 0), at(500, 0)]);
  await change(phone, { isInBackground: false });

  expect(reading('Done')).toBe('500 m');
});

describe('the "always" permission', () => {
  it('is explained before it is asked for', async () => {
    const phone = await openRide({ conditions: { background: 'unasked' } });

    expect(screen.getByText('Keep navigating in your pocket?')).toBeVisible();
    expect(phone.conditions.getState().background).toBe('unasked');
  });

  it('starts the task, with its notification, once granted', async () => {
    const phone = await openRide({ conditions: { background: 'unasked' } });

    await press('Continue');

    expect(phone.location.taskSampling()).not.toBeNull();
    expect(phone.device.wasAskedToNotify).toBe(true);
  });

  it('when refused, is mentioned at the start', async () => {
    await openRide({ conditions: { background: 'unasked', answer: 'denied' } });

    await press('Continue');

    expect(screen.getByText('Pauses in the background')).toBeVisible();
  });

  it('when refused, is mentioned on return, with the ride running again', async () => {
    const phone = await openRide({ conditions: { background: 'denied' } });

    await change(phone, { isInBackground: true });
    await change(phone, { isInBackground: false });

    expect(screen.getByText('Was paused while away')).toBeVisible();
    expect(screen.getByRole('button', { name: 'Pause' })).toBeVisible();
  });
});

describe('a killed app', () => {
  it('reopens on its ride', async () => {
    const phone = await openRide();
    await moveTo(phone, gate);

    await killAndReopen(phone);

    expect(screen.getByText('2/3 · Ford')).toBeVisible();
  });

  it('reopens paused, and says why, after more than ten minutes', async () => {
    const phone = await openRide();
    await moveTo(phone, gate);
    phone.clock.skip(11 * 60_000);

    await killAndReopen(phone);
    await wait(3000);

    expect(screen.getByText('Paused at your last position')).toBeVisible();
  });

  it('reopens on the summary of a ride that finished in the background', async () => {
    const phone = await openRide();
    await travelInPocket(phone, [gate, ford, mill]);

    await killAndReopen(phone);

    expect(screen.getByText('Roadbook complete')).toBeVisible();
  });
});
