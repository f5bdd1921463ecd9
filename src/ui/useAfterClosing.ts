import { useRef } from 'react';
import { Platform } from 'react-native';

/**
 * Closes a sheet, and then acts. On iOS that waits for `onDismiss`: until a modal has gone, the
 * system will neither present another nor dismiss the one under it.
 */
export function useAfterClosing(onClose: () => void) {
  const pending = useRef<(() => void) | null>(null);

  function onDismiss(): void {
    pending.current?.();
    pending.current = null;
  }

  function closeThen(action: () => void): void {
    pending.current = action;
    onClose();
    if (Platform.OS !== 'ios') onDismiss();
  }

  return { closeThen, onDismiss };
}
