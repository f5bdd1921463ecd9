import type { ReactNode } from 'react';
import { ScrollView } from 'react-native';

import { ActionRow, type RowAction } from './ActionRow';
import { Sheet } from './Sheet';
import { useAfterClosing } from './useAfterClosing';

interface Props {
  visible: boolean;
  title: string;
  actions: RowAction[];
  onClose: () => void;
  /** Shown above the actions. */
  children?: ReactNode;
}

export function Menu({ visible, title, actions, onClose, children }: Props) {
  const { closeThen, onDismiss } = useAfterClosing(onClose);

  return (
    <Sheet visible={visible} title={title} onClose={onClose} onDismiss={onDismiss}>
      <ScrollView>
        {children}
        {actions.map((action) => (
          <ActionRow key={action.label} {...action} onPress={() => closeThen(action.onPress)} />
        ))}
      </ScrollView>
    </Sheet>
  );
}
