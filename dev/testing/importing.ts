import { previewImport, type ImportChoice } from '@core/formats/previewImport';
import { fileOf } from '@dev/standIns/files';

type Content = string | Uint8Array;

const preview = (content: Content) => previewImport(fileOf('my-file.gpx', content), 'metric');

export async function choicesIn(content: Content): Promise<[ImportChoice, ...ImportChoice[]]> {
  const result = await preview(content);
  if (!result.ok) throw new Error(result.message);
  return result.value.choices;
}

/** The default reading of a file. */
export async function imported(content: Content) {
  const [choice] = await choicesIn(content);
  const names = choice.content.waypoints.map((waypoint) => waypoint.name);
  return { ...choice.content, names, notices: choice.notices };
}

export async function refusalOf(content: Content): Promise<string | null> {
  const result = await preview(content);
  return result.ok ? null : result.message;
}
