import { riverWalk } from '@dev/testing/fixtures';
import { openDetail, openRide, press, screen, waypointRows } from '@dev/testing/screens';

it('lists the waypoints with their legs and running totals', async () => {
  await openDetail();

  expect(waypointRows()).toEqual([
    'Waypoint 1, Gate, leg —, total 0 m',
    'Waypoint 2, Ford, leg 1.0 km, total 1.0 km',
    'Waypoint 3, Mill, leg 1.0 km, total 2.0 km',
  ]);
});

it('shows a waypoint’s comments when its row is pressed', async () => {
  await openDetail();

  await press(/^Waypoint 2/);

  expect(screen.getByText('Not in spate')).toBeVisible();
});

it('goes back to the list after Delete', async () => {
  await openDetail();

  await press('More actions');
  await press('Delete roadbook');
  await press('Delete for good');

  expect(screen.getByText(/No roadbooks yet/)).toBeVisible();
});

it('refuses to start a second ride', async () => {
  await openRide({ roadbooks: [riverWalk, { ...riverWalk, name: 'Hill walk' }] });
  await press('Ride menu');
  await press(/^Roadbooks/);
  await press(/^Hill walk/);

  await press('Navigate');

  expect(screen.getByText('Stop it before you start another.')).toBeVisible();
});
