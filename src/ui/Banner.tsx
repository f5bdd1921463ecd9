import { StyleSheet } from 'react-native';

import { Button } from './Button';
import { Icon, type IconName } from './Icon';
import { Column, Row } from './layout';
import { Text } from './Text';
import { useColors } from './theme/Theme';
import { radius, space, touch } from './theme/tokens';

export const BANNER_HEIGHT = touch.ride;

export interface BannerContent {
  icon: IconName;
  title: string;
  detail?: string;
  button?: { label: string; onPress: () => void };
}

export function Banner({ icon, title, detail, button }: BannerContent) {
  const { highlight, onHighlight } = useColors();
  return (
    <Row gap="s" style={[styles.banner, { backgroundColor: highlight, borderColor: onHighlight }]}>
      <Icon name={icon} tone="onHighlight" />
      <Column fill accessible role="alert">
        <Text variant="strong" tone="onHighlight" numberOfLines={2} capped aria-live="polite">
          {title}
        </Text>
        {detail && (
          <Text variant="caption" tone="onHighlight" capped>
            {detail}
          </Text>
        )}
      </Column>
      {button && <Button size="target" {...button} />}
    </Row>
  );
}

const styles = StyleSheet.create({
  banner: {
    minHeight: BANNER_HEIGHT,
    borderRadius: radius.card,
    paddingHorizontal: space.s,
    paddingVertical: space.xs / 2,
    borderWidth: 1,
  },
});
