import { useEffect, useState } from 'react';

const DOUBLE_TAP_MS = 500;

/** True for the length of a double tap after `key` appears or changes. */
export function useIsGuarding(key: string | number | undefined): boolean {
  const [settledKey, setSettledKey] = useState<typeof key>();

  useEffect(() => {
    if (key === undefined) return;
    const timer = setTimeout(() => setSettledKey(key), DOUBLE_TAP_MS);
    return () => clearTimeout(timer);
  }, [key]);

  return key !== undefined && key !== settledKey;
}
