import { Directory, File, Paths } from 'expo-file-system';
// The newer API does these on the JS thread, and a pack can hold 100,000 files.
import { deleteAsync, readDirectoryAsync } from 'expo-file-system/legacy';

import type { TileStore } from '@core/ports/tiles';
import { rowsAmong, tilePath } from '@core/tiles/tile';

/** Worked out each time, because iOS moves the app's container at every update. */
export const tilesFolder = () => new Directory(Paths.document, 'tiles');

/** A plain write that is cut short would leave half a file under the real name. */
async function writeWhole(path: string, content: Uint8Array | string): Promise<void> {
  const partial = new File(tilesFolder(), `${path}.part`);
  partial.create({ intermediates: true, overwrite: true });
  partial.write(content);
  await partial.move(new File(tilesFolder(), path), { overwrite: true });
}

export const tileStore: TileStore = {
  urlOf: (packId, tile) => Paths.join(tilesFolder(), tilePath(packId, tile)),
  write: (packId, tile, bytes) => writeWhole(tilePath(packId, tile), bytes),
  remove: (packId) => deleteAsync(new Directory(tilesFolder(), packId).uri, { idempotent: true }),
  freeBytes: () => Paths.availableDiskSpace ?? null,

  async listColumn(packId, z, x) {
    const column = new Directory(tilesFolder(), `${packId}/${z}/${x}`);
    return column.exists ? rowsAmong(await readDirectoryAsync(column.uri)) : [];
  },

  async listPackIds() {
    const entries = tilesFolder().exists ? tilesFolder().list() : [];
    return entries.filter((entry) => entry instanceof Directory).map((folder) => folder.name);
  },
};

/** Puts the map's page beside the tiles: on an iPhone, only a page loaded from there can read them. */
export async function publishMapPage(html: string) {
  const page = new File(tilesFolder(), 'map.html');
  if (!page.exists || (await page.text()) !== html) await writeWhole(page.name, html);
  return { pageUri: page.uri, folderUri: tilesFolder().uri };
}
