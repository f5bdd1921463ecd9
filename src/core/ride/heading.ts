import type { Fix } from './fix';

export interface CompassReading {
  deg: number;
  source: 'compass' | 'magnetic';
}

/** The way the top of the screen faces. With no source, the drawing is north up. */
export type Heading = CompassReading | { deg: number; source: 'course' | 'none' };

export const NORTH_UP: Heading = { deg: 0, source: 'none' };

/** The course takes over above 1 m/s and holds a little below it, so a walk does not flicker. */
const TAKE_COURSE_SPEED_MS = 1;
const KEEP_COURSE_SPEED_MS = 0.7;

/** `fix` is null when there is none recent enough to tell how the user is moving. */
export function chooseHeading(
  previous: Heading,
  fix: Fix | null,
  compass: CompassReading | null,
): Heading {
  const thresholdMs = previous.source === 'course' ? KEEP_COURSE_SPEED_MS : TAKE_COURSE_SPEED_MS;
  if (fix && fix.courseDeg !== null && (fix.speedMs ?? 0) > thresholdMs) {
    return { deg: fix.courseDeg, source: 'course' };
  }
  return compass ?? NORTH_UP;
}
