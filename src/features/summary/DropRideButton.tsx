import { router } from 'expo-router';

import { useApp } from '@state/context';
import type { Action } from '@state/useAction';
import { Button } from '@ui/Button';
import { Confirm } from '@ui/Confirm';
import { useSheet } from '@ui/useSheet';

interface Props {
  rideId: string;
  verb: 'Discard' | 'Delete';
  action: Action;
}

export function DropRideButton({ rideId, verb, action }: Props) {
  const { rideLog } = useApp();
  const question = useSheet();
  const drop = () =>
    action.run('The ride is still there.', () => rideLog.discard(rideId).then(router.back));
  return (
    <>
      <Button fill label={verb} onPress={question.open} />
      <Confirm
        {...question.props}
        destructive
        title={`${verb} this ride?`}
        text="Its path and its figures go for good. The roadbook stays."
        confirmLabel={`${verb} ride`}
        onConfirm={drop}
      />
    </>
  );
}
