import { ScrollView } from 'react-native';

import { Button } from './Button';
import { Row } from './layout';
import { pagePadding } from './Screen';
import { Sheet } from './Sheet';
import { Text } from './Text';
import { useAfterClosing } from './useAfterClosing';

interface Props {
  visible: boolean;
  title: string;
  text: string;
  confirmLabel: string;
  cancelLabel?: string;
  /** The action cannot be undone. */
  destructive?: boolean;
  onConfirm: () => void;
  /** Called on either answer. */
  onClose: () => void;
}

export function Confirm(props: Props) {
  const { visible, title, text, confirmLabel, cancelLabel = 'Cancel', destructive } = props;
  const { onConfirm, onClose } = props;

  const { closeThen, onDismiss } = useAfterClosing(onClose);

  return (
    <Sheet visible={visible} title={title} onClose={onClose} onDismiss={onDismiss}>
      <ScrollView contentContainerStyle={pagePadding}>
        <Text tone="textSoft">{text}</Text>
        <Row gap="m">
          <Button fill label={cancelLabel} onPress={onClose} />
          <Button
            fill
            kind={destructive ? 'danger' : 'filled'}
            label={confirmLabel}
            guardKey={destructive ? title : undefined}
            onPress={() => closeThen(onConfirm)}
          />
        </Row>
      </ScrollView>
    </Sheet>
  );
}
