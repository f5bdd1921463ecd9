import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';

import type { Position } from '@core/geo/position';
import { touches } from '@core/tiles/bbox';
import { MIN_PACK_ZOOM, NO_MAP_SOURCE } from '@core/tiles/pack';
import { roundScale } from '@core/tiles/scale';
import { tileAt } from '@core/tiles/tile';
import { useApp, useUnits } from '@state/context';
import { Column, Row } from '@ui/layout';
import { Text } from '@ui/Text';
import { useColors } from '@ui/theme/Theme';
import { space, touch } from '@ui/theme/tokens';

import { Chip } from './Chip';

export type MapStatus = 'fine' | 'blank' | 'broken';

interface Props {
  status: MapStatus;
  view: { centre: Position; zoom: number } | null;
  hasRail: boolean;
  children: ReactNode;
}

/** The words over the map: why it is blank, its scale and its credit. */
export function MapLegend({ status, view, hasRail, children }: Props) {
  const { services, packs } = useApp();
  const { tileSource } = services;
  const colors = useColors();
  const units = useUnits();
  const scale = view && roundScale(view.centre.lat, view.zoom, units);
  const isAbovePack = useStore(
    packs.store,
    (shelf) =>
      view !== null &&
      view.zoom < MIN_PACK_ZOOM &&
      shelf.packs.some(({ bbox }) => touches(bbox, tileAt(view.centre, MIN_PACK_ZOOM))),
  );

  function whyBlank(): string | null {
    if (status === 'broken') return 'The map could not be loaded';
    if (!tileSource) return NO_MAP_SOURCE;
    if (status === 'fine') return null;
    return isAbovePack ? 'Zoom in to see the offline map' : 'Map unavailable offline';
  }

  const notice = whyBlank();
  return (
    <View style={[StyleSheet.absoluteFill, styles.legend]}>
      <Column gap="s" style={[styles.top, hasRail && styles.besideRail]}>
        {children}
        {notice && (
          <Chip>
            <Text variant="tag" tone="caution" role="alert" capped>
              {notice}
            </Text>
          </Chip>
        )}
      </Column>
      <Row gap="s" style={styles.bottom}>
        {tileSource?.attribution ? (
          <Chip>
            <Text variant="caption" tone="textSoft" capped>
              {tileSource.attribution}
            </Text>
          </Chip>
        ) : null}
        {scale && hasRail && (
          <Chip>
            <Text variant="tag" capped>
              {scale.text}
            </Text>
            <View style={[styles.bar, { width: scale.width, borderColor: colors.text }]} />
          </Chip>
        )}
      </Row>
    </View>
  );
}

const styles = StyleSheet.create({
  legend: { padding: space.s, justifyContent: 'space-between', pointerEvents: 'none' },
  top: { alignItems: 'flex-start' },
  besideRail: { paddingRight: touch.main },
  bottom: {
    margin: -space.xs,
    flexDirection: 'row-reverse',
    justifyContent: 'space-between',
    alignItems: 'flex-end',
  },
  bar: { height: 6, borderWidth: 2, borderTopWidth: 0 },
});
