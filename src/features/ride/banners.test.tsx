import { at } from '@dev/samples/terrain';
import { gate } from '@dev/testing/fixtures';
import { change, moveTo, openRide, press, screen, wait } from '@dev/testing/screens';

describe('the signal', () => {
  it('shows its accuracy while it is good', async () => {
    const phone = await openRide();

    await moveTo(phone, at(-500, 0));

    expect(screen.getByText('GPS ±5 m')).toBeVisible();
  });

  it('is called weak past the required accuracy', async () => {
    const phone = await openRide();

    await moveTo(phone, gate, { accuracyM: 40 });

    expect(screen.getByText('Weak GPS')).toBeVisible();
  });

  it('is called lost when fixes stop', async () => {
    const phone = await openRide();
    await moveTo(phone, at(-500, 0));

    await wait(12_000);

    expect(screen.getByText('GPS signal lost')).toBeVisible();
  });

  it('points to an external receiver when no fix comes', async () => {
    await openRide();

    await wait(31_000);

    expect(screen.getByText(/needs an external receiver/)).toBeVisible();
  });

  it('is still being searched for after an old cached fix', async () => {
    const phone = await openRide({ settings: { energySaver: true } });

    await moveTo(phone, at(-9000, 0), { t: phone.clock.now() - 3_600_000 });

    expect(screen.getByText(/^(Searching for GPS…|No GPS fix yet)$/)).toBeVisible();
  });
});

describe('location access', () => {
  it.each([
    ['denied', 'Location not allowed'],
    ['approximate', 'Location is approximate'],
    ['servicesOff', 'Location is turned off'],
  ])('when %s, is explained with a button to the system settings', async (foreground, words) => {
    await openRide({ conditions: { foreground } });

    expect(screen.getByText(words)).toBeVisible();
    expect(screen.getByRole('button', { name: 'Settings' })).toBeVisible();
  });

  it('is asked for when the ride starts', async () => {
    const phone = await openRide({ conditions: { foreground: 'unasked' } });

    await moveTo(phone, gate);

    expect(screen.getByText('2/3 · Ford')).toBeVisible();
  });

  it('is noticed when it comes back', async () => {
    const phone = await openRide({ conditions: { foreground: 'servicesOff' } });
    await change(phone, { foreground: 'granted' });
    await wait(5000);

    await moveTo(phone, gate);

    expect(screen.getByText('2/3 · Ford')).toBeVisible();
  });
});

describe('a missed waypoint', () => {
  async function passTheGateWide() {
    const phone = await openRide();
    for (const eastM of [-300, 0, 300]) await moveTo(phone, at(eastM, 70));
  }

  it('is named in a banner', async () => {
    await passTheGateWide();

    expect(screen.getByText('Missed 1 · Gate')).toBeVisible();
  });

  it('can be skipped', async () => {
    await passTheGateWide();

    await press('Skip');

    expect(screen.getByText('2/3 · Ford')).toBeVisible();
  });
});

it('says so when fixes cannot be stored', async () => {
  const phone = await openRide();
  phone.sqlite.failOn(/INTO rideFixes/);

  await moveTo(phone, gate);

  expect(screen.getByText('Could not save')).toBeVisible();
});
