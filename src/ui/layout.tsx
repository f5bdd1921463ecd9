import { View, type ViewProps } from 'react-native';

import { useColors } from './theme/Theme';
import { radius, space } from './theme/tokens';

interface Props extends ViewProps {
  gap?: keyof typeof space;
  /** Takes the room that is left. */
  fill?: boolean;
}

export function Column({ gap, fill, style, ...rest }: Props) {
  return <View style={[gap && { gap: space[gap] }, fill && { flex: 1 }, style]} {...rest} />;
}

export function Row({ style, ...rest }: Props) {
  return <Column style={[{ flexDirection: 'row', alignItems: 'center' }, style]} {...rest} />;
}

/** A `flush` card lets its content run to its edges. */
export function Card({ flush, style, ...rest }: Props & { flush?: boolean }) {
  const colors = useColors();
  const surface = {
    backgroundColor: colors.card,
    borderColor: colors.rule,
    borderWidth: 1,
    borderRadius: radius.card,
  };
  return (
    <Column
      style={[surface, flush ? { overflow: 'hidden' } : { padding: space.gutter }, style]}
      {...rest}
    />
  );
}

export function Rule({ vertical }: { vertical?: boolean }) {
  const size = vertical ? { width: 1 } : { height: 1 };
  return <View style={[size, { alignSelf: 'stretch', backgroundColor: useColors().rule }]} />;
}
