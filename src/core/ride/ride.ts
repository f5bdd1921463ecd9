import type { Approach } from './approach';
import type { AccurateFix } from './fix';

export type PauseReason = 'user' | 'background' | 'interrupted';

/** What the rules remember from one fix to the next. A pause forgets all of it. */
export interface Trace {
  lastAccepted: AccurateFix | null;
  /** Where distance was last added. */
  lastCounted: AccurateFix | null;
  /** The furthest that the position has gone from there, before any turning back. */
  apex: AccurateFix | null;
  /** Fixes in a row that agree with each other and not with `lastAccepted`. */
  dissenters: AccurateFix[];
}

export const NO_TRACE: Trace = {
  lastAccepted: null,
  lastCounted: null,
  apex: null,
  dissenters: [],
};

export interface StartOptions {
  /** The first accepted fix will make the nearest waypoint the active one. */
  seeksNearest: boolean;
  /** No auto-switch: the user presses Reached. */
  confirmsEachPoint: boolean;
}

export const USUAL_START: StartOptions = { seeksNearest: false, confirmsEachPoint: false };

export interface Ride extends StartOptions {
  id: string;
  roadbookId: string;
  state: 'active' | 'paused' | 'finished' | 'discarded';
  pauseReason: PauseReason | null;
  startedAt: number;
  endedAt: number | null;
  /** When the ride last started or resumed. */
  runningSince: number;
  /** The time ridden before `runningSince`. */
  bankedMs: number;
  /** Counts the unbroken stretches of the path. Nothing is drawn or measured between two. */
  stretch: number;
  /** The time of the newest fix seen, accurate or not. */
  lastFixAt: number | null;
  activeWaypointSeq: number;
  /** The roadbook's count at the start, so that a later edit does not rewrite the ride. */
  waypointTotal: number;
  reachedSeqs: number[];
  approach: Approach | null;
  /** Set when the user has gone back to a reached waypoint, which the ride then never skips. */
  revisit: 'mustLeave' | 'mayReturn' | null;
  /** The finish lies on a place where the ride has already been, as on a loop. */
  hasVisitedFinish: boolean;
  hasJoinedTrack: boolean;
  /** How far the track is, while the user is off it. */
  offTrackM: number | null;
  distanceDoneM: number;
  maxSpeedMs: number;
  trace: Trace;
}

type RidePlan = Pick<Ride, 'id' | 'roadbookId' | 'startedAt' | 'waypointTotal'>;

export function newRide(plan: RidePlan, options: StartOptions): Ride {
  return {
    ...plan,
    ...options,
    state: 'active',
    pauseReason: null,
    endedAt: null,
    runningSince: plan.startedAt,
    bankedMs: 0,
    stretch: 0,
    lastFixAt: null,
    activeWaypointSeq: 0,
    reachedSeqs: [],
    approach: null,
    revisit: null,
    hasVisitedFinish: false,
    hasJoinedTrack: false,
    offTrackM: null,
    distanceDoneM: 0,
    maxSpeedMs: 0,
    trace: NO_TRACE,
  };
}

/** A paused ride is still under way: it keeps its roadbook, and no other can start. */
export function isUnderWay(ride: Ride): boolean {
  return ride.state === 'active' || ride.state === 'paused';
}

export function isComplete(ride: Ride): boolean {
  return ride.reachedSeqs.includes(ride.waypointTotal - 1);
}

/** Leaves paused time out. */
export function elapsedMs(ride: Ride, now: number): number {
  return ride.bankedMs + (ride.state === 'active' ? Math.max(0, now - ride.runningSince) : 0);
}

/** For a ride that has ended, when all of its time is banked. */
export function averageSpeedMs(ride: Ride): number | null {
  return ride.bankedMs > 0 ? ride.distanceDoneM / (ride.bankedMs / 1000) : null;
}
