import { StyleSheet } from 'react-native';
import { ActivityIndicator } from 'react-native-paper';

import { Icon, type IconName } from './Icon';
import { Text } from './Text';
import type { Tone } from './theme/palettes';
import { useColors } from './theme/Theme';
import { radius, space, touch } from './theme/tokens';
import { Touchable } from './Touchable';
import { useIsGuarding } from './useIsGuarding';

const KINDS = {
  filled: { surface: 'action', edge: 'action', ink: 'onFill' },
  outlined: { surface: 'card', edge: 'border', ink: 'text' },
  danger: { surface: 'danger', edge: 'danger', ink: 'onFill' },
  disabled: { surface: 'well', edge: 'well', ink: 'textSoft' },
} satisfies Record<string, Record<string, Tone>>;

interface Props {
  label: string;
  onPress: () => void;
  kind?: 'filled' | 'outlined' | 'danger';
  size?: keyof typeof touch;
  icon?: IconName;
  disabled?: boolean;
  busy?: boolean;
  /** Shares a row's width with its neighbours. */
  fill?: boolean;
  /** For what cannot be undone: a double tap is ignored as the button appears, or this changes. */
  guardKey?: string | number;
}

export function Button(props: Props) {
  const { label, onPress, kind = 'outlined', size = 'main', icon, disabled, busy, fill } = props;
  const colors = useColors();
  const isGuarding = useIsGuarding(props.guardKey);
  const { surface, edge, ink } = KINDS[disabled ? 'disabled' : kind];
  return (
    <Touchable
      aria-label={label}
      onPress={onPress}
      disabled={disabled || busy || isGuarding}
      style={[
        styles.pill,
        { backgroundColor: colors[surface], borderColor: colors[edge] },
        fill && styles.fill,
      ]}
      contentStyle={[styles.content, { minHeight: touch[size] - 2 * styles.pill.borderWidth }]}
    >
      {busy && <ActivityIndicator size={20} color={colors[ink]} />}
      {icon && !busy && <Icon name={icon} tone={ink} />}
      <Text
        variant={size === 'ride' ? 'title' : 'strong'}
        tone={ink}
        centred
        capped
        style={styles.label}
      >
        {label}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  pill: { borderRadius: radius.pill, borderWidth: 1 },
  fill: { flex: 1 },
  content: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: space.s,
    paddingHorizontal: space.m,
    minWidth: 72,
  },
  label: { flexShrink: 1 },
});
