import type { ReactNode } from 'react';
import { Modal, Pressable, StyleSheet } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { Column, Row } from './layout';
import { RoundButton } from './RoundButton';
import { Text } from './Text';
import { useColors } from './theme/Theme';
import { radius, space } from './theme/tokens';

interface Props {
  visible: boolean;
  title: string;
  onClose: () => void;
  /** On iOS, called once the sheet has left the screen. */
  onDismiss?: () => void;
  children: ReactNode;
}

/** Built on React Native's Modal, because Paper's Portal can leave an invisible touch blocker. */
export function Sheet({ visible, title, onClose, onDismiss, children }: Props) {
  const colors = useColors();
  const paddingBottom = useSafeAreaInsets().bottom + space.s;
  const surface = { backgroundColor: colors.card, borderColor: colors.rule, paddingBottom };
  return (
    <Modal
      visible={visible}
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      animationType="fade"
      onRequestClose={onClose}
      onDismiss={onDismiss}
    >
      <Column fill style={{ backgroundColor: colors.scrim }}>
        <Pressable aria-hidden tabIndex={-1} style={styles.outside} onPress={onClose} />
        <Column style={[styles.sheet, surface]}>
          <Row gap="s" style={styles.bar}>
            <Column fill>
              <Text role="heading" variant="title" numberOfLines={3} capped>
                {title}
              </Text>
            </Column>
            <RoundButton icon="close" label="Dismiss" onPress={onClose} />
          </Row>
          {children}
        </Column>
      </Column>
    </Modal>
  );
}

const styles = StyleSheet.create({
  outside: { flex: 1 },
  sheet: {
    maxHeight: '85%',
    borderTopLeftRadius: radius.sheet,
    borderTopRightRadius: radius.sheet,
    borderWidth: 1,
    borderBottomWidth: 0,
  },
  bar: { paddingLeft: space.gutter, paddingRight: space.xs, paddingVertical: space.s },
});
