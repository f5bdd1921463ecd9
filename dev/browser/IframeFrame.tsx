import { useEffect, useImperativeHandle, useRef } from 'react';

import type { FrameProps } from '@map/frame';
import { MAP_PAGE } from '@map/page.generated';

/** What react-native-webview gives the page. It goes in ahead of the page's security policy. */
const BRIDGE = `<script>window.ReactNativeWebView = { postMessage: (json) => parent.postMessage(json, '*') }</script>`;
const PAGE = MAP_PAGE.replace('<head>', `<head>${BRIDGE}`);

export function IframeFrame({ ref, onMessage }: FrameProps) {
  const iframe = useRef<HTMLIFrameElement>(null);

  useImperativeHandle(
    ref,
    () => ({ post: (json) => iframe.current?.contentWindow?.postMessage(json, '*') }),
    [],
  );

  useEffect(() => {
    function receive({ source, data }: MessageEvent<string>): void {
      if (source === iframe.current?.contentWindow) onMessage(data);
    }
    window.addEventListener('message', receive);
    return () => window.removeEventListener('message', receive);
  }, [onMessage]);

  return (
    <iframe ref={iframe} title="Map" srcDoc={PAGE} style={{ flex: 1, minHeight: 0, border: 0 }} />
  );
}
