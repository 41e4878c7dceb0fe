import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { AppState } from 'react-native';

import { createHostedEngine } from './create-hosted-engine';
import { WebViewPage } from './WebViewPage';

const OPTIONS = { angleMode: 'RAD', precision: 10, budgetMs: 2000 };
const mockPostMessage = jest.fn();

jest.useFakeTimers();

jest.mock('expo-asset', () => ({
  Asset: { fromModule: () => ({ downloadAsync: async () => ({ localUri: 'file:///engine.html' }) }) },
}));

jest.mock('react-native-webview', () => {
  const { useImperativeHandle } = jest.requireActual('react');
  const { View } = jest.requireActual('react-native');
  return {
    WebView({ ref, ...props }) {
      useImperativeHandle(ref, () => ({ postMessage: (data) => mockPostMessage(JSON.parse(data)) }));
      return <View testID="web-view" {...props} />;
    },
  };
});

function getWebView() {
  return screen.getByTestId('web-view', { includeHiddenElements: true });
}

function sendFromPage(message) {
  fireEvent(getWebView(), 'message', { nativeEvent: { data: JSON.stringify(message) } });
}

async function mountHost(EngineHost) {
  render(<EngineHost />);
  fireEvent(await screen.findByTestId('web-view', { includeHiddenElements: true }), 'load');
  sendFromPage({ type: 'ready' });
  mockPostMessage.mockClear();
}

async function startEngine() {
  const hostedEngine = createHostedEngine(WebViewPage);
  await mountHost(hostedEngine.EngineHost);
  return hostedEngine;
}

function emitAppState(state) {
  const [, handleAppState] = jest.mocked(AppState.addEventListener).mock.lastCall;
  handleAppState(state);
}

it('exchanges a request and its result as JSON', async () => {
  const { engine } = await startEngine();
  const result = engine.evaluate('1+1', OPTIONS);
  const [{ requestId, input }] = mockPostMessage.mock.lastCall;
  sendFromPage({ type: 'result', requestId, result: { exact: `result of ${input}` } });
  expect((await result).exact).toBe('result of 1+1');
});

it('hides the WebView from screen readers', async () => {
  await startEngine();
  expect(screen.queryByTestId('web-view')).toBeNull();
});

it.each([
  { url: 'file:///engine.html', expected: true },
  { url: 'https://example.com/', expected: false },
])('allows navigation only to a file: $url', async ({ url, expected }) => {
  await startEngine();
  expect(getWebView().props.onShouldStartLoadWithRequest({ url })).toBe(expected);
});

it.each(['contentProcessDidTerminate', 'renderProcessGone'])('mounts a new WebView after %s', async (eventName) => {
  await startEngine();
  const crashedWebView = getWebView();
  await act(async () => fireEvent(crashedWebView, eventName));
  expect(getWebView() === crashedWebView).toBe(false);
});

it('pings the page when the app returns from the background', async () => {
  await startEngine();
  emitAppState('background');
  emitAppState('active');
  expect(mockPostMessage).toHaveBeenCalledWith({ type: 'ping' });
});

it('sends requests again after Android has recreated the activity', async () => {
  const { engine, EngineHost } = await startEngine();
  emitAppState('background');
  screen.unmount();
  AppState.currentState = 'active';
  await mountHost(EngineHost);
  void engine.evaluate('1+1', OPTIONS);
  expect(mockPostMessage).toHaveBeenCalledWith(expect.objectContaining({ input: '1+1' }));
});
