import type { Line } from '@core/geo/position';
import { countText } from '@core/units/words';

import { defaultWaypointName, MAX_WAYPOINTS, type Place } from './roadbook';

export type EditorMode = 'manual' | 'automatic';

export interface DraftWaypoint extends Place {
  /** Stays with the waypoint as it moves through the list. */
  key: number;
}

/** A roadbook in an editor. It has the id of the roadbook that it edits, or will become. */
export interface Draft {
  id: string;
  mode: EditorMode;
  name: string;
  description: string;
  waypoints: DraftWaypoint[];
}

export type DraftSummary = Pick<Draft, 'id' | 'name'> & { waypointCount: number };

export const DRAFT_IS_FULL = `The limit is ${countText(MAX_WAYPOINTS, 'waypoint')}.`;

export function isFull(draft: Draft): boolean {
  return draft.waypoints.length >= MAX_WAYPOINTS;
}

export function nextWaypointName({ waypoints }: Draft): string {
  const taken = new Set(waypoints.map((waypoint) => waypoint.name));
  let seq = waypoints.length;
  while (taken.has(defaultWaypointName(seq))) seq += 1;
  return defaultWaypointName(seq);
}

export function appendWaypoint(draft: Draft, place: Place): Draft {
  const key = Math.max(-1, ...draft.waypoints.map((waypoint) => waypoint.key)) + 1;
  return { ...draft, waypoints: [...draft.waypoints, { ...place, key }] };
}

export function changeWaypoint(draft: Draft, seq: number, changes: Partial<Place>): Draft {
  const waypoints = draft.waypoints.map((each, index) =>
    index === seq ? { ...each, ...changes } : each,
  );
  return { ...draft, waypoints };
}

export function removeWaypoint(draft: Draft, seq: number): Draft {
  return { ...draft, waypoints: draft.waypoints.filter((_, index) => index !== seq) };
}

export function reorderWaypoint(draft: Draft, from: number, to: number): Draft {
  const waypoints = [...draft.waypoints];
  waypoints.splice(to, 0, ...waypoints.splice(from, 1));
  return { ...draft, waypoints };
}

export function isSameRoute(a: Line, b: Line): boolean {
  return (
    a.length === b.length &&
    a.every(({ lat, lon }, seq) => lat === b[seq]?.lat && lon === b[seq].lon)
  );
}
