import {
  DomUtil,
  GridLayer,
  type Coords,
  type DoneCallback,
  type Map as LeafletMap,
} from 'leaflet';

import { TILE_SIZE, tileAt, tileKey, type Tile } from '@core/tiles/tile';
import type { TileUrls } from '@core/tiles/tileUrls';

import { send, toPosition } from './bridge';

const RETRY_EVERY_MS = 15_000;

interface Slot {
  tile: Tile;
  hasFailed: boolean;
  done: DoneCallback;
}

/** The first of `options` whose image loads. */
async function firstLoaded<Option extends { url: string }>(options: Option[]) {
  for (const option of options) {
    const image = new Image();
    const hasLoaded = await new Promise((resolve) => {
      image.onload = () => resolve(true);
      image.onerror = () => resolve(false);
      image.src = option.url;
    });
    if (hasLoaded) return { ...option, image };
  }
  return null;
}

async function showSharp(element: HTMLElement, urls: TileUrls): Promise<boolean> {
  const found = await firstLoaded(urls.sharp.map((url) => ({ url })));
  if (found) element.append(found.image);
  return found !== null;
}

/** Enlarges a lower zoom's tile, so that the part of it that is this tile fills the slot. */
async function showCoarse(element: HTMLElement, tile: Tile, urls: TileUrls): Promise<boolean> {
  const found = await firstLoaded(urls.coarse);
  if (!found) return false;
  const times = 2 ** found.zoomsOut;
  const offset = (index: number) => `${-(index % times) * TILE_SIZE}px`;
  found.image.style.transform = `translate(${offset(tile.x)}, ${offset(tile.y)}) scale(${times})`;
  element.prepend(found.image);
  return true;
}

/** A tile layer that asks the app where each tile may be found. */
export function addTiles(map: LeafletMap) {
  const slots = new Map<HTMLElement, Slot>();

  class AskingLayer extends GridLayer {
    override createTile({ z, x, y }: Coords, done: DoneCallback): HTMLElement {
      const element = DomUtil.create('div', 'slot');
      slots.set(element, { tile: { z, x, y }, hasFailed: false, done });
      send({ type: 'tileWanted', tile: { z, x, y } });
      return element;
    }
  }

  function slotsFor(tile: Tile) {
    return [...slots].filter(([, slot]) => tileKey(slot.tile) === tileKey(tile));
  }

  function reportCoverage(): void {
    const middle = tileAt(toPosition(map.getCenter()), Math.round(map.getZoom()));
    send({ type: 'coverage', isBlank: slotsFor(middle).some(([, slot]) => slot.hasFailed) });
  }

  async function fill(element: HTMLElement, slot: Slot, urls: TileUrls): Promise<void> {
    const sharp = showSharp(element, urls);
    // A weak signal can keep the sharp one pending for a long time.
    slot.hasFailed = !(await showCoarse(element, slot.tile, urls)) && !(await sharp);
    slot.done(undefined, element);
    reportCoverage();
  }

  const layer = new AskingLayer().on('tileunload', ({ tile }) => slots.delete(tile));
  map.on('moveend', reportCoverage);
  // The network may be back.
  setInterval(() => {
    slots.forEach(({ tile, hasFailed }) => hasFailed && send({ type: 'tileWanted', tile }));
  }, RETRY_EVERY_MS);

  return {
    /** Left until the view is set, so that no tiles are fetched for a view nobody sees. */
    start: () => void layer.addTo(map),

    load(tile: Tile, urls: TileUrls): void {
      for (const [element, slot] of slotsFor(tile)) void fill(element, slot, urls);
    },
  };
}
