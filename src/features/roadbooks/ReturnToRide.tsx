import { router } from 'expo-router';
import { StyleSheet } from 'react-native';

import type { Roadbook } from '@core/roadbook/roadbook';
import { useLiveRide } from '@state/context';
import { useRiddenRoadbookId } from '@state/useRiddenRoadbookId';
import { Icon } from '@ui/Icon';
import { Column } from '@ui/layout';
import { Text } from '@ui/Text';
import { useColors } from '@ui/theme/Theme';
import { radius, space } from '@ui/theme/tokens';
import { Touchable } from '@ui/Touchable';

export function ReturnToRide({ roadbooks }: { roadbooks: Roadbook[] }) {
  const colors = useColors();
  const riddenId = useRiddenRoadbookId();
  const isPaused = useLiveRide(({ ride }) => ride?.state === 'paused');
  const roadbook = roadbooks.find(({ id }) => id === riddenId);
  if (!roadbook) return null;

  return (
    <Touchable
      onPress={() => router.push('/ride')}
      style={[styles.card, { backgroundColor: colors.action }]}
      contentStyle={styles.content}
    >
      <Icon name={isPaused ? 'pause' : 'navigation-variant'} tone="onFill" size={32} />
      <Column fill>
        <Text variant="title" tone="onFill" capped>
          Return to ride
        </Text>
        <Text tone="onFill" numberOfLines={1} capped>
          {isPaused ? `Paused · ${roadbook.name}` : roadbook.name}
        </Text>
      </Column>
      <Icon name="chevron-right" tone="onFill" />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  card: { marginHorizontal: space.gutter, marginVertical: space.s, borderRadius: radius.card },
  content: { flexDirection: 'row', alignItems: 'center', gap: space.m, padding: space.gutter },
});
