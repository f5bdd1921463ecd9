import type { Line, Position } from '@core/geo/position';
import type { Place } from '@core/roadbook/roadbook';

import { plainText } from './plainText';
import { createSieve, readElevationM, readNumber, trackIfAny } from './routeFile';
import type { Part, PlaceGroup, RouteFile, Sieve } from './routeFile';
import { childNamed, childText, descendantsNamed, textOf, type XmlElement } from './xmlElement';

const LINES = ['LineString', 'Track'];
const SHAPES = ['LinearRing', 'Model'];

export function readKml(root: XmlElement): RouteFile {
  const sieve = createSieve();
  const placemarks = descendantsNamed(root, 'Placemark');
  const placesIn = new Map(placemarks.map((mark) => [mark, sieve.keepPlaced(readPlaces(mark))]));
  const placesOf = (elements: XmlElement[]) => elements.flatMap((each) => placesIn.get(each) ?? []);
  const folders = allFolders(root).map((folder): PlaceGroup => ({
    ...readPart(folder),
    places: placesOf(folder.children),
  }));
  const tracks = placemarks
    .filter(holdsAny(LINES))
    .flatMap((mark) => trackIfAny(readPart(mark), readLines(mark, sieve)));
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
      placemarks.filter(holdsAny(SHAPES)).length + descendantsNamed(root, 'GroundOverlay').length,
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
  return !holdsAny(['Point', ...LINES, ...SHAPES])(placemark);
}

function holdsAny(geometries: string[]) {
  return (placemark: XmlElement) =>
    geometries.some((name) => descendantsNamed(placemark, name).length > 0);
}

function readPart(element: XmlElement): Part {
  const description = plainText(childText(element, 'description')) || readData(element);
  return { name: childText(element, 'name'), description };
}

/** A spreadsheet's columns, which some writers give in place of a description. */
function readData(element: XmlElement): string {
  const data = childNamed(element, 'ExtendedData');
  const cells = data
    ? [...descendantsNamed(data, 'Data'), ...descendantsNamed(data, 'SimpleData')]
    : [];
  return cells
    .map((cell) => [cell.attributes.name, textOf(childNamed(cell, 'value') ?? cell)])
    .filter(([name, value]) => name && value)
    .map((pair) => pair.join(': '))
    .join('\n');
}

function readPlaces(placemark: XmlElement): Place[] {
  return descendantsNamed(placemark, 'Point').map((point) => {
    const [tuple = []] = readTuples(point);
    return {
      ...toPosition(tuple),
      ...readPart(placemark),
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
