import { at } from '@dev/samples/terrain';

import { packBbox } from './plan';
import { tileAt } from './tile';
import { tileUrls } from './tileUrls';

const pack = { id: 'alps', minZoom: 8, maxZoom: 16, bbox: packBbox([[at(0, 0)]]) };
const store = { urlOf: (packId, { z }) => `disk:${packId}/${z}` };
const source = { getTileUrl: (z) => `online:${z}` };
const urlsAt = (position, z) => tileUrls(tileAt(position, z), [pack], store, source);

it('gives both the tile on disk and the one online', () => {
  const { stored, online } = urlsAt(at(0, 0), 16);

  expect([stored[0].url, online]).toEqual(['disk:alps/16', 'online:16']);
});

it('enlarges the top zoom beyond a pack', () => {
  expect(urlsAt(at(0, 0), 18).stored[0]).toEqual({ url: 'disk:alps/16', zoomsOut: 2 });
});

it('falls back to a lower zoom just outside a pack', () => {
  expect(urlsAt(at(5000, 0), 15).stored[0]).toEqual({ url: 'disk:alps/12', zoomsOut: 3 });
});

it('does not look in a pack for somewhere else', () => {
  expect(urlsAt(at(50_000, 0), 16).stored).toEqual([]);
});
