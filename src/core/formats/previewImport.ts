import { TextDecoder } from '@exodus/bytes/encoding.js';
import { getEncoding } from 'encoding-sniffer/sniffer';

import { countPoints } from '@core/geo/position';
import { lengthM } from '@core/geo/sphere';
import type { IncomingFile } from '@core/ports/files';
import { accept, refuse, type Refusal, type Result } from '@core/result';
import { fitName, onOneLine } from '@core/roadbook/names';
import {
  defaultWaypointName,
  MAX_ROADBOOK_NAME_LENGTH,
  MAX_TRACK_POINTS,
  MAX_WAYPOINT_NAME_LENGTH,
  MAX_WAYPOINTS,
} from '@core/roadbook/roadbook';
import type { Place, RoadbookContent, SourceFormat } from '@core/roadbook/roadbook';
import type { Units } from '@core/settings';

import { MAX_FILE_BYTES, NOT_A_ROUTE_FILE, tooLarge, tooMany } from './messages';
import { noticesFor } from './notices';
import { readGpx } from './readGpx';
import { readingsOf, type Reading } from './readings';
import { readKml } from './readKml';
import type { RouteFile } from './routeFile';
import { parseXml } from './xml';
import { isZip, unpackRouteFile } from './zip';

export interface ImportChoice {
  label: string;
  content: RoadbookContent;
  totalDistanceM: number;
  notices: string[];
}

export interface ImportPreview {
  fileName: string;
  format: SourceFormat;
  /** The first is the default. */
  choices: [ImportChoice, ...ImportChoice[]];
}

/** Everything that the Import screen shows for a file, or the reason to refuse it. */
export async function previewImport(
  incoming: IncomingFile,
  units: Units,
): Promise<Result<ImportPreview>> {
  if (incoming.sizeBytes > MAX_FILE_BYTES) return tooLarge('is', incoming.sizeBytes);
  const parsed = parseRouteFile(await incoming.read());
  if (!parsed.ok) return parsed;
  const file = parsed.value;

  const overLimit = checkLimits(file);
  if (overLimit) return overLimit;

  const [first, ...others] = readingsOf(file).map((reading, index): ImportChoice => ({
    label: onOneLine(reading.label),
    content: {
      ...roadbookWords(file, reading, index === 0, incoming.name),
      waypoints: reading.waypoints.map(withFittingName),
      track: reading.track,
    },
    totalDistanceM: lengthM(reading.waypoints),
    notices: noticesFor(file, reading, units),
  }));
  if (!first) return refuse(`No waypoints found. ${whyEmpty(file)}`);
  return accept({ fileName: incoming.name, format: file.format, choices: [first, ...others] });
}

export function decodeText(bytes: Uint8Array): string {
  const encoding = getEncoding(bytes, { defaultEncoding: 'utf-8', maxBytes: 100 });
  return new TextDecoder(encoding).decode(bytes);
}

/** The content decides the format: other apps hand files over under any name and type. */
function parseRouteFile(bytes: Uint8Array): Result<RouteFile> {
  const unpacked = isZip(bytes) ? unpackRouteFile(bytes) : accept(bytes);
  if (!unpacked.ok) return unpacked;

  const root = parseXml(decodeText(unpacked.value));
  if (!root.ok) return root;

  if (root.value.tag === 'gpx') return accept(readGpx(root.value));
  if (['kml', 'Document', 'Folder'].includes(root.value.tag)) return accept(readKml(root.value));
  return NOT_A_ROUTE_FILE;
}

function checkLimits({ places, routes, tracks }: RouteFile): Refusal | null {
  if (places.length > MAX_WAYPOINTS) return tooMany('waypoint', places.length, MAX_WAYPOINTS);
  // A reading draws either the tracks with the routes that count as tracks, or the routes.
  const longRoutes = routes.filter((route) => route.places.length > MAX_WAYPOINTS);
  const count = Math.max(
    countPoints([
      ...tracks.flatMap((track) => track.segments),
      ...longRoutes.map(({ shape }) => shape),
    ]),
    countPoints(routes.map(({ shape }) => shape)),
  );
  return count > MAX_TRACK_POINTS ? tooMany('track point', count, MAX_TRACK_POINTS) : null;
}

function whyEmpty(file: RouteFile): string {
  if (file.networkLinkCount > 0) {
    return 'This file only links to a map on the web. Export the places themselves, with “Keep data up to date” (the network link) turned off.';
  }
  if (file.unplacedCount > 0) return 'Its places have no valid coordinates.';
  return 'This file has no points, routes or tracks.';
}

function roadbookWords(file: RouteFile, reading: Reading, isDefault: boolean, fileName: string) {
  // Someone who picks one route out of a file wants that route's name.
  const chosenPart = isDefault ? '' : reading.partName;
  const parts = [...file.routes, ...file.tracks].map((part) => part.name);
  const names = [chosenPart, file.name, ...parts, fileName.replace(/\.\w+$/, '')];
  const name = names.map(onOneLine).find((each) => each !== '') ?? 'Roadbook';
  return fitName(name, file.description, MAX_ROADBOOK_NAME_LENGTH);
}

function withFittingName(place: Place, seq: number): Place {
  const name = onOneLine(place.name) || defaultWaypointName(seq);
  return { ...place, ...fitName(name, place.description, MAX_WAYPOINT_NAME_LENGTH) };
}
