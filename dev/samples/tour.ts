import type { Line } from '@core/geo/position';
import { barePlace, type RoadbookContent } from '@core/roadbook/roadbook';
import { at, roadbook } from '@dev/samples/terrain';

/** A road that winds north-east at three scales, with a point every `stepM`. */
function windingRoad(pointCount: number, stepM: number): Line {
  let eastM = 0;
  let northM = 0;
  return Array.from({ length: pointCount }, (_, index) => {
    const alongM = index * stepM;
    const heading =
      0.8 +
      Math.sin(alongM / 170) * 0.6 +
      Math.sin(alongM / 1900) * 0.7 +
      Math.sin(alongM / 23_000) * 0.6;
    eastM += stepM * Math.sin(heading);
    northM += stepM * Math.cos(heading);
    return at(eastM, northM);
  });
}

/** A roadbook with its waypoints spread evenly along a winding track. */
export function tour(waypointCount: number, trackPointCount: number, stepM = 10): RoadbookContent {
  const track = windingRoad(trackPointCount, stepM);
  const stride = Math.floor(trackPointCount / waypointCount);
  const waypoints = track
    .filter((_, index) => (index + 1) % stride === 0)
    .slice(0, waypointCount)
    .map((point, seq) => ({ ...barePlace(point, `Café ${seq + 1}`), description: 'Bear left' }));
  return roadbook(waypoints, { track: [track] });
}

/** GPX as a sports watch writes it: each track point has a time, an elevation and extensions. */
export function recordedGpx({ waypoints, track }: RoadbookContent): string {
  const wpts = waypoints.map(
    ({ lat, lon, name, description }) =>
      `<wpt lat="${lat.toFixed(7)}" lon="${lon.toFixed(7)}"><ele>812.4</ele><name>${name}</name><desc>${description}</desc></wpt>`,
  );
  const trkpts = track.flat().map(
    ({ lat, lon }, index) => `   <trkpt lat="${lat.toFixed(7)}" lon="${lon.toFixed(7)}">
    <ele>${800 + (index % 400)}.2</ele>
    <time>${new Date(1.8e12 + index * 1000).toISOString()}</time>
    <extensions><tpx:TrackPointExtension><tpx:hr>128</tpx:hr><tpx:cad>82</tpx:cad></tpx:TrackPointExtension></extensions>
   </trkpt>`,
  );
  return [
    '<?xml version="1.0" encoding="UTF-8"?>',
    '<gpx version="1.1" xmlns="http://www.topografix.com/GPX/1/1" xmlns:tpx="http://www.garmin.com/xmlschemas/TrackPointExtension/v1">',
    ...wpts,
    '<trk><trkseg>',
    ...trkpts,
    '</trkseg></trk></gpx>',
  ].join('\n');
}
