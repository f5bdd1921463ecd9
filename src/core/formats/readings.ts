import type { Line } from '@core/geo/position';
import { distanceM } from '@core/geo/sphere';
import { MAX_WAYPOINTS, type Place } from '@core/roadbook/roadbook';

import { followTrack } from './followTrack';
import type { Route, RouteFile, Track } from './routeFile';

/** One way to read a file as a roadbook. */
export interface Reading {
  label: string;
  /** The name of the route, folder or track that it follows, if it follows just one. */
  partName: string;
  waypoints: Place[];
  track: Line[];
  /** How many of the file's own waypoints this reading does without. */
  unusedPlaceCount: number;
  /** Set when the waypoints were made from a track's bends. */
  bends: { toleranceM: number; gapsM: number } | null;
}

/** Segments closer than this are one line with a break in the recording. */
const MIN_GAP_M = 100;

/** Every sensible reading, with the default first. Empty when the file has no points. */
export function readingsOf(file: RouteFile): Reading[] {
  const routes = file.routes.filter((route) => route.places.length <= MAX_WAYPOINTS);
  const longRoutes = file.routes.filter((route) => !routes.includes(route));
  const tracks = [...file.tracks, ...longRoutes.map(asTrack)];
  const folders = file.folders.filter((folder) => folder.places.length < file.places.length);
  const drawn = tracks.flatMap((track) => track.segments);

  function listed(label: string, partName: string, waypoints: Place[], track: Line[]): Reading {
    const unusedPlaceCount = countUnused(file.places, waypoints);
    return { label, partName, waypoints, track, unusedPlaceCount, bends: null };
  }

  function alongRoutes(label: string, partName: string, chosen: Route[]): Reading | null {
    const places = chosen.flatMap((route) => route.places);
    const shapes = chosen.map((route) => route.shape);
    if (places.length > MAX_WAYPOINTS) return alongTrack(label, partName, shapes, file.places);
    const isShaped = chosen.some((route) => route.shape.length > route.places.length);
    return listed(label, partName, places, isShaped && drawn.length === 0 ? shapes : drawn);
  }

  const readings: (Reading | null)[] = [];
  if (file.places.length > 0) {
    const track = file.tracks.length > 0 ? drawn : file.routes.map((route) => route.shape);
    readings.push(listed('All waypoints', '', file.places, track));
  }
  if (routes.length > 1) readings.push(alongRoutes('All routes', '', routes));
  for (const route of routes) {
    readings.push(alongRoutes(partLabel('Route', route, routes), route.name, [route]));
  }
  for (const folder of folders) {
    readings.push(listed(partLabel('Folder', folder, folders), folder.name, folder.places, drawn));
  }
  if (tracks.length > 1) readings.push(alongTrack('Follow all tracks', '', drawn, file.places));
  for (const track of tracks) {
    const label = partLabel('Follow the track', track, tracks);
    readings.push(alongTrack(label, track.name, track.segments, file.places));
  }
  return readings.filter((reading) => reading !== null);
}

function asTrack({ name, shape }: Route): Track {
  return { name, segments: [shape] };
}

function alongTrack(
  label: string,
  partName: string,
  track: Line[],
  places: Place[],
): Reading | null {
  const followed = followTrack(track, places);
  if (!followed) return null;
  const { waypoints, toleranceM, keptPlaceCount } = followed;
  const unusedPlaceCount = places.length - keptPlaceCount;
  const bends = { toleranceM, gapsM: gapsM(track) };
  return { label, partName, waypoints, track, unusedPlaceCount, bends };
}

function partLabel<Part extends { name: string }>(kind: string, part: Part, all: Part[]): string {
  if (part.name) return `${kind}: ${part.name}`;
  return all.length > 1 ? `${kind} (${all.indexOf(part) + 1} of ${all.length})` : kind;
}

function countUnused(places: Place[], waypoints: Place[]): number {
  if (places === waypoints) return 0;
  const spot = ({ lat, lon }: Place) => `${lat},${lon}`;
  const used = new Set(waypoints.map(spot));
  return places.filter((place) => !used.has(spot(place))).length;
}

function gapsM(segments: Line[]): number {
  return segments.reduce((totalM, [start], index) => {
    const previousEnd = segments[index - 1]?.at(-1);
    const gapM = previousEnd && start ? distanceM(previousEnd, start) : 0;
    return gapM >= MIN_GAP_M ? totalM + gapM : totalM;
  }, 0);
}
