import { router } from 'expo-router';
import { StyleSheet } from 'react-native';
import Swipeable, { type SwipeableMethods } from 'react-native-gesture-handler/ReanimatedSwipeable';

import type { Roadbook } from '@core/roadbook/roadbook';
import { dateText, routeSizeText } from '@core/units/words';
import { useApp, useUnits } from '@state/context';
import { useAction } from '@state/useAction';
import { useRiddenRoadbookId } from '@state/useRiddenRoadbookId';
import { Icon } from '@ui/Icon';
import { Card, Column } from '@ui/layout';
import { Notice } from '@ui/Notice';
import { ConfirmDelete } from '@ui/RoadbookSheets';
import { RouteSketch } from '@ui/RouteSketch';
import { Text } from '@ui/Text';
import { useColors } from '@ui/theme/Theme';
import { space } from '@ui/theme/tokens';
import { Touchable } from '@ui/Touchable';
import { useSheet } from '@ui/useSheet';

const THUMBNAIL_SIZE = 72;

export function RoadbookCard({ roadbook }: { roadbook: Roadbook }) {
  const { id, name, waypointCount, totalDistanceM, lastUsedAt, sketch } = roadbook;
  const { library } = useApp();
  const colors = useColors();
  const units = useUnits();
  const isRidden = useRiddenRoadbookId() === id;
  const action = useAction();
  const deletion = useSheet();

  const remove = () => action.run('The roadbook was not deleted.', () => library.remove(id));

  const deleteButton = (swipe: SwipeableMethods) => (
    <Touchable
      aria-label={`Delete ${name}`}
      onPress={() => {
        swipe.close();
        deletion.open();
      }}
      style={{ backgroundColor: colors.danger }}
      contentStyle={styles.delete}
    >
      <Icon name="trash-can-outline" tone="onFill" />
      <Text variant="tag" tone="onFill" capped>
        Delete
      </Text>
    </Touchable>
  );

  return (
    <Column gap="s">
      <Card flush>
        <Swipeable
          overshootRight={false}
          renderRightActions={(_progress, _offset, swipe) => deleteButton(swipe)}
        >
          <Touchable
            onPress={() => router.push(`/roadbook/${id}`)}
            style={{ backgroundColor: colors.card }}
            contentStyle={styles.content}
          >
            <RouteSketch sketch={sketch} height={THUMBNAIL_SIZE} />
            <Column fill>
              <Text variant="title" numberOfLines={2}>
                {name}
              </Text>
              <Text>{routeSizeText(waypointCount, totalDistanceM, units)}</Text>
              <Text variant="caption" tone="textSoft">
                {lastUsedAt === null ? 'Not used yet' : `Last used ${dateText(lastUsedAt)}`}
              </Text>
            </Column>
          </Touchable>
        </Swipeable>
      </Card>
      {action.error && <Notice tone="danger" text={action.error} />}
      <ConfirmDelete
        {...deletion.props}
        name={name}
        isRidden={isRidden}
        onDelete={remove}
        onGoToRide={() => router.push('/ride')}
      />
    </Column>
  );
}

const styles = StyleSheet.create({
  content: { flexDirection: 'row', alignItems: 'center', gap: space.m, padding: space.m },
  delete: { flex: 1, width: 96, alignItems: 'center', justifyContent: 'center' },
});
