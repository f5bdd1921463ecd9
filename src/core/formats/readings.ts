import { spotKey, type Line } from '@core/geo/position';
import { distanceM } from '@core/geo/sphere';
import { MAX_WAYPOINTS, type Place } from '@core/roadbook/roadbook';

import { followTrack } from './followTrack';
import type { Part, FileRoute, RouteFile, Track } from './routeFile';

export interface Reading {
  waypoints: Place[];
  track: Line[];
  /** How many of the file's own waypoints this reading does without. */
  unusedPlaceCount: number;
  /** Set when the waypoints were made from a track's bends. */
  bends: { toleranceM: number; gapsM: number; detourCount: number } | null;
}

/** One way to read a file as a roadbook. A file can have thousands, so each is read on demand. */
export interface Way {
  label: string;
  /** The route, folder or track that it follows, if it follows just one. */
  part?: Part;
  read: () => Reading;
}

/** Segments closer than this are one line with a break in the recording. */
const MIN_GAP_M = 100;

/** Every sensible way, with the default first. Empty when the file has no points. */
export function waysToRead(file: RouteFile): Way[] {
  const { places, routes, tracks } = file;
  const folders = file.folders.filter((folder) => folder.places.length < places.length);
  const drawn = tracks.length > 0 ? segmentsOf(tracks) : routes.map((route) => route.shape);

  const ways: Way[] = [];
  if (places.length > 0)
    ways.push({ label: 'All waypoints', read: () => listed(file, places, drawn) });
  if (routes.length > 1) ways.push({ label: 'All routes', read: () => alongRoutes(file, routes) });
  ways.push(...oneEach('Route', routes, (route) => alongRoutes(file, [route])));
  ways.push(...oneEach('Folder', folders, (folder) => listed(file, folder.places, drawn)));
  if (tracks.length > 1)
    ways.push({ label: 'Follow all tracks', read: () => alongTrack(file, drawn) });
  return [
    ...ways,
    ...oneEach('Follow the track', tracks, (track) => alongTrack(file, track.segments)),
  ];
}

function oneEach<Each extends Part>(
  kind: string,
  parts: Each[],
  read: (part: Each) => Reading,
): Way[] {
  return parts.map((part, index) => {
    const unnamed = parts.length > 1 ? `${kind} (${index + 1} of ${parts.length})` : kind;
    return { label: part.name ? `${kind}: ${part.name}` : unnamed, part, read: () => read(part) };
  });
}

export function segmentsOf(tracks: Track[]): Line[] {
  return tracks.flatMap((track) => track.segments);
}

function listed(file: RouteFile, waypoints: Place[], track: Line[]): Reading {
  return { waypoints, track, unusedPlaceCount: countUnused(file.places, waypoints), bends: null };
}

function alongRoutes(file: RouteFile, routes: FileRoute[]): Reading {
  const places = routes.flatMap((route) => route.places);
  const shapes = routes.map((route) => route.shape);
  // That many points are a line, and not a list of places.
  if (places.length > MAX_WAYPOINTS) return alongTrack(file, shapes);
  const isShaped = routes.some((route) => route.shape.length > route.places.length);
  return listed(
    file,
    places,
    isShaped && file.tracks.length === 0 ? shapes : segmentsOf(file.tracks),
  );
}

function alongTrack(file: RouteFile, track: Line[]): Reading {
  const { waypoints, keptPlaceCount, ...bends } = followTrack(track, file.places);
  const unusedPlaceCount = file.places.length - keptPlaceCount;
  return { waypoints, track, unusedPlaceCount, bends: { ...bends, gapsM: gapsM(track) } };
}

function countUnused(places: Place[], waypoints: Place[]): number {
  if (places === waypoints) return 0;
  const used = new Set(waypoints.map(spotKey));
  return places.filter((place) => !used.has(spotKey(place))).length;
}

function gapsM(segments: Line[]): number {
  return segments.reduce((totalM, [start], index) => {
    const previousEnd = segments[index - 1]?.at(-1);
    const gapM = previousEnd && start ? distanceM(previousEnd, start) : 0;
    return gapM >= MIN_GAP_M ? totalM + gapM : totalM;
  }, 0);
}
