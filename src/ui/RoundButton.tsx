import { Icon, type IconName } from './Icon';
import { useColors } from './theme/Theme';
import { radius, touch } from './theme/tokens';
import { Touchable } from './Touchable';

interface Props {
  icon: IconName;
  label: string;
  onPress: () => void;
  /** `floating` is for use over the map. */
  kind?: 'bare' | 'outlined' | 'floating';
  size?: keyof typeof touch;
  disabled?: boolean;
  selected?: boolean;
}

export function RoundButton(props: Props) {
  const { icon, label, onPress, kind = 'bare', size = 'target', disabled, selected } = props;
  const colors = useColors();
  const surface = {
    backgroundColor: selected ? colors.action : colors.card,
    borderColor: colors.border,
    borderWidth: 1,
  };
  return (
    <Touchable
      aria-label={label}
      aria-selected={selected}
      onPress={onPress}
      disabled={disabled}
      style={[
        { width: touch[size], height: touch[size], borderRadius: radius.pill },
        kind !== 'bare' && surface,
        kind === 'floating' && { boxShadow: `0 1px 4px ${colors.scrim}` },
        disabled && { opacity: 0.4 },
      ]}
      contentStyle={{ flex: 1, alignItems: 'center', justifyContent: 'center' }}
    >
      <Icon name={icon} size={touch[size] / 2 + 2} tone={selected ? 'onFill' : 'text'} />
    </Touchable>
  );
}
