import type { Units } from '@core/settings';
import { distanceMeasure } from '@core/units/measures';
import { numberText } from '@core/units/words';

import { Reading, ReadingRow } from './Reading';

interface Props {
  waypointCount: number;
  distanceM: number;
  units: Units;
}

export function RouteReadings({ waypointCount, distanceM, units }: Props) {
  return (
    <ReadingRow>
      <Reading
        label={waypointCount === 1 ? 'Waypoint' : 'Waypoints'}
        measure={{ value: numberText(waypointCount), unit: '' }}
      />
      <Reading label="Distance" measure={distanceMeasure(distanceM, units)} />
    </ReadingRow>
  );
}
