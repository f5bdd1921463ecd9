import { router } from 'expo-router';

import { useApp } from '@state/context';
import type { Action } from '@state/useAction';
import { useRiddenRoadbookId } from '@state/useRiddenRoadbookId';
import { Button } from '@ui/Button';
import { RideUnderWay } from '@ui/RoadbookSheets';
import { useSheet } from '@ui/useSheet';

const goToRide = () => router.push('/ride');

export function StartRide({ roadbookId, action }: { roadbookId: string; action: Action }) {
  const { ride } = useApp();
  const riddenId = useRiddenRoadbookId();
  const refusal = useSheet();

  async function start(): Promise<void> {
    if (riddenId) return refusal.open();
    await action.run('The ride did not start.', async () => {
      await ride.start(roadbookId);
      goToRide();
    });
  }

  if (riddenId === roadbookId) {
    return (
      <Button
        fill
        kind="filled"
        icon="navigation-variant"
        label="Return to ride"
        onPress={goToRide}
      />
    );
  }
  return (
    <>
      <Button
        fill
        kind="filled"
        icon="navigation-variant"
        label="Navigate"
        onPress={() => start()}
      />
      <RideUnderWay {...refusal.props} refused="start another" onConfirm={goToRide} />
    </>
  );
}
