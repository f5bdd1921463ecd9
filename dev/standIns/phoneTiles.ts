import { File } from 'expo-file-system';

import type { TileStore } from '@core/ports/tiles';
import { tilePath } from '@core/tiles/tile';
import { tilesFolder, tileStore } from '@lib/tileStore';

import { drawTile } from './drawTile';
import type { TileFolder } from './tileServer';

/** Inside the app's tiles folder, which is all that the WebView may read. */
export const phoneTileFolder: TileFolder = {
  urlOf(tile) {
    const file = new File(tilesFolder(), tilePath('simulated', tile));
    if (!file.exists) {
      file.create({ intermediates: true });
      file.write(drawTile(tile));
    }
    return file.uri;
  },
  read: (url) => new File(url).bytes(),
};

export const DEV_ID_PREFIX = 'dev-';

/** The real store, blind to real packs. The app removes any that its database does not list. */
export const phoneTileStore: TileStore = {
  ...tileStore,
  listPackIds: async () =>
    (await tileStore.listPackIds()).filter((id) => id.startsWith(DEV_ID_PREFIX)),
};
