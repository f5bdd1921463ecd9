import { fileOf } from '@dev/standIns/files';
import { gpx, wpt } from '@dev/testing/fixtures';
import { openApp, press, reading, screen, type } from '@dev/testing/screens';

/** Five points 0.01° of latitude apart: four legs of 1,112 m. */
const fivePoints = gpx(
  [0, 1, 2, 3, 4].map((index) => wpt(`P${index}`, 46 + index / 100, 7)).join(''),
);

async function pickFile(name, content) {
  const phone = await openApp();
  phone.files.picked = fileOf(name, content);
  await press('Add a roadbook');
  await press(/^Import file/);
  return phone;
}

it('acceptance 2: a GPX with 5 wpt is saved with 5 waypoints and their summed distance', async () => {
  await pickFile('ridge.gpx', fivePoints);

  await press('Save');
  await press('Back');

  expect(screen.getByText('5 waypoints · 4.4 km')).toBeVisible();
});

it('acceptance 4: a text file renamed to .gpx is refused, and nothing is saved', async () => {
  const phone = await pickFile('notes.gpx', 'Buy bread and batteries');

  expect(screen.getByText('File could not be read')).toBeVisible();
  expect(phone.sqlite.count('roadbooks')).toBe(0);
});

it('previews the count and the distance', async () => {
  await pickFile('ridge.gpx', fivePoints);

  expect([reading('Waypoints'), reading('Distance')]).toEqual(['5', '4.4 km']);
});

it('saves nothing on Cancel', async () => {
  await pickFile('ridge.gpx', fivePoints);

  await press('Cancel');

  expect(screen.getByText(/No roadbooks yet/)).toBeVisible();
});

it('saves under the name that the user typed', async () => {
  await pickFile('ridge.gpx', fivePoints);

  await type('Name', 'Sunday ridge');
  await press('Save');

  expect(screen.getByRole('heading', { name: 'Sunday ridge' })).toBeVisible();
});

it('does not save without a name', async () => {
  const phone = await pickFile('ridge.gpx', fivePoints);

  await type('Name', '  ');
  await press('Save');

  expect(phone.sqlite.count('roadbooks')).toBe(0);
});

it('keeps the typed name beside the error when saving fails', async () => {
  const phone = await pickFile('ridge.gpx', fivePoints);
  await type('Name', 'Sunday ridge');
  phone.sqlite.failOn(/INTO waypoints/);

  await press('Save');

  expect(screen.getByText(/^The roadbook was not saved/)).toBeVisible();
  expect(screen.getByLabelText('Name')).toHaveDisplayValue('Sunday ridge');
});

it('offers another file after an error', async () => {
  const phone = await pickFile('empty.gpx', gpx(''));
  phone.files.picked = fileOf('ridge.gpx', fivePoints);

  await press('Choose another file');

  expect(reading('Waypoints')).toBe('5');
});

it('goes back when the picker is closed', async () => {
  await openApp();

  await press('Import');

  expect(screen.getByText(/No roadbooks yet/)).toBeVisible();
});
