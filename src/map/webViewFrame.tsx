import { useEffect, useImperativeHandle, useRef, useState } from 'react';
import { StyleSheet } from 'react-native';
import { WebView } from 'react-native-webview';

import type { FrameProps, MapFrame } from './frame';
import { MAP_PAGE } from './page.generated';

interface PublishedPage {
  pageUri: string;
  /** Holds the page and every offline tile. */
  folderUri: string;
}

export function createWebViewFrame(
  publishPage: (html: string) => Promise<PublishedPage>,
  userAgent: string,
): MapFrame {
  return function WebViewFrame({ ref, onMessage, onError }: FrameProps) {
    const webView = useRef<WebView>(null);
    const [page, setPage] = useState<PublishedPage | null>(null);
    // A WebView whose process the system has killed cannot be reloaded, only replaced.
    const [generation, setGeneration] = useState(0);
    const replace = () => setGeneration(generation + 1);

    useImperativeHandle(ref, () => ({ post: (json) => webView.current?.postMessage(json) }), []);

    useEffect(() => {
      publishPage(MAP_PAGE).then(setPage, onError);
    }, [onError]);

    if (!page) return null;
    return (
      <WebView
        key={generation}
        ref={webView}
        source={{ uri: page.pageUri }}
        allowingReadAccessToURL={page.folderUri}
        allowFileAccess
        originWhitelist={['file://*']}
        applicationNameForUserAgent={userAgent}
        onMessage={({ nativeEvent }) => onMessage(nativeEvent.data)}
        onError={onError}
        onContentProcessDidTerminate={replace}
        onRenderProcessGone={replace}
        scrollEnabled={false}
        overScrollMode="never"
        setBuiltInZoomControls={false}
        textZoom={100}
        style={styles.clear}
      />
    );
  };
}

// White, the default, would flash in the dark.
const styles = StyleSheet.create({ clear: { backgroundColor: 'transparent' } });
