import { expect, test } from '@playwright/test';

import { distanceM } from '@core/geo/sphere';
import { at } from '@dev/samples/terrain';
import { ford, gate, mill } from '@dev/testing/fixtures';

import { openShippedPage } from './shippedPage';

// As an iPhone's WebView names itself: without "Safari", which Leaflet looks for.
test.use({ hasTouch: true, userAgent: 'Mozilla/5.0 (iPhone) AppleWebKit/605.1.15 Waybead/1.0.0' });

/** A lone waypoint is shown at zoom 16. */
const METRES_PER_POINT = 1.642;

async function edit(page, waypoints) {
  const map = await openShippedPage(page, test.info().outputDir);
  await map.tell({ type: 'route', waypoints, isEditable: true }, { type: 'open' });
  return map;
}

/** Puts a finger down, holds it, and moves it on. Each spot is so many points east of the bead. */
async function touch(page, holdMs, [first, ...rest]) {
  const { x, y, width, height } = await page.locator('.bead').boundingBox();
  const spot = (east) => ({ x: x + width / 2 + east, y: y + height / 2 });
  const session = await page.context().newCDPSession(page);
  const send = (type, touchPoints) =>
    session.send('Input.dispatchTouchEvent', { type, touchPoints });
  await send('touchStart', [spot(first)]);
  await page.waitForTimeout(holdMs);
  for (const east of rest) await send('touchMove', [spot(east)]);
  await send('touchEnd', []);
}

test('a long-press reports its position, once', async ({ page }) => {
  const map = await edit(page, [gate]);

  await touch(page, 1200, [100]);

  await expect.poll(() => map.heard('longPress')).toHaveLength(1);
  expect(distanceM(map.heard('longPress')[0].position, at(100 * METRES_PER_POINT, 0))).toBeLessThan(
    3,
  );
});

test('a long-press beyond 180° reports a longitude within range', async ({ page }) => {
  const map = await edit(page, [{ ...gate, lon: 179.9999 }]);

  await touch(page, 1200, [100]);

  await expect.poll(() => map.heard('longPress')[0]?.position.lon).toBeCloseTo(-179.998, 3);
});

test('a pan is no long-press', async ({ page }) => {
  const map = await edit(page, [gate]);

  await touch(page, 0, [60, 90, 120]);

  await expect.poll(() => map.heard('grabbed')).toHaveLength(1);
  expect(map.heard('longPress')).toEqual([]);
});

test('a tap on a bead reports which', async ({ page }) => {
  const map = await edit(page, [gate, ford, mill]);

  await page.getByText('2', { exact: true }).tap();

  await expect.poll(() => map.heard('beadTapped')).toEqual([{ type: 'beadTapped', seq: 1 }]);
});

test('dragging a bead reports where it was dropped', async ({ page }) => {
  const map = await edit(page, [gate]);

  await touch(page, 0, [0, 40, 80]);

  await expect.poll(() => map.heard('beadDragged')).toHaveLength(1);
  expect(
    distanceM(map.heard('beadDragged')[0].position, at(80 * METRES_PER_POINT, 0)),
  ).toBeLessThan(3);
});

test('holding a bead before dragging it drops no other', async ({ page }) => {
  const map = await edit(page, [gate]);

  await touch(page, 1200, [0, 40, 80]);

  await expect.poll(() => map.heard('beadDragged')).toHaveLength(1);
  expect(map.heard('longPress')).toEqual([]);
});

test('moving one waypoint leaves the other markers as they are', async ({ page }) => {
  const map = await edit(page, [gate, ford, mill]);
  await page
    .locator('.bead')
    .evaluateAll((beads) => beads.forEach((bead) => bead.classList.add('old')));

  await map.tell({
    type: 'route',
    waypoints: [gate, { ...ford, ...at(500, 0) }, mill],
    isEditable: true,
  });

  await expect(page.locator('.bead:not(.old) .number')).toHaveText(['2']);
});

test('a waypoint added out of view is brought into it', async ({ page }) => {
  const map = await edit(page, [gate]);

  await map.tell({ type: 'route', waypoints: [gate, mill], isEditable: true });

  await expect(page.locator('.bead')).toHaveCount(2);
});
