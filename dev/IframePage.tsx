import { type SyntheticEvent, useImperativeHandle, useRef } from 'react';

import type { EnginePageProps } from '@/lib/engine/types';

/** The browser's stand-in for the WebView. It loads the same engine page and installs the same bridge. */
export function IframePage({ ref, uri, onLoad, onMessage }: EnginePageProps) {
  const iframeRef = useRef<HTMLIFrameElement>(null);
  useImperativeHandle(ref, () => ({ postMessage: (data) => iframeRef.current?.contentWindow?.postMessage(data) }), []);

  function handleLoad(event: SyntheticEvent<HTMLIFrameElement>): void {
    const pageWindow = event.currentTarget.contentWindow;
    if (pageWindow) pageWindow.ReactNativeWebView = { postMessage: onMessage };
    onLoad();
  }

  return <iframe ref={iframeRef} src={uri} title="Engine" tabIndex={-1} onLoad={handleLoad} />;
}
