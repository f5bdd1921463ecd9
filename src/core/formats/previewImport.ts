import { countPoints } from '@core/geo/position';
import { lengthM } from '@core/geo/sphere';
import type { IncomingFile } from '@core/ports/files';
import { accept, refuse, type Refusal, type Result } from '@core/result';
import { MAX_TRACK_POINTS, MAX_WAYPOINTS } from '@core/roadbook/roadbook';
import type { RoadbookContent, SourceFormat } from '@core/roadbook/roadbook';
import type { Units } from '@core/settings';

import { MAX_FILE_BYTES, tooLarge, tooMany } from './messages';
import { roadbookWords, withFittingName } from './naming';
import { noticesFor } from './notices';
import { parseRouteFile } from './parseRouteFile';
import { segmentsOf, waysToRead, type Way } from './readings';
import type { RouteFile } from './routeFile';

const CHOICES_PER_PAGE = 12;

export interface ImportChoice {
  label: string;
  content: RoadbookContent;
  totalDistanceM: number;
  notices: string[];
}

export interface ImportPreview {
  fileName: string;
  format: SourceFormat;
  /** The first page, which starts with the default. */
  choices: [ImportChoice, ...ImportChoice[]];
  choiceCount: number;
  choicesFrom: (index: number) => ImportChoice[];
}

/** Everything that the Import screen shows for a file, or the reason to refuse it. */
export async function previewImport(
  incoming: IncomingFile,
  units: Units,
): Promise<Result<ImportPreview>> {
  if (incoming.sizeBytes > MAX_FILE_BYTES) return tooLarge('is', incoming.sizeBytes);
  const parsed = parseRouteFile(await incoming.read());
  if (!parsed.ok) return parsed;
  return checkLimits(parsed.value) ?? preview(parsed.value, incoming.name, units);
}

function preview(file: RouteFile, fileName: string, units: Units): Result<ImportPreview> {
  const ways = waysToRead(file);

  function toChoice(way: Way): ImportChoice {
    const reading = way.read();
    const words = roadbookWords(file, way.part, way === ways[0], fileName);
    return {
      label: way.label,
      content: {
        ...words,
        waypoints: reading.waypoints.map(withFittingName),
        track: reading.track,
      },
      totalDistanceM: lengthM(reading.waypoints),
      notices: noticesFor(file, reading, units),
    };
  }

  const choicesFrom = (index: number) => ways.slice(index, index + CHOICES_PER_PAGE).map(toChoice);
  const [first, ...others] = choicesFrom(0);
  if (!first) return refuse(`No waypoints found. ${whyEmpty(file)}`);
  return accept({
    fileName,
    format: file.format,
    choices: [first, ...others],
    choiceCount: ways.length,
    choicesFrom,
  });
}

function checkLimits({ places, routes, tracks }: RouteFile): Refusal | null {
  if (places.length > MAX_WAYPOINTS) return tooMany('waypoint', places.length, MAX_WAYPOINTS);
  // A roadbook's track is either the file's tracks or its routes, never both.
  const count = Math.max(
    countPoints(segmentsOf(tracks)),
    countPoints(routes.map((route) => route.shape)),
  );
  return count > MAX_TRACK_POINTS ? tooMany('track point', count, MAX_TRACK_POINTS) : null;
}

function whyEmpty(file: RouteFile): string {
  if (file.networkLinkCount) {
    return 'This file only links to a map on the web. Export the places themselves, with “Keep data up to date” (the network link) turned off.';
  }
  if (file.unplacedCount > 0) return 'Its places have no valid coordinates.';
  return 'This file has no points, routes or tracks.';
}
