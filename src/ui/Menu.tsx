import { useRef, type ReactNode } from 'react';
import { Platform, ScrollView } from 'react-native';

import { ActionRow, type RowAction } from './ActionRow';
import { Sheet } from './Sheet';

interface Props {
  visible: boolean;
  title: string;
  actions: RowAction[];
  onClose: () => void;
  /** Shown above the actions. */
  children?: ReactNode;
}

export function Menu({ visible, title, actions, onClose, children }: Props) {
  const chosen = useRef<RowAction | null>(null);

  function runChosen(): void {
    chosen.current?.onPress();
    chosen.current = null;
  }

  function choose(action: RowAction): void {
    chosen.current = action;
    onClose();
    // iOS will not present a share sheet or another modal until this one has gone.
    if (Platform.OS !== 'ios') runChosen();
  }

  return (
    <Sheet visible={visible} title={title} onClose={onClose} onDismiss={runChosen}>
      <ScrollView>
        {children}
        {actions.map((action) => (
          <ActionRow key={action.label} {...action} onPress={() => choose(action)} />
        ))}
      </ScrollView>
    </Sheet>
  );
}
