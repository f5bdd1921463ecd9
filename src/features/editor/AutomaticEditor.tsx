import { useEffect } from 'react';
import { FlatList, StyleSheet } from 'react-native';
import { useStore } from 'zustand';

import { lengthM } from '@core/geo/sphere';
import type { Fix } from '@core/ride/fix';
import { barePlace } from '@core/roadbook/roadbook';
import { routeSizeText } from '@core/units/words';
import { RouteMap } from '@map/RouteMap';
import { useUnits } from '@state/context';
import type { Editor } from '@state/editor/editor';
import { Banner } from '@ui/Banner';
import { BeadRow } from '@ui/BeadRow';
import { Card, Column, Row } from '@ui/layout';
import { pagePadding } from '@ui/Screen';
import { Text } from '@ui/Text';
import { space } from '@ui/theme/tokens';
import { Touchable } from '@ui/Touchable';

import { MarkButton } from './MarkButton';
import { UndoButton } from './UndoButton';
import { usePosition } from './usePosition';
import type { FormTarget } from './WaypointForm';

interface Props {
  editor: Editor;
  openForm: (target: FormTarget) => void;
}

export function AutomaticEditor({ editor, openForm }: Props) {
  const waypoints = useStore(editor.store, ({ draft }) => draft.waypoints);
  const units = useUnits();
  const { fix, ask, obstacle } = usePosition();
  const newestFirst = waypoints.map((place, seq) => ({ place, seq })).reverse();

  useEffect(() => void ask(), [ask]);

  function mark(here: Fix): void {
    const seq = editor.add({ ...barePlace(here), elevationM: here.altitudeM });
    if (seq !== null) openForm({ seq, isSkippable: true });
  }

  return (
    <>
      <Card flush style={styles.map}>
        <RouteMap
          isStill
          startsFollowing
          waypoints={waypoints}
          outline={editor.outline}
          fix={fix}
        />
      </Card>
      <Row style={styles.summary}>
        <Text variant="strong" capped>
          {routeSizeText(waypoints.length, lengthM(waypoints), units)}
        </Text>
        <UndoButton editor={editor} />
      </Row>
      <FlatList
        data={newestFirst}
        keyExtractor={({ place }) => String(place.key)}
        renderItem={({ item: { place, seq } }) => (
          <Touchable
            aria-label={`Waypoint ${seq + 1}, ${place.name}`}
            onPress={() => openForm({ seq })}
          >
            <BeadRow seq={seq} place={place} />
          </Touchable>
        )}
        ListEmptyComponent={
          <Text tone="textSoft" style={styles.hint}>
            Mark a point wherever the way turns, or there is something to remember.
          </Text>
        }
      />
      <Column style={pagePadding}>
        {obstacle ? <Banner {...obstacle} /> : <MarkButton fix={fix} onMark={mark} />}
      </Column>
    </>
  );
}

const styles = StyleSheet.create({
  map: { height: '24%', marginHorizontal: space.gutter },
  summary: { justifyContent: 'space-between', paddingLeft: space.gutter, paddingRight: space.s },
  hint: { paddingHorizontal: space.gutter },
});
