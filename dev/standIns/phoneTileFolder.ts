import { File } from 'expo-file-system';

import { tilePath } from '@core/tiles/tile';
import { tilesFolder } from '@lib/tileStore';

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
