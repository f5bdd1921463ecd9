import { FlatList, StyleSheet } from 'react-native';

import { beadState } from '@core/ride/beadState';
import type { Ride } from '@core/ride/ride';
import type { Waypoint } from '@core/roadbook/roadbook';
import { useApp } from '@state/context';
import type { Action } from '@state/useAction';
import { beadRowLayout, BeadRow } from '@ui/BeadRow';
import { Row } from '@ui/layout';
import { RoundButton } from '@ui/RoundButton';
import { Sheet } from '@ui/Sheet';
import { Text } from '@ui/Text';
import { useColors } from '@ui/theme/Theme';
import { radius, space, touch } from '@ui/theme/tokens';
import { Touchable } from '@ui/Touchable';
import { useSheet } from '@ui/useSheet';

/** The picker opens with the active waypoint this many rows down. */
const ROWS_ABOVE_ACTIVE = 3;

/** A list that may fit on the screen must start at its top, or the first rows stay blank. */
const ROWS_THAT_MAY_FIT = 12;

/** More letters than fit on one line between the two buttons. */
const LONG_TITLE = 16;

interface Props {
  ride: Ride;
  waypoints: Waypoint[];
  action: Action;
}

export function WaypointSwitcher({ ride, waypoints, action }: Props) {
  const { chooseWaypoint } = useApp().ride;
  const colors = useColors();
  const picker = useSheet();
  const activeSeq = ride.activeWaypointSeq;
  const title = ride.seeksNearest
    ? 'Finding the nearest…'
    : `${activeSeq + 1}/${waypoints.length} · ${waypoints[activeSeq]?.name}`;
  const firstRow =
    waypoints.length > ROWS_THAT_MAY_FIT ? Math.max(0, activeSeq - ROWS_ABOVE_ACTIVE) : 0;

  const choose = (seq: number) => action.run('Not switched.', () => chooseWaypoint(seq));

  function row(waypoint: Waypoint) {
    const state = beadState(ride, waypoint.seq);
    return (
      <Touchable
        aria-label={`Waypoint ${waypoint.seq + 1}, ${waypoint.name}, ${state}`}
        onPress={() => {
          picker.props.onClose();
          void choose(waypoint.seq);
        }}
      >
        <BeadRow seq={waypoint.seq} place={waypoint} state={state} />
      </Touchable>
    );
  }

  return (
    <Row gap="s">
      <RoundButton
        kind="outlined"
        size="ride"
        icon="chevron-left"
        label="Previous waypoint"
        disabled={activeSeq === 0}
        onPress={() => choose(activeSeq - 1)}
      />
      <Touchable
        aria-label={`Choose a waypoint. Now ${title}`}
        onPress={picker.open}
        style={[styles.current, { backgroundColor: colors.well }]}
        contentStyle={styles.currentContent}
      >
        <Text
          variant={title.length > LONG_TITLE ? 'strong' : 'title'}
          centred
          capped
          numberOfLines={2}
        >
          {title}
        </Text>
      </Touchable>
      <RoundButton
        kind="outlined"
        size="ride"
        icon="chevron-right"
        label="Next waypoint"
        disabled={activeSeq === waypoints.length - 1}
        onPress={() => choose(activeSeq + 1)}
      />
      <Sheet {...picker.props} title="Go to a waypoint">
        <FlatList
          data={waypoints}
          initialScrollIndex={firstRow}
          getItemLayout={beadRowLayout}
          renderItem={({ item }) => row(item)}
        />
      </Sheet>
    </Row>
  );
}

const styles = StyleSheet.create({
  current: { flex: 1, borderRadius: radius.pill },
  currentContent: { height: touch.ride, justifyContent: 'center', paddingHorizontal: space.m },
});
