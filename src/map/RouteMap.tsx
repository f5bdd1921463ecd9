import { use, useCallback, useRef, useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import type { Position } from '@core/geo/position';
import type { Tile } from '@core/tiles/tile';
import { tileUrls } from '@core/tiles/tileUrls';
import { useApp } from '@state/context';
import { Icon } from '@ui/Icon';
import { Column } from '@ui/layout';
import { RoundButton } from '@ui/RoundButton';
import { useColors } from '@ui/theme/Theme';
import { space } from '@ui/theme/tokens';

import { MapFrameContext, type FrameHandle } from './frame';
import { MapLegend, type MapStatus } from './MapLegend';
import type { FromPage } from './messages';
import { tell, usePageSync, type MapContent } from './usePageSync';

interface Editing {
  onAdd: (position: Position) => void;
  onMove: (seq: number, position: Position) => void;
  onOpen: (seq: number) => void;
}

interface Props extends MapContent {
  /** Opens on the user, once there is a fix, and not on the route. */
  startsFollowing?: boolean;
  /** A small map with no buttons, which takes no touches. */
  isStill?: boolean;
  editing?: Editing;
  /** The user asked to see their position. */
  onLocate?: () => void;
  /** Chips, at the top left. */
  children?: ReactNode;
}

/** The app's one map. It fills its parent. */
export function RouteMap(props: Props) {
  const { startsFollowing = false, isStill, editing, onLocate, children, ...content } = props;
  const { services, packs } = useApp();
  const host = use(MapFrameContext);
  if (!host) throw new Error('RouteMap needs a MapFrameContext above it');
  const colors = useColors();
  const frame = useRef<FrameHandle>(null);
  // A new object at each load of the page, so that everything is sent to it again.
  const [page, setPage] = useState<FrameHandle | null>(null);
  const [status, setStatus] = useState<MapStatus>('fine');
  const [view, setView] = useState<{ centre: Position; zoom: number } | null>(null);
  const [isFollowing, setIsFollowing] = useState(startsFollowing);
  const markBroken = useCallback(() => setStatus('broken'), []);

  usePageSync(page, content, { isEditable: editing !== undefined, isFollowing });

  function add(position: Position): void {
    if (!editing) return;
    setIsFollowing(false);
    editing.onAdd(position);
  }

  function answerTile(tile: Tile): void {
    const urls = tileUrls(
      tile,
      packs.store.getState().packs,
      services.tileStore,
      services.tileSource,
    );
    tell(frame.current, { type: 'tileUrls', tile, urls });
  }

  function receive(message: FromPage): void {
    switch (message.type) {
      case 'ready':
        return setPage({ post: (json) => frame.current?.post(json) });
      case 'tileWanted':
        return answerTile(message.tile);
      case 'view':
        return setView(message);
      case 'coverage':
        return setStatus(message.isBlank ? 'blank' : 'fine');
      case 'grabbed':
        return setIsFollowing(false);
      case 'longPress':
        return add(message.position);
      case 'beadTapped':
        return editing?.onOpen(message.seq);
      case 'beadDragged':
        return editing?.onMove(message.seq, message.position);
    }
  }

  function fit(): void {
    setIsFollowing(false);
    tell(page, { type: 'fit' });
  }

  return (
    <View style={[styles.map, { backgroundColor: colors.well }, isStill && styles.untouchable]}>
      <host.Frame
        ref={frame}
        onMessage={(json) => receive(JSON.parse(json) as FromPage)}
        onError={markBroken}
      />
      <MapLegend status={status} view={view} hasRail={!isStill}>
        {children}
      </MapLegend>
      {editing && (
        <View style={[StyleSheet.absoluteFill, styles.crosshair, styles.untouchable]}>
          <Icon name="plus" size={28} />
        </View>
      )}
      {!isStill && (
        <Column gap="s" style={styles.rail}>
          {content.fix !== undefined && (
            <RoundButton
              kind="floating"
              icon="crosshairs-gps"
              label="Follow my position"
              selected={isFollowing && content.fix !== null}
              onPress={() => {
                setIsFollowing(true);
                onLocate?.();
              }}
            />
          )}
          <RoundButton
            kind="floating"
            icon="fit-to-screen-outline"
            label="Show the whole route"
            onPress={fit}
          />
          <RoundButton
            kind="floating"
            icon="plus"
            label="Zoom in"
            onPress={() => tell(page, { type: 'zoom', steps: 1 })}
          />
          <RoundButton
            kind="floating"
            icon="minus"
            label="Zoom out"
            onPress={() => tell(page, { type: 'zoom', steps: -1 })}
          />
          {editing && view && (
            <RoundButton
              kind="floating"
              icon="map-marker-plus-outline"
              label="Add a waypoint at the centre"
              onPress={() => add(view.centre)}
            />
          )}
        </Column>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  map: { flex: 1, overflow: 'hidden' },
  untouchable: { pointerEvents: 'none' },
  crosshair: { alignItems: 'center', justifyContent: 'center' },
  rail: { position: 'absolute', top: space.s, right: space.s },
});
