import MaterialCommunityIcons from '@expo/vector-icons/MaterialCommunityIcons';

import type { Tone } from './theme/palettes';
import { useColors } from './theme/Theme';

export const ICON_FONT_FILES = MaterialCommunityIcons.font;

export type IconName = keyof typeof MaterialCommunityIcons.glyphMap;

interface Props {
  name: IconName;
  tone?: Tone;
  size?: number;
}

/** Always beside words or inside a labelled control, so screen readers skip it. */
export function Icon({ name, tone = 'text', size = 24 }: Props) {
  return <MaterialCommunityIcons name={name} size={size} color={useColors()[tone]} aria-hidden />;
}
