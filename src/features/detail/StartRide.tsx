import { router } from 'expo-router';
import { useState } from 'react';
import { ScrollView } from 'react-native';

import { USUAL_START, type StartOptions } from '@core/ride/ride';
import { useApp } from '@state/context';
import type { Action } from '@state/useAction';
import { useRiddenRoadbookId } from '@state/useRiddenRoadbookId';
import { Button } from '@ui/Button';
import { RideUnderWay } from '@ui/RoadbookSheets';
import { RoundButton } from '@ui/RoundButton';
import { pagePadding } from '@ui/Screen';
import { Sheet } from '@ui/Sheet';
import { Toggle } from '@ui/Toggle';
import { useSheet } from '@ui/useSheet';

const goToRide = () => router.push('/ride');

export function StartRide({ roadbookId, action }: { roadbookId: string; action: Action }) {
  const { ride } = useApp();
  const riddenId = useRiddenRoadbookId();
  const refusal = useSheet();
  const ways = useSheet();
  const [options, setOptions] = useState(USUAL_START);

  function start(chosen: StartOptions): void {
    ways.props.onClose();
    void action.run('The ride did not start.', () => ride.start(roadbookId, chosen).then(goToRide));
  }

  function navigate(): void {
    if (riddenId === null) start(USUAL_START);
    else if (riddenId === roadbookId) goToRide();
    else refusal.open();
  }

  return (
    <>
      <Button
        fill
        kind="filled"
        icon="navigation-variant"
        label={riddenId === roadbookId ? 'Return to ride' : 'Navigate'}
        onPress={navigate}
      />
      {riddenId === null && (
        <RoundButton
          kind="outlined"
          size="main"
          icon="tune-variant"
          label="Ways to start"
          onPress={ways.open}
        />
      )}
      <RideUnderWay {...refusal.props} refused="start another" onGoToRide={goToRide} />
      <Sheet {...ways.props} title="Ways to start">
        <ScrollView contentContainerStyle={pagePadding}>
          <Toggle
            label="Start from the nearest waypoint"
            detail="For joining the route part of the way along."
            value={options.seeksNearest}
            onChange={(seeksNearest) => setOptions({ ...options, seeksNearest })}
          />
          <Toggle
            label="I confirm each point"
            detail="The arrow stays on a point until you press Reached. For geocaching and sailing."
            value={options.confirmsEachPoint}
            onChange={(confirmsEachPoint) => setOptions({ ...options, confirmsEachPoint })}
          />
          <Button
            kind="filled"
            icon="navigation-variant"
            label="Start"
            onPress={() => start(options)}
          />
        </ScrollView>
      </Sheet>
    </>
  );
}
