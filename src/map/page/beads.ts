import { divIcon, DomUtil, marker, type Map as LeafletMap, type Marker } from 'leaflet';

import { toWorld, type WorldPoint } from '@core/geo/mercator';
import { beadState, type BeadProgress, type BeadState } from '@core/ride/beadState';
import { TILE_SIZE } from '@core/tiles/tile';
import type { MapWaypoint } from '@map/messages';

import { send, toPosition } from './bridge';
import { STACKING } from './stacking';

const TOUCH_SIZE = 44;

/** A few beads may touch. Many need room, or they would hide the line and stall the page. */
const gapBetween = (beadCount: number) => (beadCount <= 50 ? 30 : 60);

interface Bead extends MapWaypoint, WorldPoint {
  seq: number;
}

function createMarker(bead: Bead, state: BeadState, layer: number, isEditable: boolean): Marker {
  const { seq } = bead;
  const disc = DomUtil.create('div', `bead ${state}`);
  // Leaflet would render a string as HTML.
  DomUtil.create('span', 'number', disc).textContent = String(seq + 1);
  DomUtil.create('span', 'name', disc).textContent = bead.name;

  const pin = marker([bead.lat, bead.lon], {
    icon: divIcon({ html: disc, className: 'centred', iconSize: [TOUCH_SIZE, TOUCH_SIZE] }),
    draggable: isEditable,
    zIndexOffset: layer,
  });
  return pin.on({
    click: () => (isEditable ? send({ type: 'beadTapped', seq }) : disc.classList.toggle('named')),
    // Holding a bead before dragging it must not drop another under it.
    contextmenu: ({ originalEvent }) => originalEvent.preventDefault(),
    dragstart: () => send({ type: 'grabbed' }),
    dragend: () => send({ type: 'beadDragged', seq, position: toPosition(pin.getLatLng()) }),
  });
}

/** The beads in view, less those that would crowd an earlier one. */
function spacedInView(map: LeafletMap, beads: Bead[]): Bead[] {
  const scale = TILE_SIZE * 2 ** map.getZoom();
  const view = map.getPixelBounds();
  const { x: left, y: top } = view.getTopLeft().subtract([TOUCH_SIZE, TOUCH_SIZE]).divideBy(scale);
  const { x: right, y: bottom } = view
    .getBottomRight()
    .add([TOUCH_SIZE, TOUCH_SIZE])
    .divideBy(scale);
  const minGap = gapBetween(beads.length) / scale;

  const kept: Bead[] = [];
  for (const bead of beads) {
    if (bead.x < left || bead.x > right || bead.y < top || bead.y > bottom) continue;
    const isCrowded = kept.some(({ x, y }) => Math.hypot(x - bead.x, y - bead.y) < minGap);
    // At the front, because the bead kept last is usually the one in the next one's way.
    if (!isCrowded) kept.unshift(bead);
  }
  return kept;
}

export function addBeads(map: LeafletMap) {
  let beads: Bead[] = [];
  let progress: BeadProgress | null = null;
  let isEditable = false;
  /** By everything that a marker shows, so that only one that has changed is drawn again. */
  let drawn = new Map<string, Marker>();

  function redraw(): void {
    const mustShow = [progress && beads[progress.activeWaypointSeq], beads[0], beads.at(-1)];
    const wanted = new Map<string, Marker>();
    for (const bead of spacedInView(map, [...mustShow.filter((each) => !!each), ...beads])) {
      const state = beadState(progress, bead.seq);
      const layer = STACKING[progress ? state : 'outsideRide'];
      const key = [bead.seq, bead.lat, bead.lon, state, layer, bead.name].join();
      wanted.set(key, drawn.get(key) ?? createMarker(bead, state, layer, isEditable).addTo(map));
    }
    drawn.forEach((pin, key) => wanted.has(key) || pin.remove());
    drawn = wanted;
  }

  map.on('moveend', redraw);

  return {
    setWaypoints(waypoints: MapWaypoint[], canEdit: boolean): void {
      beads = waypoints.map((waypoint, seq) => ({ ...waypoint, ...toWorld(waypoint), seq }));
      isEditable = canEdit;
      redraw();
    },

    setProgress(next: BeadProgress): void {
      progress = next;
      redraw();
    },
  };
}
