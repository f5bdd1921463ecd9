export type BeadState = 'ahead' | 'active' | 'reached';

/** As much of a ride as it takes to draw its waypoints. */
export interface BeadProgress {
  activeWaypointSeq: number;
  reachedSeqs: number[];
}

export function beadState(progress: BeadProgress | null, seq: number): BeadState {
  if (progress?.activeWaypointSeq === seq) return 'active';
  return progress?.reachedSeqs.includes(seq) ? 'reached' : 'ahead';
}
