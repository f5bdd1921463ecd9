import { countPoints } from '@core/geo/position';
import { MAX_WAYPOINTS } from '@core/roadbook/roadbook';
import type { Units } from '@core/settings';
import { countText, distanceText, shortText } from '@core/units/words';

import { BEND_TOLERANCE_M, MAX_DETOUR_M } from './followTrack';
import type { Reading } from './readings';
import type { RouteFile } from './routeFile';

/** What the preview must say about a reading, so that nothing is lost or made up in silence. */
export function noticesFor(file: RouteFile, reading: Reading, units: Units): string[] {
  return [
    ...bendNotices(reading, units),
    ...omissions(file, reading, units).map((omission) => `Left out: ${omission}.`),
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
  if (bends.gapsM > 0) {
    const gaps = distanceText(bends.gapsM, units);
    notices.push(`The track has ${gaps} of gaps, which straight legs bridge.`);
  }
  return notices;
}

function omissions(file: RouteFile, reading: Reading, units: Units): string[] {
  const whyUnused = reading.bends
    ? `over ${distanceText(MAX_DETOUR_M, units)} from this track`
    : 'from elsewhere in the file';
  const trackPointCount = countPoints(file.tracks.flatMap((track) => track.segments));
  const counted: [count: number, noun: string, why: string][] = [
    [file.unplacedCount, 'point', 'with no valid position'],
    [reading.unusedPlaceCount, 'waypoint', whyUnused],
    [trackPointCount - countPoints(reading.track), 'point', 'of other tracks'],
    [file.shapeCount, 'shape', 'that a roadbook cannot follow'],
    [file.networkLinkCount, 'link', 'to a map on the web'],
  ];
  return counted
    .filter(([count]) => count > 0)
    .map(([count, noun, why]) => `${countText(count, noun)} ${why}`);
}

function hasLostLetters(file: RouteFile, { partName, waypoints }: Reading): boolean {
  const isDamaged = (text: string) => text.includes('\uFFFD');
  return (
    isDamaged(file.name + file.description + partName) ||
    waypoints.some((place) => isDamaged(place.name + place.description + place.comments))
  );
}
