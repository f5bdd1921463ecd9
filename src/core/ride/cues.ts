import { turnDeg } from '@core/geo/angles';
import { bearingDeg, distanceM } from '@core/geo/sphere';
import type { Waypoint } from '@core/roadbook/roadbook';
import type { Units } from '@core/settings';
import { distanceText, turnSide } from '@core/units/words';

import { hasMissedWaypoint } from './arrival';
import { reportsMovement } from './fix';
import type { Ride } from './ride';

export interface Cue {
  text: string;
  /** Something has gone wrong, which should feel different from progress. */
  isWarning: boolean;
}

type RideEvent = 'finished' | 'reached' | 'missed' | 'leftTrack' | 'rejoinedTrack';

/** What is news after a batch of fixes. Whatever came and went within the batch is not. */
export function eventsBetween(before: Ride, after: Ride): RideEvent[] {
  if (after.state === 'finished') return before.state === 'finished' ? [] : ['finished'];

  const events: RideEvent[] = [];
  const hasSwitched = after.activeWaypointSeq !== before.activeWaypointSeq;
  if (hasSwitched && after.reachedSeqs.includes(after.activeWaypointSeq - 1))
    events.push('reached');
  if (hasMissedWaypoint(after) && (hasSwitched || !hasMissedWaypoint(before)))
    events.push('missed');
  if (before.offTrackM === null && after.offTrackM !== null) events.push('leftTrack');
  if (before.offTrackM !== null && after.offTrackM === null) events.push('rejoinedTrack');
  return events;
}

export function missedText({ seq, name }: Waypoint): string {
  return `Missed ${seq + 1} · ${name}`;
}

export function offTrackText(ride: Ride, units: Units): string {
  return `Off the track by ${distanceText(ride.offTrackM, units)}`;
}

/** "Mill, 1.2 km, left". The side needs a direction of travel. */
function wayTo(waypoint: Waypoint, ride: Ride, units: Units): string {
  const fix = ride.trace.lastAccepted;
  if (!fix) return waypoint.name;
  const way = `${waypoint.name}, ${distanceText(distanceM(fix, waypoint), units)}`;
  if (fix.courseDeg === null || !reportsMovement(fix)) return way;
  return `${way}, ${turnSide(turnDeg(bearingDeg(fix, waypoint), fix.courseDeg)).toLowerCase()}`;
}

interface Scene {
  ride: Ride;
  previous: Waypoint;
  active: Waypoint;
  units: Units;
}

export function cueFor(events: RideEvent[], { ride, previous, active, units }: Scene): Cue {
  const words: Record<RideEvent, string> = {
    finished: `${active.name} reached · roadbook complete`,
    reached: `${previous.name} reached · next: ${wayTo(active, ride, units)}`,
    missed: missedText(active),
    leftTrack: offTrackText(ride, units),
    rejoinedTrack: 'Back on the track',
  };
  return {
    text: events.map((event) => words[event]).join('. '),
    isWarning: events.includes('missed') || events.includes('leftTrack'),
  };
}
