import { router } from 'expo-router';

import { RouteMap } from '@map/RouteMap';
import { useUnits } from '@state/context';
import type { Route } from '@state/route';
import { Card, Column } from '@ui/layout';
import { RouteReadings } from '@ui/RouteReadings';
import { pagePadding } from '@ui/Screen';
import { Text } from '@ui/Text';
import { Touchable } from '@ui/Touchable';

import { OfflineMapLink } from './OfflineMapLink';
import { SavedRides } from './SavedRides';

const MAP_HEIGHT = 200;
const LONG_NAME = 40;

export function Overview({ route }: { route: Route }) {
  const { id, routeVersion, name, description, waypointCount, totalDistanceM } = route.roadbook;
  const units = useUnits();
  return (
    <Column style={pagePadding}>
      <Card flush>
        <Touchable
          aria-label="Open the map"
          onPress={() => router.push(`/map/${id}`)}
          contentStyle={{ height: MAP_HEIGHT }}
        >
          <RouteMap
            key={routeVersion}
            isStill
            waypoints={route.waypoints}
            outline={route.outline}
          />
        </Touchable>
      </Card>
      <Column gap="xs">
        <Text role="heading" variant={name.length > LONG_NAME ? 'title' : 'page'} capped>
          {name}
        </Text>
        {description !== '' && <Text tone="textSoft">{description}</Text>}
      </Column>
      <RouteReadings waypointCount={waypointCount} distanceM={totalDistanceM} units={units} />
      <OfflineMapLink roadbook={route.roadbook} />
      <SavedRides roadbookId={id} />
    </Column>
  );
}
