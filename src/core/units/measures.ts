import type { Units } from '@core/settings';

/** A value and its unit, apart, because the unit is drawn smaller. */
export interface Measure {
  value: string;
  unit: string;
}

export const UNKNOWN: Measure = { value: '—', unit: '' };

export const FOOT_M = 0.3048;
export const MILE_M = 1609.344;
export const NAUTICAL_MILE_M = 1852;

const SPEED_UNITS = {
  metric: { unit: 'km/h', lengthM: 1000 },
  imperial: { unit: 'mph', lengthM: MILE_M },
  nautical: { unit: 'kn', lengthM: NAUTICAL_MILE_M },
};

function whole(value: number, unit: string): Measure {
  return { value: String(Math.round(value)), unit };
}

function decimal(value: number, places: number, unit: string): Measure {
  return value >= 1000 ? whole(value, unit) : { value: value.toFixed(places), unit };
}

export function distanceMeasure(metres: number | null, units: Units): Measure {
  if (metres === null) return UNKNOWN;
  switch (units) {
    case 'metric':
      return metres < 999.5 ? whole(metres, 'm') : decimal(metres / 1000, 1, 'km');
    case 'imperial': {
      const miles = metres / MILE_M;
      return miles < 0.1 ? whole(metres / FOOT_M, 'ft') : decimal(miles, miles < 10 ? 2 : 1, 'mi');
    }
    case 'nautical': {
      const miles = metres / NAUTICAL_MILE_M;
      return miles < 1 ? decimal(miles, 3, 'NM') : decimal(miles, miles < 10 ? 2 : 1, 'NM');
    }
  }
}

/** For accuracy and altitude, which nobody gives in miles. */
export function shortMeasure(metres: number | null, units: Units): Measure {
  if (metres === null) return UNKNOWN;
  return units === 'imperial' ? whole(metres / FOOT_M, 'ft') : whole(metres, 'm');
}

export function speedMeasure(speedMs: number | null, units: Units): Measure {
  const { unit, lengthM } = SPEED_UNITS[units];
  return speedMs === null ? { ...UNKNOWN, unit } : decimal((speedMs * 3600) / lengthM, 1, unit);
}

/** Rounds down, so that 100% means all of it. */
export function shareMeasure(share: number | null): Measure {
  return share === null ? UNKNOWN : whole(Math.floor(share * 100), '%');
}

export function durationMeasure(ms: number | null): Measure {
  if (ms === null) return UNKNOWN;
  const seconds = Math.round(ms / 1000);
  const minutes = Math.floor(seconds / 60);
  if (minutes >= 100 * 60) return whole(minutes / 60, 'h');
  const sixtieths = (count: number) => String(count % 60).padStart(2, '0');
  return minutes < 60
    ? { value: `${minutes}:${sixtieths(seconds)}`, unit: 'min' }
    : { value: `${Math.floor(minutes / 60)}:${sixtieths(minutes)}`, unit: 'h' };
}
