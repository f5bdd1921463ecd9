import { signedDeg, wrapDeg } from '@core/geo/angles';
import type { Position } from '@core/geo/position';
import type { Units } from '@core/settings';

import { distanceMeasure, shortMeasure, UNKNOWN, type Measure } from './measures';

const AHEAD_WITHIN_DEG = 10;

export function measureText({ value, unit }: Measure): string {
  return `${value} ${unit}`.trim();
}

export function distanceText(metres: number | null, units: Units): string {
  return measureText(distanceMeasure(metres, units));
}

export function shortText(metres: number | null, units: Units): string {
  return measureText(shortMeasure(metres, units));
}

export function accuracyText(accuracyM: number | null, units: Units): string {
  return accuracyM === null ? UNKNOWN.value : `±${shortText(accuracyM, units)}`;
}

/** Three digits, as navigators write a direction: "047°". */
export function directionText(deg: number | null): string {
  return deg === null ? UNKNOWN.value : `${String(wrapDeg(Math.round(deg))).padStart(3, '0')}°`;
}

export function turnSide(turnDeg: number): 'Ahead' | 'Left' | 'Right' {
  const turn = signedDeg(turnDeg);
  if (Math.abs(turn) <= AHEAD_WITHIN_DEG) return 'Ahead';
  return turn < 0 ? 'Left' : 'Right';
}

/** In steps of 5°, so that a noisy compass does not make the words flicker. */
export function turnText(turnDeg: number): string {
  const side = turnSide(turnDeg);
  return side === 'Ahead' ? side : `${side} ${Math.round(Math.abs(signedDeg(turnDeg)) / 5) * 5}°`;
}

export function positionText({ lat, lon }: Position): string {
  return `${lat.toFixed(5)}, ${lon.toFixed(5)}`;
}

export function numberText(count: number): string {
  return count.toLocaleString('en-US');
}

/** "1 waypoint", "2,000 waypoints". */
export function countText(count: number, noun: string): string {
  return `${numberText(count)} ${noun}${count === 1 ? '' : 's'}`;
}

/** "12 waypoints · 48.2 km". */
export function routeSizeText(waypointCount: number, distanceM: number, units: Units): string {
  return `${countText(waypointCount, 'waypoint')} · ${distanceText(distanceM, units)}`;
}

export function bytesText(bytes: number): string {
  if (bytes < 1e6) return `${Math.ceil(bytes / 1e3)} kB`;
  if (bytes < 1e9) return `${(bytes / 1e6).toFixed(1)} MB`;
  return `${(bytes / 1e9).toFixed(1)} GB`;
}

export function dateText(t: number): string {
  return new Date(t).toLocaleDateString(undefined, {
    day: 'numeric',
    month: 'short',
    year: 'numeric',
  });
}
