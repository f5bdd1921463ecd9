import { Children, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import type { Measure } from '@core/units/measures';
import { measureText } from '@core/units/words';

import { Column, Row, Rule } from './layout';
import { Text } from './Text';
import { space, typeScale } from './theme/tokens';

interface Props {
  label: string;
  measure: Measure;
  size?: 'hero' | 'reading' | 'page' | 'title' | 'strong' | 'tag';
  children?: ReactNode;
}

/** A figure over its label. A screen reader hears them as one. */
export function Reading({ label, measure, size = 'reading', children }: Props) {
  const unitSize = Math.max(typeScale[size].fontSize / 2, typeScale.caption.fontSize);
  return (
    <Column accessible aria-label={`${label}: ${measureText(measure)}`}>
      <Row gap="xs" style={styles.figure}>
        <Text variant={size} capped numberOfLines={1} adjustsFontSizeToFit style={styles.value}>
          {measure.value}
        </Text>
        {measure.unit !== '' && (
          <Text variant={size} capped style={{ fontSize: unitSize, lineHeight: 1.2 * unitSize }}>
            {measure.unit}
          </Text>
        )}
      </Row>
      <Text variant="label" tone="textSoft" centred capped>
        {label}
      </Text>
      {children}
    </Column>
  );
}

/** Readings side by side, in equal columns with a rule between them. */
export function ReadingRow({ fill, children }: { fill?: boolean; children: ReactNode }) {
  return (
    <Row style={fill && { flexGrow: 1 }}>
      {Children.map(children, (child, index) => (
        <>
          {index > 0 && <Rule vertical />}
          <Column fill style={{ paddingHorizontal: space.xs }}>
            {child}
          </Column>
        </>
      ))}
    </Row>
  );
}

const styles = StyleSheet.create({
  figure: { alignItems: 'baseline', justifyContent: 'center' },
  value: { flexShrink: 1 },
});
