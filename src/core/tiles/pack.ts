import type { Roadbook } from '@core/roadbook/roadbook';
import { shareMeasure } from '@core/units/measures';
import { bytesText } from '@core/units/words';

import type { Bbox } from './bbox';

export const NO_MAP_SOURCE = 'No map source is set up';

export const MIN_PACK_ZOOM = 8;
export const MAX_PACK_ZOOM = 16;

export interface PackChoice {
  shape: 'box' | 'corridor';
  maxZoom: number;
}

/** The offline map of one roadbook. */
export interface Pack extends PackChoice {
  id: string;
  roadbookId: string;
  bbox: Bbox;
  minZoom: number;
  state: 'queued' | 'downloading' | 'ready' | 'failed';
  bytes: number;
  /** From 0 to 1. */
  progress: number;
  /** Why it has failed, or what a ready pack had to do without. */
  failure: string | null;
  /** The server asked for no requests before this time. */
  retryAt: number | null;
  /** The roadbook's, when the pack was planned. */
  routeVersion: number;
}

export function packFor(packs: Pack[], roadbookId: string): Pack | undefined {
  return packs.find((pack) => pack.roadbookId === roadbookId);
}

export function isDownloading({ state }: Pack): boolean {
  return state === 'queued' || state === 'downloading';
}

export function isOutdated(pack: Pack, roadbook: Roadbook): boolean {
  return pack.routeVersion !== roadbook.routeVersion;
}

export function packStatusText(pack: Pack, roadbook: Roadbook): string {
  const size = bytesText(pack.bytes);
  const soFar = `${shareMeasure(pack.progress).value}% · ${size}`;
  switch (pack.state) {
    case 'queued':
      return 'Waiting for another download';
    case 'downloading':
      return `Downloading ${soFar}`;
    case 'failed':
      return `Stopped at ${soFar}`;
    case 'ready':
      if (isOutdated(pack, roadbook)) return `The route has changed · ${size}`;
      return pack.failure ? `Ready, with gaps · ${size}` : `Ready · ${size}`;
  }
}
