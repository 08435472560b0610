import { useEffect, useImperativeHandle, useMemo, useRef, type ReactElement } from 'react';
import type { WebPageProps } from '../../../src/platform/platform';

const BRIDGE_SCRIPT =
  "<script>window.ReactNativeWebView = { postMessage: (message) => parent.postMessage(message, '*') };</script>";

/** The sandbox gives the page an opaque origin, so messages cannot name a target origin. */
export function WebPage({ ref, html, label, onMessage }: WebPageProps): ReactElement {
  const frameRef = useRef<HTMLIFrameElement>(null);
  const pageHtml = useMemo(() => html.replace('</head>', `${BRIDGE_SCRIPT}</head>`), [html]);

  useImperativeHandle(ref, () => ({
    postMessage: (message) => frameRef.current?.contentWindow?.postMessage(message, '*'),
  }));

  useEffect(() => {
    function forwardMessage(event: MessageEvent): void {
      if (event.source === frameRef.current?.contentWindow) {
        onMessage(String(event.data));
      }
    }
    window.addEventListener('message', forwardMessage);
    return () => window.removeEventListener('message', forwardMessage);
  }, [onMessage]);

  return (
    <iframe
      ref={frameRef}
      title={label}
      sandbox="allow-scripts"
      srcDoc={pageHtml}
      style={{ flex: 1, minHeight: 0, width: '100%', border: 0 }}
    />
  );
}
