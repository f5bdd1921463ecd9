import { ScrollView, useWindowDimensions } from 'react-native';

import { averageSpeedMs, isComplete, type Ride } from '@core/ride/ride';
import { distanceMeasure, durationMeasure, speedMeasure } from '@core/units/measures';
import { dateText } from '@core/units/words';
import { useApp, useUnits } from '@state/context';
import type { RideSummary } from '@state/rideLog';
import { useStored } from '@state/useStored';
import { Card, Rule } from '@ui/layout';
import { Loaded } from '@ui/Message';
import { Reading, ReadingRow } from '@ui/Reading';
import { RouteSketch } from '@ui/RouteSketch';
import { Header, pagePadding } from '@ui/Screen';
import { Text } from '@ui/Text';
import { space } from '@ui/theme/tokens';

/** Any more digits would not fit across a phone. */
const MAX_TOTAL_AS_HERO = 99;

const NARROW_WIDTH = 380;

/** The sketch takes what height the figures leave. */
const sketchHeight = (windowHeight: number) => Math.min(240, Math.max(110, windowHeight - 600));

export function RideReport({ rideId, onBack }: { rideId: string; onBack?: () => void }) {
  const stored = useStored(useApp().rideLog.readSummary, rideId);
  return (
    <>
      <Header
        title={stored.status === 'ready' ? outcomeOf(stored.value.ride) : 'Ride'}
        onBack={onBack}
      />
      <Loaded data={stored}>{(summary) => <Figures summary={summary} />}</Loaded>
    </>
  );
}

function outcomeOf(ride: Ride): string {
  return isComplete(ride) ? 'Roadbook complete' : 'Ride stopped';
}

function Figures({ summary: { ride, roadbookName, sketch } }: { summary: RideSummary }) {
  const units = useUnits();
  const { height, width, fontScale } = useWindowDimensions();
  const size = width / fontScale < NARROW_WIDTH ? 'page' : 'reading';
  const reached = { value: `${ride.reachedSeqs.length} / ${ride.waypointTotal}`, unit: '' };
  return (
    <ScrollView contentContainerStyle={pagePadding}>
      <Text
        tone="textSoft"
        numberOfLines={1}
      >{`${dateText(ride.startedAt)} · ${roadbookName}`}</Text>
      <RouteSketch sketch={sketch} height={sketchHeight(height)} wide />
      <Reading
        size={ride.waypointTotal <= MAX_TOTAL_AS_HERO ? 'hero' : 'reading'}
        label="Waypoints reached"
        measure={reached}
      />
      <Card gap="s" style={{ padding: space.s }}>
        <ReadingRow>
          <Reading size={size} label="Time" measure={durationMeasure(ride.bankedMs)} />
          <Reading
            size={size}
            label="Distance"
            measure={distanceMeasure(ride.distanceDoneM, units)}
          />
        </ReadingRow>
        <Rule />
        <ReadingRow>
          <Reading
            size={size}
            label="Average"
            measure={speedMeasure(averageSpeedMs(ride), units)}
          />
          <Reading size={size} label="Top speed" measure={speedMeasure(ride.maxSpeedMs, units)} />
        </ReadingRow>
      </Card>
    </ScrollView>
  );
}
