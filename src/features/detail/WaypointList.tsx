import { useState, type ReactElement } from 'react';
import { FlatList, ScrollView, StyleSheet } from 'react-native';

import { legM, type Waypoint } from '@core/roadbook/roadbook';
import { distanceText, positionText, shortText } from '@core/units/words';
import { useUnits } from '@state/context';
import { BeadRow } from '@ui/BeadRow';
import { Column } from '@ui/layout';
import { pagePadding } from '@ui/Screen';
import { Sheet } from '@ui/Sheet';
import { Text } from '@ui/Text';
import { Touchable } from '@ui/Touchable';
import { WaypointNotes } from '@ui/WaypointNotes';

interface Props {
  waypoints: Waypoint[];
  header: ReactElement;
}

export function WaypointList({ waypoints, header }: Props) {
  const units = useUnits();
  const [opened, setOpened] = useState<Waypoint | null>(null);

  function row(waypoint: Waypoint) {
    const leg = distanceText(legM(waypoints, waypoint.seq), units);
    const total = distanceText(waypoint.alongM, units);
    return (
      <Touchable
        aria-label={`Waypoint ${waypoint.seq + 1}, ${waypoint.name}, leg ${leg}, total ${total}`}
        onPress={() => setOpened(waypoint)}
      >
        <BeadRow seq={waypoint.seq} place={waypoint}>
          <Column style={styles.figures}>
            <Text variant="strong" capped>
              {leg}
            </Text>
            <Text variant="caption" tone="textSoft" capped>
              {total}
            </Text>
          </Column>
        </BeadRow>
      </Touchable>
    );
  }

  return (
    <>
      <FlatList
        data={waypoints}
        ListHeaderComponent={header}
        renderItem={({ item }) => row(item)}
      />
      {opened && (
        <Sheet visible title={opened.name} onClose={() => setOpened(null)}>
          <ScrollView contentContainerStyle={pagePadding}>
            <WaypointNotes place={opened} />
            <Text tone="textSoft" selectable>
              {positionText(opened)}
              {opened.elevationM !== null && ` · ${shortText(opened.elevationM, units)}`}
            </Text>
          </ScrollView>
        </Sheet>
      )}
    </>
  );
}

const styles = StyleSheet.create({ figures: { alignItems: 'flex-end' } });
