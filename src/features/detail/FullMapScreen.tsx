import { router, useLocalSearchParams } from 'expo-router';

import { RouteMap } from '@map/RouteMap';
import { useApp } from '@state/context';
import { useStored } from '@state/useStored';
import { Loaded } from '@ui/Message';
import { Header, Screen } from '@ui/Screen';

export function FullMapScreen() {
  const { id } = useLocalSearchParams<{ id: string }>();
  const stored = useStored(useApp().library.readRoute, id);
  return (
    <Screen>
      <Header title="Map" onBack={router.back} />
      <Loaded data={stored}>
        {({ waypoints, outline }) => <RouteMap waypoints={waypoints} outline={outline} />}
      </Loaded>
    </Screen>
  );
}
