import { fileOf } from '@dev/standIns/files';
import { openDetail, press, reading, screen } from '@dev/testing/screens';

async function exportBy(label) {
  const phone = await openDetail();
  await press('More actions');
  await press(label);
  return phone;
}

it('acceptance 12: an exported roadbook comes back with its name, count and comments', async () => {
  const phone = await exportBy('Export to Files');
  phone.files.picked = fileOf('copy.gpx', phone.files.sent[0].text);
  await press('Done');
  await press('Back');

  await press('Add a roadbook');
  await press(/^Import file/);
  await press('Save');
  await press(/^Waypoint 2/);

  expect(screen.getByRole('heading', { name: 'River walk' })).toBeVisible();
  expect(reading('Waypoints')).toBe('3');
  expect(screen.getByText('Not in spate')).toBeVisible();
});

it.each([
  ['Send by mail', 'mail'],
  ['Share', 'share'],
  ['Export for a computer', 'saveForComputer'],
])('"%s" hands the GPX to %s', async (label, by) => {
  const phone = await exportBy(label);

  expect(phone.files.sent).toMatchObject([{ by, baseName: 'River-walk' }]);
});

it('names the file that it saved', async () => {
  await exportBy('Export to Files');

  expect(screen.getByText('Saved as River-walk.gpx')).toBeVisible();
});

it('does not claim that a mail was sent', async () => {
  await exportBy('Send by mail');

  expect(screen.queryByText('Exported')).toBeNull();
});

it('says so when the export fails', async () => {
  const phone = await openDetail();
  phone.sqlite.failOn(/FROM trackPoints/);

  await press('More actions');
  await press('Share');

  expect(screen.getByText(/^The roadbook was not exported/)).toBeVisible();
});
