import { TextDecoder } from '@exodus/bytes/encoding.js';
import { getEncoding } from 'encoding-sniffer/sniffer';

import { countPoints } from '@core/geo/position';
import { lengthM } from '@core/geo/sphere';
import type { IncomingFile } from '@core/ports/files';
import { accept, refuse, type Refusal, type Result } from '@core/result';
import { onOneLine, shorten } from '@core/roadbook/names';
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
      name: roadbookName(file, reading, index === 0, incoming.name),
      description: withFullName(file.description, file.name, MAX_ROADBOOK_NAME_LENGTH),
      waypoints: reading.waypoints.map(fitName),
      track: reading.track,
    },
    totalDistanceM: lengthM(reading.waypoints),
    notices: noticesFor(file, reading, units),
  }));
  if (!first) return refuse(`No waypoints found. ${whyEmpty(file)}`);
  return accept({ fileName: incoming.name, format: file.format, choices: [first, ...others] });
}

/** The content decides the format: other apps hand files over under any name and type. */
function parseRouteFile(bytes: Uint8Array): Result<RouteFile> {
  const unpacked = isZip(bytes) ? unpackRouteFile(bytes) : accept(bytes);
  if (!unpacked.ok) return unpacked;

  const encoding = getEncoding(unpacked.value, { defaultEncoding: 'utf-8', maxBytes: 100 });
  const root = parseXml(new TextDecoder(encoding).decode(unpacked.value));
  if (!root.ok) return root;

  if (root.value.tag === 'gpx') return accept(readGpx(root.value));
  if (['kml', 'Document', 'Folder'].includes(root.value.tag)) return accept(readKml(root.value));
  return NOT_A_ROUTE_FILE;
}

function checkLimits({ places, routes, tracks }: RouteFile): Refusal | null {
  if (places.length > MAX_WAYPOINTS) return tooMany('waypoint', places.length, MAX_WAYPOINTS);
  const routesDrawn = routes.filter(
    (route) => tracks.length === 0 || route.places.length > MAX_WAYPOINTS,
  );
  const count =
    countPoints(tracks.flatMap((track) => track.segments)) +
    countPoints(routesDrawn.map((route) => route.shape));
  return count > MAX_TRACK_POINTS ? tooMany('track point', count, MAX_TRACK_POINTS) : null;
}

function whyEmpty(file: RouteFile): string {
  if (file.networkLinkCount > 0) {
    return 'This file only links to a map on the web. Export the places themselves, with “Keep data up to date” (the network link) turned off.';
  }
  if (file.unplacedCount > 0) return 'Its places have no valid coordinates.';
  return 'This file has no points, routes or tracks.';
}

function roadbookName(file: RouteFile, reading: Reading, isDefault: boolean, fileName: string) {
  // Someone who picks one route out of a file wants that route's name.
  const chosenPart = isDefault ? '' : reading.partName;
  const parts = [...file.routes, ...file.tracks].map((part) => part.name);
  const names = [chosenPart, file.name, ...parts, fileName.replace(/\.\w+$/, '')];
  const name = names.map(onOneLine).find((each) => each !== '') ?? 'Roadbook';
  return shorten(name, MAX_ROADBOOK_NAME_LENGTH);
}

function fitName(place: Place, seq: number): Place {
  const name = onOneLine(place.name) || defaultWaypointName(seq);
  return {
    ...place,
    name: shorten(name, MAX_WAYPOINT_NAME_LENGTH),
    description: withFullName(place.description, name, MAX_WAYPOINT_NAME_LENGTH),
  };
}

/** Keeps the whole of a name that has to be shortened. */
function withFullName(description: string, name: string, maxLength: number): string {
  const isSafe = name.length <= maxLength || description.includes(name);
  return isSafe ? description : `${name}\n\n${description}`.trim();
}
