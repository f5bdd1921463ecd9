import { StyleSheet } from 'react-native';

import { distanceMeasure, durationMeasure, shareMeasure, speedMeasure } from '@core/units/measures';
import { Bar } from '@ui/Bar';
import { Column, Rule } from '@ui/layout';
import { Reading, ReadingRow } from '@ui/Reading';
import { space } from '@ui/theme/tokens';

import type { Instruments } from './instruments';

export function MeasuresModule({ ride, guidance, freshFix, units, isShort }: Instruments) {
  const size = isShort ? 'page' : 'reading';
  return (
    <Column fill>
      <ReadingRow fill>
        <Reading
          size="hero"
          label="To waypoint"
          measure={distanceMeasure(guidance.toWaypointM, units)}
        />
      </ReadingRow>
      <Rule />
      <ReadingRow fill>
        <Reading size={size} label="Leg" measure={distanceMeasure(guidance.legM, units)} />
        <Reading
          size={size}
          label="Speed"
          measure={speedMeasure(freshFix?.speedMs ?? null, units)}
        />
      </ReadingRow>
      <Rule />
      <ReadingRow fill>
        <Reading size={size} label="Done" measure={distanceMeasure(ride.distanceDoneM, units)}>
          <Column style={styles.bar} />
        </Reading>
        <Reading size={size} label="Of total" measure={shareMeasure(guidance.shareDone)}>
          <Column style={styles.bar}>
            <Bar share={guidance.shareDone ?? 0} />
          </Column>
        </Reading>
      </ReadingRow>
      <Rule />
      <ReadingRow fill>
        <Reading
          size="title"
          label="Remaining"
          measure={distanceMeasure(guidance.remainingM, units)}
        />
        <Reading
          size="title"
          label="Time to waypoint"
          measure={durationMeasure(freshFix && guidance.toWaypointMs)}
        />
      </ReadingRow>
    </Column>
  );
}

const styles = StyleSheet.create({
  // Both cells of the row leave room for it, so that their figures line up.
  bar: { height: space.m, marginHorizontal: space.gutter, marginTop: space.xs },
});
