import { useEffect, useImperativeHandle, useRef } from 'react';
import { StyleSheet, View } from 'react-native';

const BRIDGE_SCRIPT =
  "<script>window.ReactNativeWebView = { postMessage: text => parent.postMessage(text, '*') };</script>";
const FRAME_STYLE = {
  position: 'absolute',
  width: '100%',
  height: '100%',
  border: 0,
};

export default function BrowserWebView({ ref, html, onMessage, style }) {
  const frameRef = useRef(null);

  useImperativeHandle(
    ref,
    () => ({
      postMessage: text =>
        frameRef.current.contentWindow.postMessage(text, '*'),
    }),
    [],
  );

  useEffect(() => {
    function handleMessage(event) {
      if (event.source === frameRef.current?.contentWindow) {
        onMessage(event.data);
      }
    }

    window.addEventListener('message', handleMessage);

    return () => window.removeEventListener('message', handleMessage);
  }, [onMessage]);

  return (
    <View style={[styles.container, style]}>
      <iframe
        ref={frameRef}
        title="WebView"
        sandbox="allow-scripts"
        srcDoc={BRIDGE_SCRIPT + html}
        style={FRAME_STYLE}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  container: { flex: 1, overflow: 'hidden' },
});
