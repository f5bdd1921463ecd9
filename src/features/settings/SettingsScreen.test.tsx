import { readSettings } from '@data/settings';
import { killAndReopen, openApp, press, screen } from '@dev/testing/screens';

async function openSettings(settings) {
  const phone = await openApp({ settings });
  await press('Settings');
  return phone;
}

it.each([
  ['Imperial', 'radio', { units: 'imperial' }],
  ['10 m', 'radio', { requiredAccuracyM: 10 }],
  ['Increase auto-switch distance', 'button', { autoSwitchM: 40 }],
  ['Decrease auto-switch distance', 'button', { autoSwitchM: 25 }],
  ['Energy saver', 'switch', { energySaver: true }],
  ['Background navigation', 'switch', { backgroundNav: false }],
])('stores a press on "%s"', async (name, role, stored) => {
  const phone = await openSettings();

  await press(name, role);

  expect(await readSettings(phone.sqlite.sql)).toMatchObject(stored);
});

it('shows a stored choice after a restart', async () => {
  const phone = await openSettings();
  await press('Nautical', 'radio');

  await killAndReopen(phone);
  await press('Settings');

  expect(screen.getByRole('radio', { name: 'Nautical' })).toBeChecked();
});

it('goes no higher than 500 m for auto-switch', async () => {
  await openSettings({ autoSwitchM: 500 });

  expect(screen.getByRole('button', { name: 'Increase auto-switch distance' })).toBeDisabled();
});

it('keeps the battery warning in view with background navigation off', async () => {
  await openSettings({ backgroundNav: false });

  expect(screen.getByText(/can drain the battery/)).toBeVisible();
});

it('leads to the system settings when "always" has been refused', async () => {
  const phone = await openApp({ conditions: { background: 'denied' } });
  await press('Settings');

  await press(/^Allow location/);

  expect(phone.conditions.getState().background).toBe('granted');
});

it('keeps the old value, and says so, when the write fails', async () => {
  const phone = await openSettings();
  phone.sqlite.failOn(/INTO settings/);

  await press('Imperial', 'radio');

  expect(screen.getByText(/^The setting was not changed/)).toBeVisible();
  expect(screen.getByRole('radio', { name: 'Metric' })).toBeChecked();
});
