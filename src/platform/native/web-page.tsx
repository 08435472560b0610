import { useImperativeHandle, useRef, type ReactElement } from 'react';
import { WebView } from 'react-native-webview';
import type { WebPageProps } from '../platform';

/** The URL of a page that is loaded from a string. */
const PAGE_URL = 'about:blank';

// The library opens any origin outside this list in the browser, without asking the callback.
const ALL_ORIGINS = ['*'];

export function WebPage({ ref, html, label, onMessage, onError }: WebPageProps): ReactElement {
  const webViewRef = useRef<WebView>(null);
  useImperativeHandle(ref, () => ({
    postMessage: (message) => webViewRef.current?.postMessage(message),
  }));

  return (
    <WebView
      ref={webViewRef}
      aria-label={label}
      source={{ html }}
      originWhitelist={ALL_ORIGINS}
      onShouldStartLoadWithRequest={({ url }) => url === PAGE_URL}
      onMessage={({ nativeEvent }) => onMessage(nativeEvent.data)}
      onError={onError}
      onContentProcessDidTerminate={onError}
      onRenderProcessGone={onError}
      allowsLinkPreview={false}
      dataDetectorTypes={['none']}
      scrollEnabled={false}
      overScrollMode="never"
      setBuiltInZoomControls={false}
      textZoom={100}
    />
  );
}
