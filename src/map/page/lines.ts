import { latLngBounds, polyline, type LatLngTuple, type Map } from 'leaflet';

import type { Line } from '@core/geo/position';
import type { MapLook } from '@map/messages';

const toLatLngs = (line: Line) => line.map(({ lat, lon }): LatLngTuple => [lat, lon]);

/** Cased legs, over a thinner track. */
export function addLines(map: Map) {
  const stroke = (weight: number) => polyline([], { weight, interactive: false }).addTo(map);
  const casing = stroke(9);
  const track = stroke(3);
  const legs = stroke(5);

  return {
    bounds: () => latLngBounds([]).extend(legs.getBounds()).extend(track.getBounds()),

    setColors(colors: MapLook['colors']): void {
      casing.setStyle({ color: colors.card });
      legs.setStyle({ color: colors.route });
      track.setStyle({ color: colors.action });
    },

    setLegs(waypoints: Line): void {
      legs.setLatLngs(toLatLngs(waypoints));
      casing.setLatLngs(legs.getLatLngs());
    },

    setTrack(lines: Line[]): void {
      track.setLatLngs(lines.map(toLatLngs));
    },
  };
}
