import { ScrollView, StyleSheet } from 'react-native';
import { useStore } from 'zustand';

import { turnDeg } from '@core/geo/angles';
import { distanceMeasure, shortMeasure, UNKNOWN } from '@core/units/measures';
import { accuracyText, positionText, turnText } from '@core/units/words';
import { Card, Column, Row } from '@ui/layout';
import { Reading, ReadingRow } from '@ui/Reading';
import { Text } from '@ui/Text';
import { space } from '@ui/theme/tokens';
import { WaypointNotes } from '@ui/WaypointNotes';

import { Arrow } from './Arrow';
import { Dial, Pointer } from './Dial';
import { HeadingNote } from './HeadingNote';
import type { Instruments } from './instruments';
import type { HeadingStore } from './useHeading';

export function OrientationModule({ guidance, fix, heading, units }: Instruments) {
  const { waypoint, bearingDeg, toWaypointM, nextTurnDeg } = guidance;
  const position = fix ? { value: positionText(fix), unit: '' } : UNKNOWN;
  const accuracy = { value: accuracyText(fix?.accuracyM ?? null, units), unit: '' };
  return (
    <Column fill gap="s">
      <Dial>
        {bearingDeg !== null && (
          <Pointer heading={heading} towardsDeg={bearingDeg}>
            <Arrow reach={96} />
          </Pointer>
        )}
      </Dial>
      <HeadingNote heading={heading} />
      <ReadingRow>
        <Turn heading={heading} bearingDeg={bearingDeg} />
        <Reading label="To waypoint" measure={distanceMeasure(toWaypointM, units)} />
      </ReadingRow>
      <Card flush style={styles.card}>
        <ScrollView key={waypoint.seq} contentContainerStyle={styles.notes} persistentScrollbar>
          <Row gap="s" style={styles.heading}>
            <Text variant="title" style={styles.name}>
              {waypoint.name}
            </Text>
            {nextTurnDeg !== null && (
              <Text
                variant="title"
                tone="action"
                capped
              >{`then ${turnText(nextTurnDeg).toLowerCase()}`}</Text>
            )}
          </Row>
          <WaypointNotes place={waypoint} />
        </ScrollView>
      </Card>
      <Row style={styles.strip}>
        <Reading size="strong" label="Position" measure={position} />
        <Reading size="strong" label="Accuracy" measure={accuracy} />
        <Reading
          size="strong"
          label="Altitude"
          measure={shortMeasure(fix?.altitudeM ?? null, units)}
        />
      </Row>
    </Column>
  );
}

/** On its own, so that a compass tick renders only these words. */
function Turn({ heading, bearingDeg }: { heading: HeadingStore; bearingDeg: number | null }) {
  const value = useStore(heading, ({ deg, source }) =>
    bearingDeg === null || source === 'none' ? UNKNOWN.value : turnText(turnDeg(bearingDeg, deg)),
  );
  return <Reading label="Turn" measure={{ value, unit: '' }} />;
}

const styles = StyleSheet.create({
  card: { flex: 0.8 },
  notes: { padding: space.m, gap: space.xs },
  heading: { alignItems: 'flex-start' },
  name: { flex: 1 },
  strip: { justifyContent: 'space-between', flexWrap: 'wrap' },
});
