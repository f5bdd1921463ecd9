import { distanceMeasure } from '@core/units/measures';
import { Chip } from '@map/Chip';
import { RouteMap } from '@map/RouteMap';
import type { Route } from '@state/route';
import { Card } from '@ui/layout';
import { Reading } from '@ui/Reading';

import type { Instruments } from './instruments';

export function MapModule({
  route,
  ride,
  guidance,
  fix,
  heading,
  units,
}: Instruments & { route: Route }) {
  return (
    <Card fill flush>
      <RouteMap
        waypoints={route.waypoints}
        outline={route.outline}
        progress={ride}
        fix={fix}
        heading={heading}
        startsFollowing
      >
        <Chip>
          <Reading label="To waypoint" measure={distanceMeasure(guidance.toWaypointM, units)} />
        </Chip>
      </RouteMap>
    </Card>
  );
}
