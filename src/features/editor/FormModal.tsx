import type { ReactNode } from 'react';
import { Modal } from 'react-native';

import { Button } from '@ui/Button';
import { Confirm } from '@ui/Confirm';
import { Form } from '@ui/Form';
import { Header, Screen } from '@ui/Screen';
import { useSheet } from '@ui/useSheet';

interface Props {
  title: string;
  /** A button, at the right of the title. */
  headerAction?: ReactNode;
  closeLabel: string;
  hasTyped: boolean;
  onDone: () => void;
  onClose: () => void;
  children: ReactNode;
}

/** A form over the editor, which asks before it drops what was typed. */
export function FormModal({
  title,
  headerAction,
  closeLabel,
  hasTyped,
  onDone,
  onClose,
  children,
}: Props) {
  const question = useSheet();
  const close = hasTyped ? question.open : onClose;
  const buttons = (
    <>
      <Button fill label={closeLabel} onPress={close} />
      <Button fill kind="filled" label="Save" onPress={onDone} />
    </>
  );

  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      animationType="slide"
      onRequestClose={close}
      aria-modal
    >
      <Screen>
        <Header title={title} onBack={close}>
          {headerAction}
        </Header>
        <Form error={null} buttons={buttons}>
          {children}
        </Form>
      </Screen>
      <Confirm
        {...question.props}
        destructive
        title="Drop what you typed?"
        text="The changes in this form will be lost."
        confirmLabel="Discard"
        cancelLabel="Keep typing"
        onConfirm={onClose}
      />
    </Modal>
  );
}
