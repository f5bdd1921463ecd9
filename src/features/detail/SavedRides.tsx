import { router } from 'expo-router';
import { useState } from 'react';

import { isComplete } from '@core/ride/ride';
import { durationMeasure } from '@core/units/measures';
import { dateText, distanceText, measureText } from '@core/units/words';
import { useApp, useUnits } from '@state/context';
import { useStored } from '@state/useStored';
import { LinkCard } from '@ui/ActionRow';
import { Button } from '@ui/Button';
import { Column } from '@ui/layout';
import { Notice } from '@ui/Notice';
import { Text } from '@ui/Text';

/** More would push the waypoints out of sight. */
const SHOWN_AT_FIRST = 2;
const PAGE_SIZE = 20;

export function SavedRides({ roadbookId }: { roadbookId: string }) {
  const stored = useStored(useApp().rideLog.list, roadbookId);
  const units = useUnits();
  const [shownCount, setShownCount] = useState(SHOWN_AT_FIRST);
  if (stored.status === 'failed')
    return <Notice tone="danger" text={`The saved rides could not be loaded. ${stored.cause}`} />;
  if (stored.status === 'loading' || stored.value.length === 0) return null;

  return (
    <Column gap="s">
      <Text role="heading" variant="label" tone="textSoft">
        Saved rides
      </Text>
      {stored.value.slice(0, shownCount).map((ride) => (
        <LinkCard
          key={ride.id}
          icon={isComplete(ride) ? 'flag-checkered' : 'stop-circle-outline'}
          label={`Ride of ${dateText(ride.startedAt)}`}
          detail={[
            `${ride.reachedSeqs.length} / ${ride.waypointTotal}`,
            distanceText(ride.distanceDoneM, units),
            measureText(durationMeasure(ride.bankedMs)),
          ].join(' · ')}
          onPress={() => router.push(`/saved-ride/${ride.id}`)}
        />
      ))}
      {stored.value.length > shownCount && (
        <Button
          size="target"
          label="Show earlier rides"
          onPress={() => setShownCount(shownCount + PAGE_SIZE)}
        />
      )}
    </Column>
  );
}
