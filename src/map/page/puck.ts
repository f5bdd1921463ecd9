import { circle, divIcon, DomUtil, marker, svg, type Map } from 'leaflet';

import type { PuckPosition } from '@map/messages';

import { STACKING } from './stacking';

/** The user: a dot with a heading wedge, in a halo as wide as the fix is uncertain. */
export function addPuck(map: Map) {
  const shape = DomUtil.create('div', 'puck');
  const wedge = DomUtil.create('div', 'wedge', shape);
  wedge.hidden = true;
  const dot = marker([0, 0], {
    icon: divIcon({ html: shape, className: 'centred', iconSize: [64, 64] }),
    interactive: false,
    keyboard: false,
    zIndexOffset: STACKING.puck,
  });
  // A layer of its own, so that a fix does not repaint the route's canvas.
  const halo = circle([0, 0], {
    radius: 0,
    weight: 1,
    fillOpacity: 0.15,
    interactive: false,
    renderer: svg(),
  });

  return {
    setColor(color: string): void {
      halo.setStyle({ color });
    },

    setPosition(position: PuckPosition | null): void {
      if (position) {
        dot.setLatLng([position.lat, position.lon]).addTo(map);
        halo.setLatLng(dot.getLatLng()).setRadius(position.accuracyM).addTo(map);
      } else {
        dot.remove();
        halo.remove();
      }
    },

    setHeading(headingDeg: number | null): void {
      wedge.hidden = headingDeg === null;
      shape.style.transform = `rotate(${headingDeg ?? 0}deg)`;
    },
  };
}
