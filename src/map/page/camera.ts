import type { FitBoundsOptions, LatLngBounds, Map } from 'leaflet';

import type { Position } from '@core/geo/position';

import { send, toPosition } from './bridge';

/** Close enough to show paths, and within what a full offline pack holds. */
const STREET_ZOOM = 15;

/** Keeps the beads at the route's edges clear of the chips, and of a large map's buttons. */
const SMALL_MAP: FitBoundsOptions = { paddingTopLeft: [24, 20], paddingBottomRight: [24, 44] };
const LARGE_MAP: FitBoundsOptions = { paddingTopLeft: [28, 84], paddingBottomRight: [76, 56] };
const SMALL_MAP_HEIGHT = 250;

export function addCamera(map: Map, routeBounds: () => LatLngBounds) {
  let mode: 'fit' | 'follow' | 'free' = 'free';
  let position: Position | null = null;

  function fit(): void {
    const bounds = routeBounds();
    if (!bounds.isValid()) return reportView();
    map.fitBounds(bounds, {
      ...(map.getSize().y < SMALL_MAP_HEIGHT ? SMALL_MAP : LARGE_MAP),
      maxZoom: STREET_ZOOM + 1,
      animate: false,
    });
    mode = 'fit';
  }

  function jumpToPosition(): void {
    if (!position) return;
    const zoom = Math.max(map.getZoom(), STREET_ZOOM);
    map.setView([position.lat, position.lon], zoom, { animate: false });
  }

  function letGo(): void {
    mode = 'free';
    send({ type: 'grabbed' });
  }

  function reportView(): void {
    send({ type: 'view', centre: toPosition(map.getCenter()), zoom: map.getZoom() });
  }

  map.on('moveend', reportView);
  map.on('dragstart', letGo);
  map.on('zoomstart', () => {
    if (mode === 'fit') mode = 'free';
  });
  // A WebView may get its real size only after the route has arrived.
  map.on('resize', () => mode === 'fit' && fit());

  return {
    fit,

    reveal({ lat, lon }: Position): void {
      if (map.getBounds().contains([lat, lon])) return;
      letGo();
      fit();
    },

    zoom(steps: number): void {
      map.setZoom(map.getZoom() + steps);
    },

    follow(isOn: boolean): void {
      if (isOn) {
        mode = 'follow';
        jumpToPosition();
      } else if (mode === 'follow') {
        mode = 'free';
      }
    },

    setPosition(next: Position | null): void {
      const isFirst = position === null;
      position = next;
      if (!next || mode !== 'follow') return;
      if (isFirst) jumpToPosition();
      else map.panTo([next.lat, next.lon]);
    },
  };
}
