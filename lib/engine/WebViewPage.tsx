import { useImperativeHandle, useRef } from 'react';
import { WebView } from 'react-native-webview';

import type { EnginePageProps } from './types';

export function WebViewPage({ ref, uri, onLoad, onMessage, onCrash }: EnginePageProps) {
  const webViewRef = useRef<WebView>(null);
  useImperativeHandle(ref, () => ({ postMessage: (data) => webViewRef.current?.postMessage(data) }), []);

  return (
    <WebView
      ref={webViewRef}
      source={{ uri }}
      allowFileAccess
      // The WebView opens a URL outside this list in the system browser, so the handler does the filtering.
      originWhitelist={['*']}
      onShouldStartLoadWithRequest={({ url }) => url.startsWith('file:')}
      onLoad={onLoad}
      onMessage={(event) => onMessage(event.nativeEvent.data)}
      onError={onCrash}
      onContentProcessDidTerminate={onCrash}
      onRenderProcessGone={onCrash}
    />
  );
}
