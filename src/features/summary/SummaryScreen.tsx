import { router, useLocalSearchParams } from 'expo-router';
import { useEffect } from 'react';

import { useApp } from '@state/context';
import { useAction } from '@state/useAction';
import { Button } from '@ui/Button';
import { Footer, Screen } from '@ui/Screen';

import { DropRideButton } from './DropRideButton';
import { RideReport } from './RideReport';

/** The ride that has just ended. */
export function SummaryScreen() {
  const { id } = useLocalSearchParams<{ id: string }>();
  const { rideLog } = useApp();
  const action = useAction();

  // Leaving by Back keeps the ride too. Should that fail, the next launch shows it again.
  useEffect(() => () => void Promise.allSettled([rideLog.keep(id)]), [rideLog, id]);

  const save = () =>
    action.run('The ride was not saved.', () => rideLog.keep(id).then(router.back));

  return (
    <Screen>
      <RideReport rideId={id} />
      <Footer error={action.error}>
        <DropRideButton rideId={id} verb="Discard" action={action} />
        <Button fill kind="filled" label="Save" onPress={save} />
      </Footer>
    </Screen>
  );
}
