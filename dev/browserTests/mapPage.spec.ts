import { expect, test } from '@playwright/test';

import { at, place } from '@dev/samples/terrain';
import { ford, gate, mill } from '@dev/testing/fixtures';

import { openShippedPage } from './shippedPage';

const noTiles = () => ({ stored: [], online: null });
const progress = (activeWaypointSeq, reachedSeqs = []) => ({
  type: 'progress',
  progress: { activeWaypointSeq, reachedSeqs },
});
const posts = Array.from({ length: 2000 }, (_, index) => place('Post', 0, 50 * index));
const CENTRE = { x: 195, y: 422 };

async function show(page, waypoints) {
  const map = await openShippedPage(page, test.info().outputDir, noTiles);
  await map.tell({ type: 'route', waypoints, isEditable: false }, { type: 'open' });
  return map;
}

test('a name that is HTML shows as text', async ({ page }) => {
  const name = '<img src=x onerror=alert(1)>';
  const map = await show(page, [place(name, 0, 0)]);

  await map.tell(progress(0));

  await expect(page.getByText(name)).toBeVisible();
});

test('beads show which waypoints are reached and which is active', async ({ page }) => {
  const map = await show(page, [gate, ford, mill]);

  await map.tell(progress(1, [0]));

  await expect(page.locator('.reached .number')).toHaveText('1');
  await expect(page.locator('.active .number')).toHaveText('2');
});

test('with no tiles, the page says so and still draws the route', async ({ page }) => {
  const map = await show(page, [gate, ford, mill]);

  await expect.poll(() => map.heard('coverage').at(-1)).toMatchObject({ isBlank: true });
  await expect(page.locator('.bead')).toHaveCount(3);
});

test('2,000 waypoints are thinned, but the active one is kept', async ({ page }) => {
  const map = await show(page, posts);

  await map.tell(progress(1234));

  expect(await page.locator('.bead').count()).toBeLessThan(20);
  await expect(page.locator('.active .number')).toHaveText('1235');
});

test('a route across 180° is fitted the short way', async ({ page }) => {
  const map = await show(
    page,
    [179.99, -179.99].map((lon) => ({ name: 'Reef', lat: -17, lon })),
  );

  await expect.poll(() => map.heard('view').at(-1)?.zoom).toBe(14);
});

test('following keeps the position in the middle', async ({ page }) => {
  const map = await show(page, [gate, ford, mill]);

  await map.tell(
    { type: 'follow', isOn: true },
    { type: 'position', position: { ...at(9000, 0), accuracyM: 5 } },
  );

  const { x, width } = await page.locator('.puck').boundingBox();
  expect(x + width / 2).toBeCloseTo(CENTRE.x, -0.5);
});

test('outside a ride, a bead lies over the user’s own dot', async ({ page }) => {
  const map = await show(page, [gate]);
  const layerOf = (selector) =>
    page.locator(selector).evaluate((shape) => Number(shape.parentElement.style.zIndex));

  await map.tell({ type: 'position', position: { ...gate, accuracyM: 5 } });

  expect(await layerOf('.bead')).toBeGreaterThan(await layerOf('.puck'));
});

test('a message on the window, as iOS sends it, is heard once', async ({ page }) => {
  const map = await show(page, [gate]);

  await page.evaluate(() =>
    window.dispatchEvent(new MessageEvent('message', { data: '{"type":"zoom","steps":-5}' })),
  );

  await expect.poll(() => map.heard('view').at(-1)?.zoom).toBe(11);
});
