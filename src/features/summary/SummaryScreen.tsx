import { router, useLocalSearchParams } from 'expo-router';
import { useEffect } from 'react';

import { isComplete } from '@core/ride/ride';
import { useApp } from '@state/context';
import { useAction } from '@state/useAction';
import { useStored } from '@state/useStored';
import { Button } from '@ui/Button';
import { Confirm } from '@ui/Confirm';
import { Loaded } from '@ui/Message';
import { Footer, Header, Screen } from '@ui/Screen';
import { useSheet } from '@ui/useSheet';

import { RideFigures } from './RideFigures';

export function SummaryScreen() {
  const { id } = useLocalSearchParams<{ id: string }>();
  const { rideLog } = useApp();
  const stored = useStored(rideLog.readSummary, id);
  const action = useAction();
  const question = useSheet();

  // Leaving by Back keeps the ride too. Should that fail, the next launch shows it again.
  useEffect(() => () => void Promise.allSettled([rideLog.keep(id)]), [rideLog, id]);

  const save = () =>
    action.run('The ride was not saved.', () => rideLog.keep(id).then(router.back));
  const discard = () =>
    action.run('The ride was not discarded.', () => rideLog.discard(id).then(router.back));

  return (
    <Screen>
      <Loaded data={stored}>
        {(summary) => (
          <>
            <Header title={isComplete(summary.ride) ? 'Roadbook complete' : 'Ride stopped'} />
            <RideFigures summary={summary} />
          </>
        )}
      </Loaded>
      <Footer error={action.error}>
        <Button fill label="Discard" onPress={question.open} />
        <Button fill kind="filled" label="Save" onPress={save} />
      </Footer>
      <Confirm
        {...question.props}
        destructive
        title="Discard this ride?"
        text="Its path and its figures are deleted. The roadbook stays."
        confirmLabel="Discard ride"
        onConfirm={discard}
      />
    </Screen>
  );
}
