import './support/mockDeviceLibraries';
import { act, render, screen } from '@testing-library/react-native';
import { createRef } from 'react';
import { WebView as NativeWebView } from 'react-native-webview';
import WebView from '../../../src/services/WebView';

const getNativeView = () => screen.UNSAFE_getByType(NativeWebView);

test('passes on the text of a message from the page', () => {
  const onMessage = jest.fn();
  render(<WebView html="" onMessage={onMessage} />);

  getNativeView().props.onMessage({ nativeEvent: { data: 'ready' } });

  expect(onMessage.mock.calls).toEqual([['ready']]);
});

test.each([
  ['about:blank', true],
  ['https://example.com/', false],
  ['tel:103', false],
])('returns for a navigation to %s: %s', (url, expected) => {
  render(<WebView html="" />);

  expect(getNativeView().props.onShouldStartLoadWithRequest({ url })).toBe(
    expected,
  );
});

test.each(['onRenderProcessGone', 'onContentProcessDidTerminate'])(
  'posts to a new page after %s',
  eventName => {
    const ref = createRef();
    render(<WebView ref={ref} html="" />);
    const terminatedInstance = getNativeView().instance;

    act(() => getNativeView().props[eventName]({ nativeEvent: {} }));
    ref.current.postMessage('markers');

    expect(terminatedInstance.postMessage).not.toHaveBeenCalled();
    expect(getNativeView().instance.postMessage).toHaveBeenCalledWith(
      'markers',
    );
  },
);
