import { fireEvent, render, screen } from '@testing-library/react-native';
import { createRef } from 'react';
import { WebPage } from '../web-page';

const mockPostMessage = jest.fn();

jest.mock('react-native-webview', () => {
  const { useImperativeHandle } = jest.requireActual('react');
  const { View } = jest.requireActual('react-native');
  return {
    WebView({ ref, ...props }) {
      useImperativeHandle(ref, () => ({ postMessage: mockPostMessage }));
      return <View {...props} />;
    },
  };
});

function renderWebPage() {
  const props = { ref: createRef(), onMessage: jest.fn(), onError: jest.fn() };
  render(<WebPage html="<p>Page</p>" label="Page" {...props} />);
  return { ...props, webView: screen.getByLabelText('Page') };
}

test.each([
  ['about:blank', true],
  ['https://galbe.test/', false],
  ['tel:0100000000', false],
  ['file:///page.html', false],
])('navigation to %s is allowed: %s', (url, expected) => {
  const { webView } = renderWebPage();

  expect(fireEvent(webView, 'shouldStartLoadWithRequest', { url })).toBe(expected);
});

test('a message from the page reaches onMessage', () => {
  const { webView, onMessage } = renderWebPage();

  fireEvent(webView, 'message', { nativeEvent: { data: 'ready' } });

  expect(onMessage).toHaveBeenCalledWith('ready');
});

test('postMessage reaches the WebView', () => {
  renderWebPage().ref.current.postMessage('state');

  expect(mockPostMessage).toHaveBeenCalledWith('state');
});

test.each(['error', 'contentProcessDidTerminate', 'renderProcessGone'])(
  'the %s event calls onError',
  (eventName) => {
    const { webView, onError } = renderWebPage();

    fireEvent(webView, eventName);

    expect(onError).toHaveBeenCalledTimes(1);
  },
);
