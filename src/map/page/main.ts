import { canvas, map as createMap } from 'leaflet';
import 'leaflet/dist/leaflet.css';

import { spotKey, unwrapLine, type Line } from '@core/geo/position';
import type { MapLook, MapWaypoint, ToPage } from '@map/messages';

import { addBeads } from './beads';
import { listen, send, toPosition } from './bridge';
import { addCamera } from './camera';
import { addLines } from './lines';
import { addPuck } from './puck';
import './style.css';
import { addTiles } from './tiles';

const map = createMap('map', {
  center: [25, 0],
  zoom: 2,
  maxZoom: 19,
  renderer: canvas(),
  // The app draws the buttons, the scale and the credit.
  zoomControl: false,
  attributionControl: false,
  // Android sends a `contextmenu` for a long-press by itself. An iOS WebView does not.
  tapHold: /iPhone|iPad|Macintosh/.test(navigator.userAgent),
});

const tiles = addTiles(map);
const lines = addLines(map);
const beads = addBeads(map);
const puck = addPuck(map);
const camera = addCamera(map, lines.bounds);

const world: { homeLon?: number; waypoints: Line } = { waypoints: [] };

/** Puts everything in one copy of the world, so that a route across 180° stays whole. */
function place<Points extends Line>(points: Points): Points {
  world.homeLon ??= points[0]?.lon;
  const unwrapped = unwrapLine(points, world.homeLon);
  return points.map((point, index) => ({ ...point, ...unwrapped[index] })) as Points;
}

function applyLook({ colors, tiles: tileLook }: MapLook): void {
  for (const [name, color] of Object.entries(colors)) {
    document.body.style.setProperty(`--${name}`, color);
  }
  document.body.dataset.tiles = tileLook;
  lines.setColors(colors);
  puck.setColor(colors.action);
}

function showRoute(waypoints: MapWaypoint[], isEditable: boolean): void {
  lines.setLegs(waypoints);
  beads.setWaypoints(waypoints, isEditable);

  // A waypoint that was typed in can be anywhere on Earth.
  const known = new Set(world.waypoints.map(spotKey));
  const fresh = waypoints.find((waypoint) => !known.has(spotKey(waypoint)));
  if (fresh && isEditable) camera.reveal(fresh);
  world.waypoints = waypoints;
}

function receive(message: ToPage): void {
  switch (message.type) {
    case 'look':
      return applyLook(message.look);
    case 'route':
      return showRoute(place(message.waypoints), message.isEditable);
    case 'track':
      return lines.setTrack(message.lines.map(place));
    case 'progress':
      return beads.setProgress(message.progress);
    case 'position': {
      const [position = null] = place(message.position ? [message.position] : []);
      puck.setPosition(position);
      return camera.setPosition(position);
    }
    case 'heading':
      return puck.setHeading(message.headingDeg);
    case 'follow':
      return camera.follow(message.isOn);
    case 'fit':
      return camera.fit();
    case 'open':
      camera.fit();
      return tiles.start();
    case 'zoom':
      return camera.zoom(message.steps);
    case 'tileUrls':
      return tiles.load(message.tile, message.urls);
  }
}

map.on('contextmenu', ({ latlng }) => send({ type: 'longPress', position: toPosition(latlng) }));
listen(receive);
send({ type: 'ready' });
