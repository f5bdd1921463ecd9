import { useState } from 'react';
import { StyleSheet } from 'react-native';
import { useStore } from 'zustand';

import { barePlace } from '@core/roadbook/roadbook';
import { Chip } from '@map/Chip';
import { RouteMap } from '@map/RouteMap';
import type { Editor } from '@state/editor/editor';
import { Banner } from '@ui/Banner';
import { Column } from '@ui/layout';
import { Text } from '@ui/Text';
import { space } from '@ui/theme/tokens';

import { Drawer, DRAWER_REST_HEIGHT } from './Drawer';
import { usePosition } from './usePosition';
import type { FormTarget } from './WaypointForm';

interface Props {
  editor: Editor;
  openForm: (target: FormTarget) => void;
}

export function ManualEditor({ editor, openForm }: Props) {
  const waypoints = useStore(editor.store, ({ draft }) => draft.waypoints);
  return (
    <Column fill>
      <EditorMap editor={editor} openForm={openForm} />
      <Drawer editor={editor} waypoints={waypoints} onOpen={(seq) => openForm({ seq })} />
    </Column>
  );
}

/** On its own, so that a fix does not render the drawer. */
function EditorMap({ editor, openForm }: Props) {
  const waypoints = useStore(editor.store, ({ draft }) => draft.waypoints);
  const { fix, ask, obstacle } = usePosition();
  // This editor works without location, so it asks only when the user wants to see themselves.
  const [wantsPosition, setWantsPosition] = useState(false);

  return (
    <Column fill style={styles.aboveDrawer}>
      {wantsPosition && obstacle && (
        <Column style={styles.banner}>
          <Banner {...obstacle} />
        </Column>
      )}
      <RouteMap
        waypoints={waypoints}
        outline={editor.outline}
        fix={fix}
        startsFollowing={waypoints.length === 0}
        onLocate={() => ask().then(() => setWantsPosition(true))}
        editing={{
          onAdd: (position) => editor.add(barePlace(position)),
          onMove: (seq, position) => editor.change(seq, { ...position, elevationM: null }),
          onOpen: (seq) => openForm({ seq }),
        }}
      >
        {waypoints.length === 0 && (
          <Chip>
            <Text variant="strong" capped>
              Touch and hold the map to drop a waypoint.
            </Text>
          </Chip>
        )}
      </RouteMap>
    </Column>
  );
}

const styles = StyleSheet.create({
  aboveDrawer: { marginBottom: DRAWER_REST_HEIGHT },
  banner: { padding: space.s, paddingTop: 0 },
});
