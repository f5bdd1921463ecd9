import { ford, gate, mill } from '@dev/testing/fixtures';
import { killAndReopen, moveTo, openRide, press, reading, screen } from '@dev/testing/screens';

async function rideToTheEnd() {
  const phone = await openRide();
  for (const waypoint of [gate, ford, mill]) await moveTo(phone, waypoint, { speedMs: 20 });
  return phone;
}

const rideStates = (phone) => phone.sqlite.sql.all('SELECT state FROM rides', []);

it('acceptance 8: the last waypoint opens the summary, with all waypoints reached', async () => {
  await rideToTheEnd();

  expect(screen.getByText('Roadbook complete')).toBeVisible();
  expect(reading('Waypoints reached')).toBe('3 / 3');
});

it('shows the time, the distance and the speeds', async () => {
  await rideToTheEnd();

  expect(['Time', 'Distance', 'Average', 'Top speed'].map(reading)).toEqual([
    '3:00 min',
    '2.0 km',
    '39.9 km/h',
    '72.0 km/h',
  ]);
});

it('counts only what was reached when the ride is stopped early', async () => {
  const phone = await openRide();
  await moveTo(phone, gate);

  await press('Stop');
  await press('Stop ride');

  expect(reading('Waypoints reached')).toBe('1 / 3');
});

it('waits for an open editor to close', async () => {
  const phone = await openRide();
  await press('Ride menu');
  await press(/^Roadbooks/);
  await press('Add a roadbook');
  await press(/^New automatic/);
  for (const waypoint of [gate, ford, mill]) await moveTo(phone, waypoint);

  await press('Close');

  expect(screen.getByText('Roadbook complete')).toBeVisible();
});

it('keeps the ride on Save', async () => {
  const phone = await rideToTheEnd();

  await press('Save');

  expect(await rideStates(phone)).toEqual([{ state: 'finished' }]);
});

it('does not come back at the next launch after Save', async () => {
  const phone = await rideToTheEnd();
  await press('Save');

  await killAndReopen(phone);

  expect(screen.getByRole('heading', { name: 'Roadbooks' })).toBeVisible();
});

it('drops the ride and its path on Discard', async () => {
  const phone = await rideToTheEnd();

  await press('Discard');
  await press('Discard ride');

  expect(await rideStates(phone)).toEqual([{ state: 'discarded' }]);
  expect(phone.sqlite.count('rideFixes')).toBe(0);
});

it('stays open, and says so, when Save fails', async () => {
  const phone = await rideToTheEnd();
  phone.sqlite.failOn(/UPDATE rides/);

  await press('Save');

  expect(screen.getByText(/^The ride was not saved/)).toBeVisible();
});
