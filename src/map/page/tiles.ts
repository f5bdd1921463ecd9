import {
  DomUtil,
  GridLayer,
  type Coords,
  type DoneCallback,
  type Map as LeafletMap,
} from 'leaflet';

import { TILE_SIZE, tileAt, tileKey, type Tile } from '@core/tiles/tile';
import type { StoredTile, TileUrls } from '@core/tiles/tileUrls';

import { send, toPosition } from './bridge';

const RETRY_EVERY_MS = 15_000;

interface Slot {
  tile: Tile;
  shows: 'waiting' | 'blank' | 'enlarged' | 'sharp';
  done: DoneCallback;
}

function loadImage(url: string): Promise<HTMLImageElement | null> {
  return new Promise((resolve) => {
    const image = new Image();
    image.onload = () => resolve(image);
    image.onerror = () => resolve(null);
    image.src = url;
  });
}

/** The sharpest that is on disk, enlarged so that the part of it that is `tile` fills the slot. */
async function loadStored(tile: Tile, stored: StoredTile[]) {
  for (const { url, zoomsOut } of stored) {
    const image = await loadImage(url);
    if (!image) continue;
    const times = 2 ** zoomsOut;
    const offset = (index: number) => `${-(index % times) * TILE_SIZE}px`;
    image.style.transform = `translate(${offset(tile.x)}, ${offset(tile.y)}) scale(${times})`;
    return { image, isSharp: zoomsOut === 0 };
  }
  return null;
}

/** A tile layer that asks the app where each tile may be found. */
export function addTiles(map: LeafletMap) {
  const slots = new Map<HTMLElement, Slot>();

  class AskingLayer extends GridLayer {
    override createTile({ z, x, y }: Coords, done: DoneCallback): HTMLElement {
      const element = DomUtil.create('div', 'slot');
      slots.set(element, { tile: { z, x, y }, shows: 'waiting', done });
      send({ type: 'tileWanted', tile: { z, x, y } });
      return element;
    }
  }

  function slotsFor(tile: Tile) {
    return [...slots].filter(([, slot]) => tileKey(slot.tile) === tileKey(tile));
  }

  function reportCoverage(): void {
    const middle = tileAt(toPosition(map.getCenter()), Math.round(map.getZoom()));
    send({
      type: 'coverage',
      isBlank: slotsFor(middle).some(([, slot]) => slot.shows === 'blank'),
    });
  }

  async function fill(element: HTMLElement, slot: Slot, urls: TileUrls): Promise<void> {
    function show(shows: Slot['shows'], ...images: HTMLImageElement[]): void {
      element.replaceChildren(...images);
      if (slot.shows === 'waiting') slot.done(undefined, element);
      slot.shows = shows;
      reportCoverage();
    }

    // Shown at once, since a weak signal can keep the online tile pending for a long time.
    const stored = await loadStored(slot.tile, urls.stored);
    if (stored) show(stored.isSharp ? 'sharp' : 'enlarged', stored.image);
    if (stored?.isSharp) return;

    const online = urls.online && (await loadImage(urls.online));
    if (online) show('sharp', online);
    else if (!stored) show('blank');
  }

  const layer = new AskingLayer().on('tileunload', ({ tile }) => slots.delete(tile));
  map.on('moveend', reportCoverage);
  // The network may be back.
  setInterval(() => {
    for (const { tile, shows } of slots.values()) {
      if (shows === 'blank' || shows === 'enlarged') send({ type: 'tileWanted', tile });
    }
  }, RETRY_EVERY_MS);

  return {
    /** Left until the view is set, so that no tiles are fetched for a view nobody sees. */
    start: () => void layer.addTo(map),

    load(tile: Tile, urls: TileUrls): void {
      for (const [element, slot] of slotsFor(tile)) void fill(element, slot, urls);
    },
  };
}
