import { expect, test } from '@playwright/test';

import { tileUrls } from '@core/tiles/tileUrls';
import { drawTile } from '@dev/standIns/drawTile';
import { serveTiles } from '@dev/standIns/loopbackTiles';
import { createNodePhone } from '@dev/standIns/nodePhone';
import { riverWalk } from '@dev/testing/fixtures';
import { createTileClient } from '@lib/tileClient';
import { createApp } from '@state/app';

import { openShippedPage } from './shippedPage';

const picture = drawTile({ z: 14, x: 1, y: 1 });
const sendPicture = (_request, response) => response.end(picture);

/** Runs the real downloader, with axios, against a server that then stops. */
async function downloadFrom(answer, maxZoom = 16) {
  const { tileSource, stop } = await serveTiles(answer);
  const phone = createNodePhone();
  const app = createApp({
    ...phone.services,
    tileSource,
    tileClient: createTileClient('Waybead/test'),
  });
  const packs = () => app.packs.store.getState().packs;

  await app.packs.download(await app.library.add(riverWalk, 'created'), { shape: 'box', maxZoom });
  await expect.poll(() => packs()[0].state, { timeout: 60_000 }).toMatch(/ready|failed/);
  stop();

  const urlsFor = (tile) => tileUrls(tile, packs(), phone.services.tileStore, tileSource);
  return { pack: packs()[0], folder: phone.tilesFolder, urlsFor };
}

async function showOffline(page, { folder, urlsFor }) {
  const map = await openShippedPage(page, folder, urlsFor);
  await map.tell(
    { type: 'route', waypoints: riverWalk.waypoints, isEditable: false },
    { type: 'open' },
  );
  return map;
}

test('acceptance 10: the shipped page draws a downloaded pack once the server has gone', async ({
  page,
}) => {
  await showOffline(page, await downloadFrom(sendPicture));

  await expect(page.locator('.slot img[src^="file:"]').first()).toBeVisible();
  await expect(page.locator('.slot:empty')).toHaveCount(0);
});

test('beyond a pack’s top zoom, its tiles are enlarged', async ({ page }) => {
  const map = await showOffline(page, await downloadFrom(sendPicture, 12));

  const { width } = await page.locator('.slot img[src*="/12/"]').first().boundingBox();

  expect(width).toBe(256 * 2 ** (map.heard('view').at(-1).zoom - 12));
});

test('the downloader names the app to the server', async () => {
  const agents = new Set();

  await downloadFrom((request, response) => {
    agents.add(request.headers['user-agent']);
    sendPicture(request, response);
  }, 9);

  expect([...agents]).toEqual(['Waybead/test']);
});

test('a dropped connection fails the pack', async () => {
  const { pack } = await downloadFrom((request) => request.socket.destroy());

  expect(pack.failure).toBe('The map server could not be reached.');
});

test('a Retry-After header is remembered', async () => {
  const { pack } = await downloadFrom((_, response) =>
    response.writeHead(429, { 'Retry-After': '600' }).end(),
  );

  expect(pack.retryAt).toBeGreaterThan(Date.now() + 500_000);
});
