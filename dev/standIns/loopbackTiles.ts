import { once } from 'node:events';
import { createServer, type RequestListener } from 'node:http';
import type { AddressInfo } from 'node:net';

import type { TileSource } from '@core/ports/tiles';

/** A real HTTP server on this machine, in the place of a tile provider. */
export async function serveTiles(answer: RequestListener) {
  const server = createServer(answer).listen(0, '127.0.0.1');
  await once(server, 'listening');
  const { port } = server.address() as AddressInfo;

  const tileSource: TileSource = {
    attribution: '',
    getTileUrl: (z, x, y) => `http://127.0.0.1:${port}/${z}/${x}/${y}.png`,
  };

  function stop(): void {
    server.close();
    server.closeAllConnections();
  }

  return { tileSource, stop };
}
