import type { Position } from '@core/geo/position';
import { refusalText } from '@core/result';

import { readCoordinates, type Axis } from './coordinates';
import { checkName } from './names';
import { MAX_WAYPOINT_NAME_LENGTH, type Place } from './roadbook';

/** The waypoint form, as typed. */
export type WaypointFields = Record<'name' | 'description' | 'comments' | Axis, string>;

export function degreesText(deg: number): string {
  return deg.toFixed(6);
}

export function fieldsOf({ name, description, comments, lat, lon }: Place): WaypointFields {
  return { name, description, comments, lat: degreesText(lat), lon: degreesText(lon) };
}

export function blankFields(name: string): WaypointFields {
  return { name, description: '', comments: '', lat: '', lon: '' };
}

interface CheckedPosition {
  position: Position | null;
  /** The field that holds a whole pair, which then overrules the other. */
  pairIn?: Axis;
  errors?: Partial<Record<Axis, string>>;
}

function isWhole(position: Partial<Position>): position is Position {
  return position.lat !== undefined && position.lon !== undefined;
}

function checkPosition(fields: WaypointFields): CheckedPosition {
  const lat = readCoordinates(fields.lat, 'lat');
  const lon = readCoordinates(fields.lon, 'lon');
  if (lat.ok && isWhole(lat.value)) return { position: lat.value, pairIn: 'lat' };
  if (lon.ok && isWhole(lon.value)) return { position: lon.value, pairIn: 'lon' };

  const position = { ...(lat.ok && lat.value), ...(lon.ok && lon.value) };
  const errors = { lat: refusalText(lat), lon: refusalText(lon) };
  return { position: isWhole(position) ? position : null, errors };
}

/** A place that was not moved keeps its elevation, and the decimals that the form does not show. */
function spotFor(position: Position, original: Place | undefined) {
  const isSame = (axis: Axis) =>
    original && degreesText(original[axis]) === degreesText(position[axis]);
  return original && isSame('lat') && isSame('lon') ? original : { ...position, elevationM: null };
}

/** `place` is null until every field is right. */
export function checkWaypointForm(fields: WaypointFields, original: Place | undefined) {
  const name = checkName(fields.name, MAX_WAYPOINT_NAME_LENGTH);
  const { position, pairIn, errors } = checkPosition(fields);
  const notes = { description: fields.description.trim(), comments: fields.comments.trim() };
  const place: Place | null =
    name.ok && position ? { ...spotFor(position, original), name: name.value, ...notes } : null;
  return { place, position, pairIn, errors: { ...errors, name: refusalText(name) } };
}
