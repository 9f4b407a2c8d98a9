import { fireEvent, render, screen } from '@testing-library/react-native';
import { BackHandler } from 'react-native';

import { NativeWebView } from '../../src/native/NativeWebView';

jest.mock('@react-navigation/native', () => ({ useIsFocused: () => true }));
jest.mock('react-native-webview', () => ({ WebView: 'WebView' }));

it('keeps the library from handing any URL to another app', () => {
  render(<NativeWebView url="https://example.org" />);

  expect(screen.root).toHaveProp('originWhitelist', ['*']);
});

it('loads an http URL over https', () => {
  render(<NativeWebView url="http://example.org/menu" />);

  expect(screen.root).toHaveProp('source', { uri: 'https://example.org/menu' });
});

it('refuses a navigation that shouldLoadUrl refuses', () => {
  render(<NativeWebView url="https://example.org" shouldLoadUrl={url => url !== 'tel:1'} />);

  expect(screen.root.props.onShouldStartLoadWithRequest({ url: 'tel:1' })).toBe(false);
});

it('navigates the page history with the Back button', () => {
  const addListener = jest.spyOn(BackHandler, 'addEventListener');
  const goBack = jest.fn();
  render(<NativeWebView url="https://example.org" onNavigate={jest.fn()} />, {
    createNodeMock: () => ({ goBack }),
  });
  fireEvent(screen.root, 'navigationStateChange', { canGoBack: true });

  addListener.mock.lastCall[1]();

  expect(goBack).toHaveBeenCalledTimes(1);
});

it.each(['error', 'renderProcessGone', 'contentProcessDidTerminate'])('reports %s', eventName => {
  const onError = jest.fn();
  render(<NativeWebView url="https://example.org" onError={onError} />);

  fireEvent(screen.root, eventName);

  expect(onError).toHaveBeenCalledTimes(1);
});
