import { useIsFocused } from 'expo-router';
import { useEffect, useState } from 'react';
import { StyleSheet } from 'react-native';

import { guidanceFor } from '@core/ride/guidance';
import type { Ride } from '@core/ride/ride';
import { samplingFor } from '@core/ride/sampling';
import { isFresh } from '@core/ride/signal';
import { useApp, useLiveRide, useSettings } from '@state/context';
import type { Route } from '@state/route';
import { useAction } from '@state/useAction';
import { useIsInBackground } from '@state/useIsInBackground';
import { useLocationAccess } from '@state/useLocationAccess';
import { useTickingTime } from '@state/useTickingTime';
import { Column } from '@ui/layout';
import { Segments, type Segment } from '@ui/Segments';
import { TextScaleCap } from '@ui/Text';
import { space } from '@ui/theme/tokens';

import type { Instruments } from './instruments';
import { MapModule } from './MapModule';
import { MeasuresModule } from './MeasuresModule';
import { NavigationModule } from './NavigationModule';
import { OrientationModule } from './OrientationModule';
import { PermissionPrompts } from './PermissionPrompts';
import { RideControls } from './RideControls';
import { StatusLine } from './StatusLine';
import { useHeading } from './useHeading';
import { useRoom } from './useRoom';
import { WaypointSwitcher } from './WaypointSwitcher';

type Module = 'navigation' | 'orientation' | 'measures' | 'map';

const MODULES: Segment<Module>[] = [
  { value: 'navigation', label: 'Navigation', icon: 'compass-outline' },
  { value: 'orientation', label: 'Orientation', icon: 'navigation-variant-outline' },
  { value: 'measures', label: 'Measures', icon: 'speedometer' },
  { value: 'map', label: 'Map', icon: 'map-outline' },
];

export function Cockpit({ ride, route }: { ride: Ride; route: Route }) {
  const { keepAwake } = useApp().services;
  const settings = useSettings();
  const access = useLocationAccess();
  const action = useAction();
  const now = useTickingTime();
  const { isShort, textScaleCap } = useRoom();
  const [module, setModule] = useState<Module>('navigation');

  const isFocused = useIsFocused();
  const isInBackground = useIsInBackground();
  const isLive = isFocused && !isInBackground && ride.state === 'active';
  useEffect(() => (isLive ? keepAwake() : undefined), [isLive, keepAwake]);

  const fix = useLiveRide((live) => live.latestFix);
  const freshFix =
    fix && ride.state === 'active' && isFresh(fix, now, samplingFor(settings)) ? fix : null;
  const isCompassOn = isLive && access.foreground === 'granted' && module !== 'measures';
  const instruments: Instruments = {
    ride,
    guidance: guidanceFor(ride, route.waypoints, fix),
    fix,
    freshFix,
    heading: useHeading(freshFix, isCompassOn),
    isCompassOn,
    units: settings.units,
    isShort,
  };

  return (
    <TextScaleCap value={textScaleCap}>
      <Column fill gap="s" style={styles.page}>
        <Segments
          role="tab"
          label="Modules"
          segments={MODULES}
          value={module}
          onChange={setModule}
        />
        <StatusLine instruments={instruments} access={access} now={now} action={action} />
        {module === 'navigation' && <NavigationModule {...instruments} />}
        {module === 'orientation' && <OrientationModule {...instruments} />}
        {module === 'measures' && <MeasuresModule {...instruments} />}
        {module === 'map' && <MapModule {...instruments} route={route} />}
        <WaypointSwitcher ride={ride} waypoints={route.waypoints} action={action} />
        <RideControls ride={ride} action={action} />
        <PermissionPrompts access={access} />
      </Column>
    </TextScaleCap>
  );
}

const styles = StyleSheet.create({
  page: { paddingHorizontal: space.m, paddingVertical: space.s },
});
