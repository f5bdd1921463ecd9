import { StyleSheet } from 'react-native';

import { Icon, type IconName } from './Icon';
import { Card, Column } from './layout';
import { Text } from './Text';
import { space, touch } from './theme/tokens';
import { Touchable } from './Touchable';

export interface RowAction {
  icon: IconName;
  label: string;
  detail?: string;
  destructive?: boolean;
  onPress: () => void;
}

export function ActionRow(props: RowAction & { leadsOn?: boolean }) {
  const { icon, label, detail, destructive, leadsOn, onPress } = props;
  return (
    <Touchable onPress={onPress} contentStyle={styles.row}>
      <Icon name={icon} tone={destructive ? 'danger' : 'action'} />
      <Column fill>
        <Text variant="strong" tone={destructive ? 'danger' : 'text'}>
          {label}
        </Text>
        {detail ? (
          <Text variant="caption" tone="textSoft">
            {detail}
          </Text>
        ) : null}
      </Column>
      {leadsOn && <Icon name="chevron-right" tone="textSoft" />}
    </Touchable>
  );
}

/** A card that leads to another screen. */
export function LinkCard(action: RowAction) {
  return (
    <Card flush>
      <ActionRow {...action} leadsOn />
    </Card>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.gutter,
    minHeight: touch.main,
    paddingHorizontal: space.gutter,
    paddingVertical: space.m,
  },
});
