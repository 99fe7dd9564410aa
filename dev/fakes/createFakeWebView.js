import { useEffect, useImperativeHandle } from 'react';
import { View } from 'react-native';
import { createEmitter } from '../../src/services/createEmitter';

/** Runs no page: a test simulates the page's side of the bridge through the static methods. */
export function createFakeWebView() {
  const emitter = createEmitter();
  const postedMessages = [];

  function WebView({ ref, onMessage, style }) {
    useImperativeHandle(
      ref,
      () => ({ postMessage: text => postedMessages.push(text) }),
      [],
    );
    useEffect(() => emitter.subscribe(onMessage), [onMessage]);

    return <View testID="web-view" onMessage={onMessage} style={style} />;
  }

  return Object.assign(WebView, {
    getPostedMessages: () => postedMessages,
    emitMessage(text) {
      emitter.emit(text);
    },
  });
}
