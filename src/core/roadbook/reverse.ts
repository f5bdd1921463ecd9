import { shorten } from './names';
import { defaultWaypointName, FINISH_NAME, MAX_ROADBOOK_NAME_LENGTH, START_NAME } from './roadbook';
import type { RoadbookContent } from './roadbook';

const SUFFIX = ' (reversed)';

/** Names that we made up tell a waypoint's place in the order, so they change with it. */
function nameInReverse(name: string, oldSeq: number, newSeq: number): string {
  if (name === defaultWaypointName(oldSeq)) return defaultWaypointName(newSeq);
  if (name === START_NAME && oldSeq === 0) return FINISH_NAME;
  if (name === FINISH_NAME && newSeq === 0) return START_NAME;
  return name;
}

export function reversed({
  name,
  description,
  waypoints,
  track,
}: RoadbookContent): RoadbookContent {
  const lastSeq = waypoints.length - 1;
  return {
    name: shorten(name, MAX_ROADBOOK_NAME_LENGTH - SUFFIX.length) + SUFFIX,
    description,
    waypoints: waypoints
      .map((place, seq) => ({ ...place, name: nameInReverse(place.name, seq, lastSeq - seq) }))
      .reverse(),
    track: track.map((segment) => [...segment].reverse()).reverse(),
  };
}
