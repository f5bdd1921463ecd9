import { useEffect, useImperativeHandle } from 'react';

import type { FrameProps } from '@map/frame';
import type { FromPage, ToPage } from '@map/messages';

/** A map frame with no page in it. A test reads what the app sends, and answers for the page. */
export function createMapPage() {
  const received: ToPage[] = [];
  /** Each mounted map's listener, by its ref. The last is the one on top. */
  const listeners = new Map<unknown, FrameProps['onMessage']>();

  function Frame({ ref, onMessage }: FrameProps) {
    useImperativeHandle(
      ref,
      () => ({ post: (json) => received.push(JSON.parse(json) as ToPage) }),
      [],
    );
    useEffect(() => void listeners.set(ref, onMessage));
    useEffect(() => {
      listeners.get(ref)?.(JSON.stringify({ type: 'ready' }));
      return () => void listeners.delete(ref);
    }, [ref]);
    return null;
  }

  return {
    Frame,
    /** What the app has sent since the last call. */
    takeMessages: () => received.splice(0),
    send: (message: FromPage) => [...listeners.values()].at(-1)?.(JSON.stringify(message)),
  };
}
