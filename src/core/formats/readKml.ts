import type { Line, Position } from '@core/geo/position';
import type { Place } from '@core/roadbook/roadbook';

import { plainText } from './plainText';
import { createSieve, readElevationM, readNumber, trackIfAny } from './routeFile';
import type { PlaceGroup, RouteFile, Sieve } from './routeFile';
import { childNamed, childText, descendantsNamed, textOf, type XmlElement } from './xmlElement';

const GEOMETRIES = ['Point', 'LineString', 'Track', 'LinearRing', 'Model'];

export function readKml(root: XmlElement): RouteFile {
  const sieve = createSieve();
  const placemarks = descendantsNamed(root, 'Placemark');
  const placesIn = new Map(placemarks.map((mark) => [mark, sieve.keepPlaced(readPlaces(mark))]));
  const placesOf = (elements: XmlElement[]) => elements.flatMap((each) => placesIn.get(each) ?? []);
  const folders = allFolders(root).map((folder): PlaceGroup => ({
    name: childText(folder, 'name'),
    places: placesOf(folder.children),
  }));
  const tracks = placemarks.flatMap((mark) =>
    trackIfAny(childText(mark, 'name'), readLines(mark, sieve)),
  );
  const header = childNamed(root, 'Document') ?? onlyFolder(root) ?? root;
  return {
    format: 'kml',
    // Google Earth names a document after its file.
    name: childText(header, 'name').replace(/\.km[lz]$/i, ''),
    description: plainText(childText(header, 'description')),
    places: placesOf(placemarks),
    folders: folders.filter((folder) => folder.places.length > 0),
    routes: [],
    tracks,
    unplacedCount: sieve.droppedCount() + placemarks.filter(hasNoGeometry).length,
    shapeCount:
      descendantsNamed(root, 'Polygon').length + descendantsNamed(root, 'GroundOverlay').length,
    networkLinkCount: descendantsNamed(root, 'NetworkLink').length,
  };
}

function onlyFolder(root: XmlElement): XmlElement | undefined {
  return root.children.length === 1 ? childNamed(root, 'Folder') : undefined;
}

function allFolders(parent: XmlElement): XmlElement[] {
  return parent.children.flatMap((child) => {
    if (child.tag === 'Folder') return [child, ...allFolders(child)];
    return child.tag === 'Document' ? allFolders(child) : [];
  });
}

/** Such as a place given by its address alone. */
function hasNoGeometry(placemark: XmlElement): boolean {
  return GEOMETRIES.every((name) => descendantsNamed(placemark, name).length === 0);
}

function readPlaces(placemark: XmlElement): Place[] {
  return descendantsNamed(placemark, 'Point').map((point) => {
    const [tuple = []] = readTuples(point);
    return {
      ...toPosition(tuple),
      name: childText(placemark, 'name'),
      description: plainText(childText(placemark, 'description')),
      comments: '',
      // Writers put 0 for "on the ground", which is not sea level.
      elevationM: readElevationM(tuple[2]) || null,
    };
  });
}

function readLines(placemark: XmlElement, sieve: Sieve): Line[] {
  const drawn = descendantsNamed(placemark, 'LineString').map(readTuples);
  const recorded = descendantsNamed(placemark, 'Track').map((track) =>
    descendantsNamed(track, 'coord').map((coord) => textOf(coord).split(/[\s,]+/)),
  );
  return [...drawn, ...recorded].map((tuples) => sieve.keepPlaced(tuples.map(toPosition)));
}

/** White space parts the "lon,lat[,alt]" tuples, but people also put it around the commas. */
function readTuples(geometry: XmlElement): string[][] {
  const text = childText(geometry, 'coordinates').replace(/\s+/g, ' ').replace(/ ?, ?/g, ',');
  return text === '' ? [] : text.split(' ').map((tuple) => tuple.split(','));
}

/** More than three numbers means decimal commas or run-on tuples, and any reading is a guess. */
function toPosition([lon, lat, , surplus]: string[]): Position {
  return surplus ? { lat: NaN, lon: NaN } : { lat: readNumber(lat), lon: readNumber(lon) };
}
