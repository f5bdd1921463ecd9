import { expect, test } from '@playwright/test';

import { gpx, wpt } from '@dev/testing/fixtures';

test('the preview imports a file and rides it to the summary', async ({ page }) => {
  const press = (name, role = 'button') => page.getByRole(role, { name, exact: true }).click();
  const buffer = Buffer.from(
    gpx(wpt('Quay', 46, 7) + wpt('Buoy', 46.01, 7) + wpt('Cove', 46.01, 7.01)),
  );
  await page.goto('/');

  await press('Add a roadbook');
  const picker = page.waitForEvent('filechooser');
  await press(/Import file/);
  await (await picker).setFiles({ name: 'bay.gpx', mimeType: 'text/xml', buffer });
  await press('Save');
  await press('Navigate');
  await press('Simulator');
  await press('100×', 'radio');
  await press('Dismiss');

  await expect(page.getByLabel('Waypoints reached: 3 / 3')).toBeVisible({ timeout: 30_000 });
});
