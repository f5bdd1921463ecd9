import { useState } from 'react';

/** Whether a sheet is open. Spread `props` on a `Sheet`, a `Menu` or a `Confirm`. */
export function useSheet() {
  const [visible, setVisible] = useState(false);
  return { open: () => setVisible(true), props: { visible, onClose: () => setVisible(false) } };
}

export type SheetProps = ReturnType<typeof useSheet>['props'];
