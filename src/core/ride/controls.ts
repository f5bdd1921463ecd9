import { elapsedMs, isUnderWay, NO_TRACE, type PauseReason, type Ride } from './ride';

export function pause(ride: Ride, at: number, pauseReason: PauseReason): Ride {
  if (ride.state !== 'active') return ride;
  return { ...ride, state: 'paused', pauseReason, bankedMs: elapsedMs(ride, at), trace: NO_TRACE };
}

export function resume(ride: Ride, at: number): Ride {
  if (ride.state !== 'paused') return ride;
  return {
    ...ride,
    state: 'active',
    pauseReason: null,
    runningSince: at,
    lastFixAt: null,
    stretch: ride.stretch + 1,
  };
}

export function finish(ride: Ride, at: number): Ride {
  if (!isUnderWay(ride)) return ride;
  return {
    ...ride,
    state: 'finished',
    pauseReason: null,
    endedAt: at,
    bankedMs: elapsedMs(ride, at),
    trace: NO_TRACE,
  };
}

function aimAt(ride: Ride, seq: number, revisit: Ride['revisit']): Ride {
  return { ...ride, activeWaypointSeq: seq, seeksNearest: false, approach: null, revisit };
}

/** Previous, Next, Skip and the picker. None of them marks a waypoint reached. */
export function chooseWaypoint(ride: Ride, seq: number): Ride {
  if (!isUnderWay(ride) || seq < 0 || seq >= ride.waypointTotal) return ride;
  return aimAt(ride, seq, ride.reachedSeqs.includes(seq) ? 'mustLeave' : null);
}

/** Marks `seq` reached, then goes on to the next waypoint or finishes. */
export function reach(ride: Ride, seq: number, at: number): Ride {
  const isNew = !ride.reachedSeqs.includes(seq);
  const marked = isNew ? { ...ride, reachedSeqs: [...ride.reachedSeqs, seq] } : ride;
  const isLast = seq === ride.waypointTotal - 1;
  return isLast ? finish(aimAt(marked, seq, null), at) : aimAt(marked, seq + 1, null);
}
