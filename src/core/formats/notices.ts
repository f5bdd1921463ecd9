import { countPoints } from '@core/geo/position';
import { MAX_WAYPOINTS } from '@core/roadbook/roadbook';
import type { Units } from '@core/settings';
import { countText, distanceText, shortText } from '@core/units/words';

import { BEND_TOLERANCE_M } from './followTrack';
import { segmentsOf, type Reading } from './readings';
import type { RouteFile } from './routeFile';

/** What the preview must say about a reading, so that nothing is lost or made up in silence. */
export function noticesFor(file: RouteFile, reading: Reading, units: Units): string[] {
  return [
    ...bendNotices(reading, units),
    ...omissions(file, reading).map((omission) => `Left out: ${omission}.`),
    ...(hasLostLetters(file, reading)
      ? ['Some letters could not be decoded. To keep them, save the file as UTF-8.']
      : []),
  ];
}

function bendNotices({ bends }: Reading, units: Units): string[] {
  if (!bends) return [];
  const notices = ['Waypoints were placed at the start, the bends and the end of the track.'];
  if (bends.toleranceM > BEND_TOLERANCE_M) {
    const limit = countText(MAX_WAYPOINTS, 'waypoint');
    const tolerance = shortText(bends.toleranceM, units);
    notices.push(`To fit ${limit}, the legs stray up to ${tolerance} from the track.`);
  }
  if (bends.detourCount > 0) {
    const places = countText(bends.detourCount, 'waypoint');
    notices.push(`The route leaves the track for ${places} beside it, and comes back.`);
  }
  if (bends.gapsM > 0) {
    const gaps = distanceText(bends.gapsM, units);
    notices.push(`The track has ${gaps} of gaps, which straight legs bridge.`);
  }
  return notices;
}

function omissions(file: RouteFile, reading: Reading): string[] {
  const whyUnused = reading.bends
    ? 'that did not fit along this track'
    : 'from elsewhere in the file';
  const trackPointCount = countPoints(segmentsOf(file.tracks));
  const counted: [count: number, noun: string, why: string][] = [
    [file.unplacedCount, 'point', 'with no valid position'],
    [reading.unusedPlaceCount, 'waypoint', whyUnused],
    [trackPointCount - countPoints(reading.track), 'point', 'of other tracks'],
    [file.shapeCount ?? 0, 'shape', 'that a roadbook cannot follow'],
    [file.networkLinkCount ?? 0, 'link', 'to a map on the web'],
    [file.otherFileCount ?? 0, 'other route file', 'in this zip'],
  ];
  return counted
    .filter(([count]) => count > 0)
    .map(([count, noun, why]) => `${countText(count, noun)} ${why}`);
}

function hasLostLetters(file: RouteFile, { waypoints }: Reading): boolean {
  const isDamaged = (text: string) => text.includes('\uFFFD');
  return (
    [file, ...file.routes, ...file.tracks].some((part) =>
      isDamaged(part.name + part.description),
    ) || waypoints.some((place) => isDamaged(place.name + place.description + place.comments))
  );
}
