import { StyleSheet } from 'react-native';
import { useReorderableDrag } from 'react-native-reorderable-list';

import type { Place } from '@core/roadbook/roadbook';
import type { Editor } from '@state/editor/editor';
import { BeadRow } from '@ui/BeadRow';
import { Row } from '@ui/layout';
import { RoundButton } from '@ui/RoundButton';
import { useColors } from '@ui/theme/Theme';
import { Touchable } from '@ui/Touchable';

interface Props {
  editor: Editor;
  place: Place;
  seq: number;
  isLast: boolean;
  onOpen: (seq: number) => void;
}

export function DrawerRow({ editor, place, seq, isLast, onOpen }: Props) {
  const startDrag = useReorderableDrag();
  const colors = useColors();
  const { name } = place;
  // The buttons are beside the row's own control, or a screen reader could not reach them.
  return (
    <Row style={{ backgroundColor: colors.card }}>
      <Touchable
        aria-label={`Waypoint ${seq + 1}, ${name}`}
        onPress={() => onOpen(seq)}
        onLongPress={startDrag}
        style={styles.words}
      >
        <BeadRow seq={seq} place={place} />
      </Touchable>
      <Row style={[styles.buttons, { borderColor: colors.rule }]}>
        <RoundButton
          icon="arrow-up"
          label={`Move ${name} up`}
          disabled={seq === 0}
          onPress={() => editor.reorder(seq, seq - 1)}
        />
        <RoundButton
          icon="arrow-down"
          label={`Move ${name} down`}
          disabled={isLast}
          onPress={() => editor.reorder(seq, seq + 1)}
        />
        <RoundButton
          icon="trash-can-outline"
          label={`Remove ${name}`}
          onPress={() => editor.remove(seq)}
        />
      </Row>
    </Row>
  );
}

const styles = StyleSheet.create({
  words: { flex: 1 },
  buttons: { alignSelf: 'stretch', borderTopWidth: 1 },
});
