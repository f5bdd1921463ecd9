import { isOnEarth, type Position } from '@core/geo/position';
import type { Place } from '@core/roadbook/roadbook';

import { createSieve, paragraphs, readElevationM, readNumber, trackIfAny } from './routeFile';
import type { Part, FileRoute, RouteFile, Sieve, Track } from './routeFile';
import {
  childNamed,
  childrenNamed,
  childText,
  descendantsNamed,
  type XmlElement,
} from './xmlElement';

export function readGpx(gpx: XmlElement): RouteFile {
  const sieve = createSieve();
  const places = sieve.keepPlaced(childrenNamed(gpx, 'wpt').map(readPlace));
  const routes = childrenNamed(gpx, 'rte').map((rte) => readRoute(rte, sieve));
  const tracks = childrenNamed(gpx, 'trk').flatMap((trk) => readTrack(trk, sieve));
  // GPX 1.0 has no `metadata`: the name sits in the root.
  const header = childNamed(gpx, 'metadata') ?? gpx;
  return {
    format: 'gpx',
    ...readPart(header),
    places,
    folders: [],
    routes: routes.filter((route) => route.places.length > 0),
    tracks,
    unplacedCount: sieve.droppedCount(),
  };
}

function readPart(element: XmlElement): Part {
  const description = paragraphs(childText(element, 'desc'), childText(element, 'cmt'));
  return { name: childText(element, 'name'), description };
}

function readPosition({ attributes }: XmlElement): Position {
  return { lat: readNumber(attributes.lat), lon: readNumber(attributes.lon) };
}

function readPlace(point: XmlElement): Place {
  const { lat, lon } = readPosition(point);
  return {
    lat,
    lon,
    name: childText(point, 'name'),
    description: childText(point, 'desc'),
    comments: childText(point, 'cmt'),
    elevationM: readElevationM(childText(point, 'ele')),
  };
}

function readRoute(rte: XmlElement, sieve: Sieve): FileRoute {
  const points = childrenNamed(rte, 'rtept');
  const shape = points.flatMap((point) => [
    readPosition(point),
    ...sieve.keepPlaced(descendantsNamed(point, 'rpt').map(readPosition)),
  ]);
  return {
    ...readPart(rte),
    places: sieve.keepPlaced(points.map(readPlace)),
    shape: shape.filter(isOnEarth),
  };
}

function readTrack(trk: XmlElement, sieve: Sieve): Track[] {
  // Some writers leave `trkseg` out, and put the points straight in the track.
  const segments = [trk, ...childrenNamed(trk, 'trkseg')].map((parent) =>
    sieve.keepPlaced(childrenNamed(parent, 'trkpt').map(readPosition)),
  );
  return trackIfAny(readPart(trk), segments);
}
