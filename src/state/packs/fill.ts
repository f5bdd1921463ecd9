import type { Line } from '@core/geo/position';
import type { Services } from '@core/ports/services';
import { downloadTiles, type Tally } from '@core/tiles/download';
import { NO_MAP_SOURCE, type Pack } from '@core/tiles/pack';
import { planStrips, TOO_MANY_TILES } from '@core/tiles/plan';
import { countText } from '@core/units/words';

import { failed, type Shelf } from './shelf';

export interface Job {
  pack: Pack;
  lines: Line[];
  signal: AbortSignal;
}

/** Downloads what a pack lacks, saving its progress, and gives the pack as it ends up. */
export async function fill(services: Services, shelf: Shelf, job: Job): Promise<Pack> {
  const { pack, lines, signal } = job;
  const { tileSource, clock } = services;
  if (!tileSource) return failed(pack, `${NO_MAP_SOURCE}.`);

  const minutes = Math.ceil((shelf.retryAt() - clock.now()) / 60_000);
  if (minutes > 0) {
    return failed(
      pack,
      `The map server asked for a break. Retry in ${countText(minutes, 'minute')}.`,
    );
  }

  const strips = planStrips(lines, pack);
  if (!strips) return failed(pack, TOO_MANY_TILES);

  function counting({ progress, addedBytes }: Tally): Pack {
    return { ...pack, state: 'downloading', progress, bytes: pack.bytes + addedBytes };
  }

  await shelf.save({ ...pack, state: 'downloading' });
  const { failure, absentCount, ...tally } = await downloadTiles(
    { ...services, tileSource },
    { packId: pack.id, strips, signal, onProgress: (soFar) => shelf.save(counting(soFar)) },
  );
  if (failure) return failed({ ...counting(tally), retryAt: failure.retryAt }, failure.reason);
  const gaps = `The map server lacks ${countText(absentCount, 'tile')} of this area.`;
  return { ...counting(tally), state: 'ready', failure: absentCount > 0 ? gaps : null };
}
