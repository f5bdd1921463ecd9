import { FULL_SAMPLING } from '@core/ride/sampling';
import { ford, gate } from '@dev/testing/fixtures';
import {
  killAndReopen,
  moveTo,
  openApp,
  press,
  screen,
  wait,
  waypointNames,
} from '@dev/testing/screens';

async function openAutomatic(setup) {
  const phone = await openApp(setup);
  await press('Create');
  await press(/^New automatic/);
  return phone;
}

async function markAndSkip(phone, position, more) {
  await moveTo(phone, position, more);
  await press('Mark point, ±5 m');
  await press('Skip');
}

const markButton = (reason) => screen.getByRole('button', { name: `Mark point, ${reason}` });

it('acceptance 6: with 10 m required, a 40 m fix disables "Mark point"', async () => {
  const phone = await openAutomatic({ settings: { requiredAccuracyM: 10 } });

  await moveTo(phone, gate, { accuracyM: 40 });

  expect(markButton('±40 m · needs ±10 m')).toBeDisabled();
});

it('disables "Mark point" when the fix has grown old', async () => {
  const phone = await openAutomatic();
  await moveTo(phone, gate);

  await wait(12_000);

  expect(markButton('The last fix is too old')).toBeDisabled();
});

it('lists the marked points newest first', async () => {
  const phone = await openAutomatic();

  await markAndSkip(phone, gate);
  await markAndSkip(phone, ford);

  expect(waypointNames()).toEqual(['WP 2', 'WP 1']);
});

it('saves a point with its elevation', async () => {
  const phone = await openAutomatic();
  await markAndSkip(phone, gate, { altitudeM: 812 });

  await press('Save');

  const stored = await phone.sqlite.sql.all('SELECT lat, lon, elevationM FROM waypoints', []);
  expect(stored).toEqual([{ lat: gate.lat, lon: gate.lon, elevationM: 812 }]);
});

it('keeps a point whose form was still open when the app was killed', async () => {
  const phone = await openAutomatic();
  await moveTo(phone, gate);
  await press(/^Mark point/);

  await killAndReopen(phone);
  await press(/^Continue editing/);

  expect(waypointNames()).toEqual(['WP 1']);
});

it('ignores energy saver', async () => {
  const phone = await openAutomatic({ settings: { energySaver: true } });

  expect(phone.location.watchSamplings()).toEqual([FULL_SAMPLING]);
});

it('turns GPS off when it closes', async () => {
  const phone = await openAutomatic();

  await press('Close');

  expect(phone.location.watchSamplings()).toEqual([]);
});

it('explains a denied permission, with the settings button', async () => {
  await openAutomatic({ conditions: { foreground: 'denied' } });

  expect(screen.getByText('Location not allowed')).toBeVisible();
  expect(screen.getByRole('button', { name: 'Settings' })).toBeVisible();
});
