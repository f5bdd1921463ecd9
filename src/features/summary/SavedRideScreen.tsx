import { router, useLocalSearchParams } from 'expo-router';

import { useApp } from '@state/context';
import { useAction } from '@state/useAction';
import { Button } from '@ui/Button';
import { Footer, Screen } from '@ui/Screen';

import { DropRideButton } from './DropRideButton';
import { RideReport } from './RideReport';

export function SavedRideScreen() {
  const { id } = useLocalSearchParams<{ id: string }>();
  const { rideLog, services } = useApp();
  const action = useAction();

  const share = () =>
    action.run('The ride was not shared.', () => rideLog.exportGpx(id).then(services.outbox.share));

  return (
    <Screen>
      <RideReport rideId={id} onBack={router.back} />
      <Footer error={action.error}>
        <DropRideButton rideId={id} verb="Delete" action={action} />
        <Button fill kind="filled" label="Share GPX" busy={action.isBusy} onPress={share} />
      </Footer>
    </Screen>
  );
}
