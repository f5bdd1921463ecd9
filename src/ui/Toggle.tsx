import { StyleSheet, View } from 'react-native';
import { Switch } from 'react-native-paper';

import { Column } from './layout';
import { Text } from './Text';
import { useColors } from './theme/Theme';
import { space, touch } from './theme/tokens';
import { Touchable } from './Touchable';

interface Props {
  label: string;
  detail: string;
  value: boolean;
  onChange: (value: boolean) => void;
}

/** The whole row is the control, since the switch alone is too small for gloves. */
export function Toggle({ label, detail, value, onChange }: Props) {
  const colors = useColors();
  return (
    <Touchable
      role="switch"
      aria-checked={value}
      onPress={() => onChange(!value)}
      contentStyle={styles.row}
    >
      <Column fill>
        <Text variant="strong">{label}</Text>
        <Text variant="caption" tone="textSoft">
          {detail}
        </Text>
      </Column>
      <View aria-hidden style={styles.picture}>
        <Switch
          value={value}
          thumbColor={value ? colors.action : colors.border}
          trackColor={{ true: colors.rule, false: colors.well }}
        />
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: space.m, minHeight: touch.target },
  picture: { pointerEvents: 'none', paddingRight: space.xs },
});
