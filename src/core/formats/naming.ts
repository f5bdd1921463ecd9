import { fitName, onOneLine } from '@core/roadbook/names';
import {
  defaultWaypointName,
  MAX_ROADBOOK_NAME_LENGTH,
  MAX_WAYPOINT_NAME_LENGTH,
  type Place,
} from '@core/roadbook/roadbook';

import { paragraphs, type Part, type RouteFile } from './routeFile';

/** The name and description of the roadbook that follows `part`, or the whole file. */
export function roadbookWords(
  file: RouteFile,
  part: Part | undefined,
  isDefault: boolean,
  fileName: string,
) {
  const lines = [...file.routes, ...file.tracks];
  // Someone who picks one route out of a file wants that route's name.
  const namers = part && !isDefault ? [part, file] : [file, ...lines];
  const names = [...namers.map(({ name }) => name), fileName.replace(/\.\w+$/, '')];
  const name = names.map(onOneLine).find((each) => each !== '') ?? 'Roadbook';

  const subject = part ?? (lines.length === 1 ? lines[0] : undefined);
  return fitName(
    name,
    paragraphs(file.description, subject?.description ?? ''),
    MAX_ROADBOOK_NAME_LENGTH,
  );
}

export function withFittingName(place: Place, seq: number): Place {
  const name = onOneLine(place.name) || defaultWaypointName(seq);
  return { ...place, ...fitName(name, place.description, MAX_WAYPOINT_NAME_LENGTH) };
}
