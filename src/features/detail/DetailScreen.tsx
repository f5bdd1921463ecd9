import { router, useLocalSearchParams } from 'expo-router';

import { useApp } from '@state/context';
import { useAction } from '@state/useAction';
import { useStored } from '@state/useStored';
import { Loaded } from '@ui/Message';
import { Footer, Header, Screen } from '@ui/Screen';

import { Overview } from './Overview';
import { RoadbookActions } from './RoadbookActions';
import { StartRide } from './StartRide';
import { WaypointList } from './WaypointList';

export function DetailScreen() {
  const { id } = useLocalSearchParams<{ id: string }>();
  const stored = useStored(useApp().library.readRoute, id);
  const action = useAction();

  return (
    <Screen>
      <Header title="Roadbook" onBack={router.back}>
        {stored.status === 'ready' && (
          <RoadbookActions roadbook={stored.value.roadbook} action={action} />
        )}
      </Header>
      <Loaded data={stored}>
        {(route) => (
          <>
            <WaypointList waypoints={route.waypoints} header={<Overview route={route} />} />
            <Footer error={action.error}>
              <StartRide roadbookId={id} action={action} />
            </Footer>
          </>
        )}
      </Loaded>
    </Screen>
  );
}
