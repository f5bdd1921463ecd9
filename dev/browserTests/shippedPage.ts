import path from 'node:path';

import type { Page } from '@playwright/test';

import type { Tile } from '@core/tiles/tile';
import type { TileUrls } from '@core/tiles/tileUrls';
import { putFile } from '@dev/standIns/nodeTiles';
import type { FromPage, ToPage } from '@map/messages';
import { MAP_PAGE } from '@map/page.generated';
import { PALETTES } from '@ui/theme/palettes';

/** Loads the app's Leaflet page over `file://` from `folder`, and stands in for the WebView. */
export async function openShippedPage(
  page: Page,
  folder: string,
  urlsFor?: (tile: Tile) => TileUrls,
) {
  const heard: FromPage[] = [];

  /** Delivers as Android's WebView does. */
  async function tell(...messages: ToPage[]): Promise<void> {
    await page.evaluate(
      (all) => all.forEach((data) => document.dispatchEvent(new MessageEvent('message', { data }))),
      messages.map((message) => JSON.stringify(message)),
    );
  }

  await page.exposeFunction('toApp', async (json: string) => {
    const message = JSON.parse(json) as FromPage;
    heard.push(message);
    if (message.type === 'tileWanted' && urlsFor) {
      await tell({ type: 'tileUrls', tile: message.tile, urls: urlsFor(message.tile) });
    }
  });
  await page.addInitScript('window.ReactNativeWebView = { postMessage: (json) => toApp(json) }');
  await page.goto(putFile(path.join(folder, 'map.html'), MAP_PAGE));
  await tell({ type: 'look', look: { colors: PALETTES.light, tiles: 'plain' } });

  return { tell, heard: (type: FromPage['type']) => heard.filter((each) => each.type === type) };
}
