import type { ReactNode } from 'react';
import { View, type PressableProps, type StyleProp, type ViewStyle } from 'react-native';
import { TouchableRipple } from 'react-native-paper';

type Access = Pick<PressableProps, 'role' | 'aria-label' | 'aria-checked' | 'aria-selected'>;

interface Props extends Access {
  onPress: () => void;
  onLongPress?: () => void;
  disabled?: boolean;
  /** The surface: its shape, its colour and its place in the parent. */
  style?: StyleProp<ViewStyle>;
  /** The layout of the children. */
  contentStyle?: StyleProp<ViewStyle>;
  children: ReactNode;
}

/** The base of every control: it has a role, and shows that it was pressed. */
export function Touchable({ role = 'button', contentStyle, children, ...rest }: Props) {
  return (
    <TouchableRipple role={role} borderless {...rest}>
      <View style={contentStyle}>{children}</View>
    </TouchableRipple>
  );
}
