import Constants from 'expo-constants';

import type { TileSource } from '@core/ports/tiles';

/** Tile servers want to know who is asking, and a file page sends no Referer. */
export const USER_AGENT = `Waybead/${Constants.expoConfig?.version}`;

/** Null in a build that was given no tile address. */
export function configuredTileSource(): TileSource | null {
  const { tileUrlTemplate, tileAttribution = '' }: Record<string, string | undefined> =
    Constants.expoConfig?.extra ?? {};
  if (!tileUrlTemplate) return null;
  return {
    attribution: tileAttribution,
    getTileUrl: (z, x, y) =>
      tileUrlTemplate.replace('{z}', `${z}`).replace('{x}', `${x}`).replace('{y}', `${y}`),
  };
}
