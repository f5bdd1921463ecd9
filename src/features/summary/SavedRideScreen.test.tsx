import { ford, gate, mill } from '@dev/testing/fixtures';
import { moveTo, openRide, press, reading, screen } from '@dev/testing/screens';

async function saveARideWithAPause() {
  const phone = await openRide();
  await moveTo(phone, gate);
  await press('Pause');
  await press('Resume');
  await moveTo(phone, ford);
  await moveTo(phone, mill);
  await press('Save');
  return phone;
}

it('is listed on the detail screen', async () => {
  await saveARideWithAPause();

  expect(screen.getByText(/^3 \/ 3 · 1.0 km · 3:0\d min$/)).toBeVisible();
});

it('opens a summary that a later edit has not rewritten', async () => {
  await saveARideWithAPause();
  await press('Edit');
  await press('Remove Mill');
  await press('Save');

  await press(/^Ride of/);

  expect(reading('Waypoints reached')).toBe('3 / 3');
});

it('is shared as a track with times, and a segment each side of the pause', async () => {
  const phone = await saveARideWithAPause();
  await press(/^Ride of/);

  await press('Share GPX');

  expect(phone.files.sent[0].text.match(/<trkseg>|(?<=<time>2027-06-01T)\d\d:\d\d/g)).toEqual([
    '<trkseg>',
    '12:01',
    '<trkseg>',
    '12:02',
    '12:03',
  ]);
});

it('can be deleted', async () => {
  await saveARideWithAPause();
  await press(/^Ride of/);

  await press('Delete');
  await press('Delete ride');

  expect(screen.getByRole('button', { name: 'Navigate' })).toBeVisible();
  expect(screen.queryByText('Saved rides')).toBeNull();
});
