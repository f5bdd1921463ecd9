import { StyleSheet } from 'react-native';

import { Icon, type IconName } from './Icon';
import { Column, Row } from './layout';
import { Text } from './Text';
import { useColors } from './theme/Theme';
import { radius, space, touch } from './theme/tokens';
import { Touchable } from './Touchable';

export interface Segment<Value> {
  value: Value;
  label: string;
  icon?: IconName;
}

interface Props<Value> {
  label: string;
  /** Tabs switch a view. Radios choose a value. */
  role?: 'tab' | 'radio';
  segments: Segment<Value>[];
  value: Value;
  onChange: (value: Value) => void;
}

/** Our own, because Paper's SegmentedButtons cut "Orientation" short. */
export function Segments<Value>({
  label,
  role = 'radio',
  segments,
  value,
  onChange,
}: Props<Value>) {
  const colors = useColors();
  return (
    <Row
      role={role === 'tab' ? 'tablist' : 'radiogroup'}
      aria-label={label}
      style={[styles.track, { backgroundColor: colors.well }]}
    >
      {segments.map((segment) => {
        const isChosen = segment.value === value;
        const tone = isChosen ? 'onFill' : 'text';
        return (
          <Touchable
            key={segment.label}
            role={role}
            aria-label={segment.label}
            {...(role === 'tab' ? { 'aria-selected': isChosen } : { 'aria-checked': isChosen })}
            onPress={() => onChange(segment.value)}
            style={[styles.segment, isChosen && { backgroundColor: colors.action }]}
            contentStyle={styles.content}
          >
            {segment.icon && <Icon name={segment.icon} tone={tone} size={22} />}
            <Text
              variant={segment.icon ? 'tag' : 'strong'}
              tone={tone}
              capped
              numberOfLines={1}
              adjustsFontSizeToFit
            >
              {segment.label}
            </Text>
          </Touchable>
        );
      })}
    </Row>
  );
}

export function LabelledSegments<Value>(props: Props<Value>) {
  return (
    <Column gap="xs">
      <Text variant="label" tone="textSoft">
        {props.label}
      </Text>
      <Segments {...props} />
    </Column>
  );
}

const styles = StyleSheet.create({
  track: { borderRadius: radius.card, padding: space.xs },
  segment: {
    flexGrow: 1,
    flexShrink: 1,
    minWidth: touch.main,
    borderRadius: radius.card - space.xs,
  },
  content: {
    paddingHorizontal: space.xs,
    minHeight: touch.target,
    alignItems: 'center',
    justifyContent: 'center',
  },
});
