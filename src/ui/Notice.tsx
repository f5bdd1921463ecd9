import { Icon } from './Icon';
import { Card, Column, Row } from './layout';
import { Text } from './Text';
import { useColors } from './theme/Theme';
import { space } from './theme/tokens';

const ICONS = {
  textSoft: 'information-outline',
  caution: 'alert-outline',
  danger: 'alert-circle-outline',
} as const;

export function Notice({ tone, text }: { tone: keyof typeof ICONS; text: string }) {
  const colors = useColors();
  const isError = tone === 'danger';
  const borderColor = isError ? colors.danger : colors.well;
  return (
    <Card
      accessible
      role={isError ? 'alert' : undefined}
      aria-live="polite"
      style={{ padding: space.m, backgroundColor: colors.well, borderColor }}
    >
      <Row gap="m">
        <Icon name={ICONS[tone]} tone={tone} />
        <Column fill>
          <Text>{text}</Text>
        </Column>
      </Row>
    </Card>
  );
}
