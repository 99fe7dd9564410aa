import { useImperativeHandle, useReducer, useRef } from 'react';
import { WebView as NativeWebView } from 'react-native-webview';

// The library opens any URL outside originWhitelist in the system browser, so
// every origin is listed and isInlinePage blocks the navigation instead.
const ALL_ORIGINS = ['*'];

function isInlinePage(request) {
  return request.url === 'about:blank';
}

export default function WebView({ ref, html, onMessage, style }) {
  const nativeRef = useRef(null);
  // A WebView whose process has died cannot be reused on Android, so it is remounted.
  const [instanceKey, remountWebView] = useReducer(key => key + 1, 0);

  useImperativeHandle(
    ref,
    () => ({ postMessage: text => nativeRef.current.postMessage(text) }),
    [],
  );

  return (
    <NativeWebView
      key={instanceKey}
      ref={nativeRef}
      source={{ html }}
      originWhitelist={ALL_ORIGINS}
      onShouldStartLoadWithRequest={isInlinePage}
      setSupportMultipleWindows={false}
      onMessage={event => onMessage(event.nativeEvent.data)}
      onContentProcessDidTerminate={remountWebView}
      onRenderProcessGone={remountWebView}
      scrollEnabled={false}
      overScrollMode="never"
      setBuiltInZoomControls={false}
      automaticallyAdjustContentInsets={false}
      allowsLinkPreview={false}
      textZoom={100}
      containerStyle={style}
    />
  );
}
