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

export function OrientationModule({
  guidance,
  fix,
  heading,
  isCompassOn,
  units,
  isShort,
}: Instruments) {
  const { waypoint, bearingDeg, toWaypointM, nextTurnDeg } = guidance;
  const position = fix ? { value: positionText(fix), unit: '' } : UNKNOWN;
  const accuracy = { value: accuracyText(fix?.accuracyM ?? null, units), unit: '' };
  const arrow = (
    <Dial>
      {bearingDeg !== null && (
        <Pointer heading={heading} towardsDeg={bearingDeg}>
          <Arrow reach={96} />
        </Pointer>
      )}
    </Dial>
  );
  const turn = <Turn heading={heading} bearingDeg={bearingDeg} />;
  const distance = <Reading label="To waypoint" measure={distanceMeasure(toWaypointM, units)} />;

  return (
    <Column fill gap="s">
      {isShort ? (
        <Row>
          <Column style={styles.smallArrow}>{arrow}</Column>
          <Column fill gap="s">
            {turn}
            {distance}
          </Column>
        </Row>
      ) : (
        <Column gap="s" style={styles.largeArrow}>
          {arrow}
          <ReadingRow>
            {turn}
            {distance}
          </ReadingRow>
        </Column>
      )}
      <HeadingNote heading={heading} isCompassOn={isCompassOn} />
      <Card flush fill>
        <ScrollView key={waypoint.seq} contentContainerStyle={styles.notes} persistentScrollbar>
          <Row gap="s" style={styles.heading}>
            <Text variant="title" capped style={styles.name}>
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
        <Reading size={isShort ? 'tag' : 'strong'} label="Position" measure={position} />
        <Reading size={isShort ? 'tag' : 'strong'} label="Accuracy" measure={accuracy} />
        <Reading
          size={isShort ? 'tag' : 'strong'}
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
  smallArrow: { width: 128, height: 128, marginLeft: space.m },
  largeArrow: { flex: 2.2, justifyContent: 'center' },
  notes: { padding: space.m, gap: space.xs },
  // The turn sits beside a short name, and above a long one.
  heading: { flexWrap: 'wrap-reverse', justifyContent: 'space-between', rowGap: 0 },
  name: { flexShrink: 1 },
  strip: { justifyContent: 'space-between', flexWrap: 'wrap' },
});
