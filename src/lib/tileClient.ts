import { create, isAxiosError } from 'axios';

import type { TileClient } from '@core/ports/tiles';

const STALL_AFTER_MS = 20_000;

export function createTileClient(userAgent: string): TileClient {
  const http = create({
    responseType: 'arraybuffer',
    timeout: STALL_AFTER_MS,
    headers: { 'User-Agent': userAgent, Accept: 'image/png, image/jpeg, image/webp' },
    validateStatus: () => true,
  });

  return {
    async get(url, signal) {
      try {
        const { status, headers, data } = await http.get<ArrayBuffer>(url, { signal });
        return { status, retryAfter: headers['retry-after'] ?? null, body: new Uint8Array(data) };
      } catch (cause) {
        const hasStalled = isAxiosError(cause) && cause.code === 'ECONNABORTED';
        const reason = hasStalled
          ? 'The map server stopped answering.'
          : 'The map server could not be reached.';
        throw new Error(reason, { cause });
      }
    },
  };
}
