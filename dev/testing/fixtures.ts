import type { Line } from '@core/geo/position';
import { place, roadbook } from '@dev/samples/terrain';

/** Three waypoints: the ford is 1 km east of the gate, and the mill 1 km north of the ford. */
export const gate = place('Gate', 0, 0);
export const ford = place('Ford', 1000, 0, { description: 'Knee deep', comments: 'Not in spate' });
export const mill = place('Mill', 1000, 1000);

export const riverWalk = roadbook([gate, ford, mill]);

export function gpx(body: string): string {
  return `<?xml version="1.0" encoding="UTF-8"?>\n<gpx version="1.1" xmlns="http://www.topografix.com/GPX/1/1">\n${body}\n</gpx>\n`;
}

export function wpt(name: string, lat: number | string, lon: number | string, more = ''): string {
  return `<wpt lat="${lat}" lon="${lon}"><name>${name}</name>${more}</wpt>`;
}

/** Bare GPX points: `wpt`, `rtept` or `trkpt`. */
export function points(tag: string, line: Line): string {
  return line.map(({ lat, lon }) => `<${tag} lat="${lat}" lon="${lon}"/>`).join('');
}

export function rte(name: string, line: Line): string {
  return `<rte><name>${name}</name>${points('rtept', line)}</rte>`;
}

export function trk(name: string, ...segments: Line[]): string {
  const body = segments.map((line) => `<trkseg>${points('trkpt', line)}</trkseg>`);
  return `<trk><name>${name}</name>${body.join('')}</trk>`;
}

export function kml(body: string): string {
  return `<kml xmlns="http://www.opengis.net/kml/2.2"><Document>${body}</Document></kml>`;
}

export function placemark(name: string, coordinates: string, more = ''): string {
  return `<Placemark><name>${name}</name>${more}<Point><coordinates>${coordinates}</coordinates></Point></Placemark>`;
}
