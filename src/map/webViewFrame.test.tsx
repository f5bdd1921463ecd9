import { act, render, screen } from '@testing-library/react-native';

import { createWebViewFrame } from './webViewFrame';

jest.mock('react-native-webview', () => ({ WebView: 'WebView' }));

const published = { pageUri: 'file:///tiles/map.html', folderUri: 'file:///tiles/' };
const webView = () => screen.UNSAFE_getByType('WebView');

async function mount(publishPage = async () => published) {
  const Frame = createWebViewFrame(publishPage, 'Waybead/1');
  const handlers = { onMessage: jest.fn(), onError: jest.fn() };
  render(<Frame {...handlers} />);
  await act(async () => {});
  return handlers;
}

it('loads the page from the tiles folder, with access to that folder', async () => {
  await mount();

  expect(webView().props).toMatchObject({
    source: { uri: published.pageUri },
    allowingReadAccessToURL: published.folderUri,
    allowFileAccess: true,
    originWhitelist: ['file://*'],
  });
});

it('passes on what the page says', async () => {
  const { onMessage } = await mount();

  webView().props.onMessage({ nativeEvent: { data: '{"type":"ready"}' } });

  expect(onMessage).toHaveBeenCalledWith('{"type":"ready"}');
});

it.each(['onContentProcessDidTerminate', 'onRenderProcessGone'])(
  'replaces the WebView after %s',
  async (event) => {
    await mount();
    const killed = webView();

    act(() => killed.props[event]());

    expect(webView() === killed).toBe(false);
  },
);

it('reports a page that cannot be written, and does not throw', async () => {
  const { onError } = await mount(() => Promise.reject(new Error('ENOSPC')));

  expect(onError).toHaveBeenCalled();
});
