import { File, Paths } from 'expo-file-system';

import { publishMapPage, tileStore } from './tileStore';

const tile = { z: 9, x: 267, y: 181 };

it('writes a tile to tiles/{packId}/{z}/{x}/{y}.png, and leaves no partial file', async () => {
  await tileStore.write('pack', tile, Uint8Array.of(1, 2));

  const stored = new File(Paths.document, 'tiles/pack/9/267/181.png');
  expect(stored.parentDirectory.list().map(({ uri }) => uri)).toEqual([stored.uri]);
});

it('gives the map the address that it wrote to', async () => {
  await tileStore.write('pack', tile, Uint8Array.of(3, 4));

  expect([...(await new File(tileStore.urlOf('pack', tile)).bytes())]).toEqual([3, 4]);
});

it('does not take the map’s page for a pack', async () => {
  await tileStore.write('pack', tile, Uint8Array.of(1));
  await publishMapPage('<html>');

  expect(await tileStore.listPackIds()).toEqual(['pack']);
});

it('replaces the page that an older version left', async () => {
  await publishMapPage('old');

  const { pageUri } = await publishMapPage('new');

  expect(await new File(pageUri).text()).toBe('new');
});
