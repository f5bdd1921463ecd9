import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import type { BeadState } from '@core/ride/beadState';
import type { Place } from '@core/roadbook/roadbook';

import { Bead } from './Bead';
import { Column, Row } from './layout';
import { Text } from './Text';
import { useColors } from './theme/Theme';
import { space } from './theme/tokens';

const HEIGHT = 64;

/** Lets a list of 2,000 jump to a row without measuring those before it. */
export function beadRowLayout(_rows: unknown, index: number) {
  return { length: HEIGHT, offset: HEIGHT * index, index };
}

interface Props {
  seq: number;
  place: Place;
  state?: BeadState;
  /** Figures or buttons, at the right. */
  children?: ReactNode;
}

export function BeadRow({ seq, place, state = 'ahead', children }: Props) {
  const note = place.description || place.comments;
  const hasNote = note !== '' && note !== place.name;
  return (
    <Row gap="m" style={[styles.row, { borderColor: useColors().rule }]}>
      <Bead seq={seq} state={state} />
      <Column fill>
        <Text variant="strong" numberOfLines={hasNote ? 1 : 2} capped>
          {place.name}
        </Text>
        {hasNote && (
          <Text variant="caption" tone="textSoft" numberOfLines={1} capped>
            {note}
          </Text>
        )}
      </Column>
      {children}
    </Row>
  );
}

const styles = StyleSheet.create({
  row: { height: HEIGHT, paddingHorizontal: space.gutter, borderTopWidth: 1 },
});
