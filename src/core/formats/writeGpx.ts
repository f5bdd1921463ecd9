import type { Position } from '@core/geo/position';
import type { GpxFile } from '@core/ports/files';
import type { PathPoint } from '@core/ride/fix';
import type { Place, RoadbookContent } from '@core/roadbook/roadbook';

import { buildXml } from './xml';

/** About a centimetre. */
const COORDINATE_DECIMALS = 7;

/** Even at four bytes a letter, this fits a file system's 255. */
const MAX_FILE_NAME_LETTERS = 60;

// The GPX schema fixes the order of an element's children, and so of the keys below.

export function roadbookToGpx({ name, description, waypoints, track }: RoadbookContent): GpxFile {
  const trkseg = track.map((segment) => ({ trkpt: segment.map(coordinates) }));
  return gpxFile(name, {
    metadata: { name, desc: description || undefined },
    wpt: waypoints.map(toWpt),
    trk: track.length > 0 ? { name, trkseg } : undefined,
  });
}

export function rideToGpx(name: string, stretches: PathPoint[][]): GpxFile {
  const trkseg = stretches.map((stretch) => ({ trkpt: stretch.map(toTimedTrkpt) }));
  return gpxFile(name, { metadata: { name }, trk: { name, trkseg } });
}

function toTimedTrkpt(point: PathPoint): object {
  return {
    ...coordinates(point),
    ele: point.altitudeM?.toFixed(1),
    time: new Date(point.t).toISOString(),
  };
}

function gpxFile(title: string, body: object): GpxFile {
  const header = {
    '@version': '1.1',
    '@creator': 'Waybead',
    '@xmlns': 'http://www.topografix.com/GPX/1/1',
  };
  return { title, baseName: safeFileName(title), text: buildXml({ gpx: { ...header, ...body } }) };
}

function toWpt(place: Place): object {
  return {
    ...coordinates(place),
    ele: place.elevationM?.toFixed(2),
    name: place.name,
    cmt: place.comments || undefined,
    desc: place.description || undefined,
  };
}

/** Fixed decimals, because the schema allows no exponent. It also writes 180° only as -180. */
function coordinates({ lat, lon }: Position) {
  const lonText = lon.toFixed(COORDINATE_DECIMALS);
  return {
    '@lat': lat.toFixed(COORDINATE_DECIMALS),
    '@lon': lonText.startsWith('180.') ? `-${lonText}` : lonText,
  };
}

/** Letters of any script, digits and dashes: Android rejects some other characters. */
function safeFileName(title: string): string {
  const words = title.match(/[\p{L}\p{N}][\p{L}\p{M}\p{N}]*/gu) ?? ['roadbook'];
  return [...words.join('-')].slice(0, MAX_FILE_NAME_LETTERS).join('');
}
