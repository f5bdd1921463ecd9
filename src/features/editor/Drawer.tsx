import BottomSheet from '@gorhom/bottom-sheet';
import { useRef, useState } from 'react';
import { StyleSheet } from 'react-native';
import ReorderableList from 'react-native-reorderable-list';

import { lengthM } from '@core/geo/sphere';
import type { DraftWaypoint } from '@core/roadbook/draft';
import { routeSizeText } from '@core/units/words';
import { useUnits } from '@state/context';
import type { Editor } from '@state/editor/editor';
import { beadRowLayout } from '@ui/BeadRow';
import { Icon } from '@ui/Icon';
import { Column, Row } from '@ui/layout';
import { RoundButton } from '@ui/RoundButton';
import { Text } from '@ui/Text';
import { useColors } from '@ui/theme/Theme';
import { radius, space, touch } from '@ui/theme/tokens';
import { Touchable } from '@ui/Touchable';

import { DrawerRow } from './DrawerRow';
import { UndoButton } from './UndoButton';

export const DRAWER_REST_HEIGHT = 80;

const SNAP_POINTS = [DRAWER_REST_HEIGHT, '50%', '100%'];

interface Props {
  editor: Editor;
  waypoints: DraftWaypoint[];
  onOpen: (seq: number) => void;
}

export function Drawer({ editor, waypoints, onOpen }: Props) {
  const colors = useColors();
  const summary = routeSizeText(waypoints.length, lengthM(waypoints), useUnits());
  const sheet = useRef<BottomSheet>(null);
  const [snap, setSnap] = useState({ index: 0, hiddenHeight: 0 });
  const isOpen = snap.index > 0;

  return (
    <BottomSheet
      ref={sheet}
      snapPoints={SNAP_POINTS}
      // The list needs every vertical drag for itself.
      enableContentPanningGesture={false}
      enableDynamicSizing={false}
      // Otherwise a screen reader takes the whole sheet for one control.
      accessible={false}
      // The content is always as high as the full sheet, so at half height its end is off screen.
      onChange={(index, top) => setSnap({ index, hiddenHeight: index > 0 ? top : 0 })}
      backgroundStyle={[styles.sheet, { backgroundColor: colors.card, borderColor: colors.rule }]}
      handleIndicatorStyle={{ backgroundColor: colors.border }}
    >
      <Row style={styles.summaryLine}>
        <Touchable
          aria-label={`${summary}. ${isOpen ? 'Hide' : 'Show'} the list`}
          onPress={() => sheet.current?.snapToIndex(isOpen ? 0 : 1)}
          style={styles.summary}
          contentStyle={styles.summaryContent}
        >
          <Icon name={isOpen ? 'chevron-down' : 'chevron-up'} />
          <Column fill>
            <Text variant="strong" capped numberOfLines={1} adjustsFontSizeToFit>
              {summary}
            </Text>
          </Column>
        </Touchable>
        <UndoButton editor={editor} />
        <RoundButton
          kind="outlined"
          icon="keyboard-outline"
          label="Add by coordinates"
          onPress={() => editor.checkRoom() && onOpen(waypoints.length)}
        />
      </Row>
      <Column fill style={{ marginBottom: snap.hiddenHeight }}>
        <ReorderableList
          data={waypoints}
          keyExtractor={(waypoint) => String(waypoint.key)}
          getItemLayout={beadRowLayout}
          windowSize={5}
          onReorder={({ from, to }) => editor.reorder(from, to)}
          renderItem={({ item, index }) => (
            <DrawerRow
              editor={editor}
              place={item}
              seq={index}
              isLast={index === waypoints.length - 1}
              onOpen={onOpen}
            />
          )}
          ListFooterComponent={
            <Text variant="caption" tone="textSoft" centred style={styles.hint}>
              {waypoints.length > 1
                ? 'Hold a row to drag it.'
                : 'Waypoints are listed here, in the order that you will ride them.'}
            </Text>
          }
        />
      </Column>
    </BottomSheet>
  );
}

const styles = StyleSheet.create({
  sheet: { borderRadius: radius.sheet, borderWidth: 1 },
  summaryLine: { paddingHorizontal: space.s, paddingBottom: space.s },
  summary: { flex: 1, borderRadius: radius.thumbnail },
  summaryContent: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.s,
    height: touch.target,
    paddingLeft: space.s,
  },
  hint: { padding: space.gutter },
});
