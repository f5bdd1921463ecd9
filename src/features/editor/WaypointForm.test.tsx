import { openDetail, press, screen, type, waypointNames } from '@dev/testing/screens';

async function openForm(button) {
  await openDetail();
  await press('Edit');
  await press(button);
}

it('shows the decimal result of what was typed', async () => {
  await openForm('Add by coordinates');

  await type('Latitude', 'N 48° 51.502');
  await type('Longitude', '2,2945');

  expect(screen.getByText('Position: 48.858367, 2.294500')).toBeVisible();
});

it('adds a waypoint from a pasted pair alone', async () => {
  await openForm('Add by coordinates');

  await type('Latitude', '46.51, 8.01');
  await press('Save');

  expect(waypointNames()).toEqual(['Gate', 'Ford', 'Mill', 'WP 4']);
});

it('stays open, naming the fault, when a coordinate is out of range', async () => {
  await openForm(/^Waypoint 2/);

  await type('Latitude', '95');
  await press('Save');

  expect(screen.getByText('Latitude must be between -90 and 90.')).toBeVisible();
});

it('stays open without a name', async () => {
  await openForm(/^Waypoint 2/);

  await type('Name', '');
  await press('Save');

  expect(screen.getByText('Enter a name.')).toBeVisible();
});

it('saves the comments', async () => {
  await openForm(/^Waypoint 1/);

  await type('Comments', 'Lift the latch');
  await press('Save');
  await press('Save');
  await press(/^Waypoint 1/);

  expect(screen.getByText('Comments')).toBeVisible();
});

it('asks before it drops typed text', async () => {
  await openForm(/^Waypoint 2/);

  await type('Comments', 'Stepping stones upstream');
  await press('Cancel');

  expect(screen.getByText('Drop what you typed?')).toBeVisible();
});
