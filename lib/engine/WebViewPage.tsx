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
      // The WebView hands a URL outside this list to the system browser, so the list allows all and the handler refuses.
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
