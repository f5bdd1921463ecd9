import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { Column, Row } from './layout';
import { Notice } from './Notice';
import { RoundButton } from './RoundButton';
import { Text } from './Text';
import { useColors } from './theme/Theme';
import { space, touch } from './theme/tokens';

/** Fills the window with the canvas, and keeps its children clear of the system's bars. */
export function Screen({ children }: { children: ReactNode }) {
  const { top, bottom } = useSafeAreaInsets();
  const backgroundColor = useColors().canvas;
  return (
    <Column fill style={{ backgroundColor, paddingTop: top, paddingBottom: bottom }}>
      {children}
    </Column>
  );
}

interface HeaderProps {
  title: string;
  onBack?: () => void;
  /** Buttons, at the right. */
  children?: ReactNode;
}

export function Header({ title, onBack, children }: HeaderProps) {
  return (
    <Row gap="xs" style={[styles.header, !onBack && styles.indented]}>
      {onBack && <RoundButton icon="arrow-left" label="Back" onPress={onBack} />}
      <Column fill>
        <Text role="heading" variant={onBack ? 'title' : 'page'} capped>
          {title}
        </Text>
      </Column>
      {children}
    </Row>
  );
}

/** The buttons pinned at the bottom, under the reason that the last press failed. */
export function Footer({ error, children }: { error: string | null; children: ReactNode }) {
  const { canvas, rule } = useColors();
  return (
    <Column gap="m" style={[styles.footer, { backgroundColor: canvas, borderColor: rule }]}>
      {error && <Notice tone="danger" text={error} />}
      <Row gap="m">{children}</Row>
    </Column>
  );
}

/** For the content of a scrolling screen. */
export const pagePadding = { padding: space.gutter, paddingTop: space.s, gap: space.gutter };

const styles = StyleSheet.create({
  header: { minHeight: touch.ride, paddingHorizontal: space.xs },
  indented: { paddingLeft: space.gutter },
  footer: { paddingHorizontal: space.gutter, paddingVertical: space.m, borderTopWidth: 1 },
});
