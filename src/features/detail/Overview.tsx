import { useUnits } from '@state/context';
import type { Route } from '@state/library';
import { Column } from '@ui/layout';
import { RouteReadings } from '@ui/RouteReadings';
import { RouteSketch } from '@ui/RouteSketch';
import { pagePadding } from '@ui/Screen';
import { Text } from '@ui/Text';

const MAP_HEIGHT = 200;

export function Overview({ route }: { route: Route }) {
  const { name, description, waypointCount, totalDistanceM } = route.roadbook;
  const units = useUnits();
  return (
    <Column style={pagePadding}>
      <RouteSketch sketch={route.roadbook.sketch} height={MAP_HEIGHT} wide />
      <Column gap="xs">
        <Text role="heading" variant="page" capped>
          {name}
        </Text>
        {description !== '' && <Text tone="textSoft">{description}</Text>}
      </Column>
      <RouteReadings waypointCount={waypointCount} distanceM={totalDistanceM} units={units} />
    </Column>
  );
}
