import { riverWalk } from '@dev/testing/fixtures';
import { openApp, openRide, press, screen } from '@dev/testing/screens';

async function openListDuringRide() {
  const phone = await openRide();
  await press('Ride menu');
  await press(/^Roadbooks/);
  return phone;
}

it('acceptance 1: a fresh install shows the empty message and the "+" menu', async () => {
  await openApp();

  expect(screen.getByText('No roadbooks yet. Import a GPX/KML or create one.')).toBeVisible();
  expect(screen.getByRole('button', { name: 'Add a roadbook' })).toBeVisible();
});

it('shows a roadbook’s count and distance on its card', async () => {
  await openApp({ roadbooks: [riverWalk] });

  expect(screen.getByText('3 waypoints · 2.0 km')).toBeVisible();
});

it('shows the last-used date after a ride has started', async () => {
  await openListDuringRide();

  expect(screen.getByText(/^Last used /)).toBeVisible();
});

it('leads back to a running ride', async () => {
  await openListDuringRide();

  await press(/Return to ride/);

  expect(screen.getByText('1/3 · Gate')).toBeVisible();
});

describe('swipe to delete', () => {
  it('deletes after a confirmation', async () => {
    await openApp({ roadbooks: [riverWalk] });

    await press('Delete River walk');
    await press('Delete for good');

    expect(screen.getByText(/No roadbooks yet/)).toBeVisible();
  });

  it('keeps the roadbook on Cancel', async () => {
    const phone = await openApp({ roadbooks: [riverWalk] });

    await press('Delete River walk');
    await press('Cancel');

    expect(phone.sqlite.count('roadbooks')).toBe(1);
  });

  it('is refused during a ride, with a link to the ride', async () => {
    await openListDuringRide();

    await press('Delete River walk');
    await press('Go to ride');

    expect(screen.getByText('1/3 · Gate')).toBeVisible();
  });

  it('says so when the write fails', async () => {
    const phone = await openApp({ roadbooks: [riverWalk] });
    phone.sqlite.failOn(/DELETE/);

    await press('Delete River walk');
    await press('Delete for good');

    expect(
      screen.getByText('The roadbook was not deleted. The phone’s storage is full.'),
    ).toBeVisible();
  });
});
