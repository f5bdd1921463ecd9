import { at } from '@dev/samples/terrain';

import { packBbox } from './plan';
import { tileAt } from './tile';
import { tileUrls } from './tileUrls';

const pack = { id: 'alps', minZoom: 8, maxZoom: 16, bbox: packBbox([[at(0, 0)]]) };
const store = { urlOf: (packId, { z }) => `disk:${packId}/${z}` };
const source = { getTileUrl: (z) => `online:${z}` };
const urlsAt = (position, z) => tileUrls(tileAt(position, z), [pack], store, source);

it('tries the disk before the network', () => {
  expect(urlsAt(at(0, 0), 16)).toEqual({ sharp: ['disk:alps/16', 'online:16'], coarse: [] });
});

it('enlarges the top zoom beyond a pack', () => {
  expect(urlsAt(at(0, 0), 18).coarse).toEqual([{ url: 'disk:alps/16', zoomsOut: 2 }]);
});

it('does not look in a pack for somewhere else', () => {
  expect(urlsAt(at(50_000, 0), 16).sharp).toEqual(['online:16']);
});
