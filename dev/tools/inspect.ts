import { parseArgs } from 'node:util';

import { previewImport } from '@core/formats/previewImport';
import { roadbookToGpx } from '@core/formats/writeGpx';
import { countPoints } from '@core/geo/position';
import { outlinePieces } from '@core/roadbook/outline';
import type { RoadbookContent } from '@core/roadbook/roadbook';
import { DEFAULT_SETTINGS } from '@core/settings';
import { estimatePack, firstOffer } from '@core/tiles/plan';
import { fileOf } from '@dev/standIns/files';

import { printEach } from './eachFile';

const { values: flags, positionals } = parseArgs({
  allowPositionals: true,
  options: { gpx: { type: 'boolean' }, pack: { type: 'boolean' } },
});

function describePack({ waypoints, track }: RoadbookContent): object {
  const lines = [waypoints, ...outlinePieces(track).map((piece) => piece.line)];
  const { size, refusal } = estimatePack(lines, firstOffer(lines), null);
  return size ? { packTiles: size.tileCount } : { packRefusal: refusal };
}

/** What Import would save if the user changed nothing. */
async function inspect(bytes: Buffer, fileName: string): Promise<object> {
  const preview = await previewImport(fileOf(fileName, bytes), DEFAULT_SETTINGS.units);
  if (!preview.ok) return { error: preview.message };

  const [{ content, totalDistanceM, notices }] = preview.value.choices;
  return {
    name: content.name,
    totalDistanceM,
    trackPointCount: countPoints(content.track),
    choices: preview.value.choices.map((choice) => choice.label),
    notices,
    waypoints: content.waypoints,
    ...(flags.pack && describePack(content)),
    ...(flags.gpx && { gpx: roadbookToGpx(content).text }),
  };
}

void printEach(positionals, inspect);
