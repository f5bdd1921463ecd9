import type { ErrorBoundaryProps } from 'expo-router';

import { causeOf } from '@core/result';
import { Button } from '@ui/Button';
import { Message } from '@ui/Message';
import { Screen } from '@ui/Screen';

interface Props {
  title: string;
  cause: string;
  retry: () => void;
}

/** Offers no reset on purpose: the data may be someone's only copy. */
export function RecoveryScreen({ title, cause, retry }: Props) {
  return (
    <Screen>
      <Message icon="lifebuoy" title={title} detail={`Nothing has been deleted.\n\n${cause}`}>
        <Button kind="filled" label="Try again" onPress={retry} />
      </Message>
    </Screen>
  );
}

export function CrashScreen({ error, retry }: ErrorBoundaryProps) {
  return <RecoveryScreen title="Something went wrong" cause={causeOf(error)} retry={retry} />;
}
