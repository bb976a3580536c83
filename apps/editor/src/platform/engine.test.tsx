import { act, render, screen } from '@testing-library/react-native';
import { WebView } from 'react-native-webview';
import { engine, EngineHost } from './engine';

const SOURCE = { uri: 'projects/a/source.jpg', name: 'a.jpg' };

const page = () => screen.UNSAFE_getByType(WebView).instance;
const say = (type) => act(async () => page().props.onMessage({ nativeEvent: { data: JSON.stringify({ type }) } }));

test('the page has a secure origin, its own user agent, and nowhere to go', () => {
  render(<EngineHost />);
  const { source, userAgent, originWhitelist, onShouldStartLoadWithRequest: mayLoad } = page().props;
  expect(source.baseUrl).toBe('https://localhost/');
  expect(userAgent).toBeUndefined();
  expect(originWhitelist).toEqual(['*']);
  const urls = ['https://localhost/', 'https://localhost/other', 'https://example.com/', 'tel:1', 'file:///a'];
  expect(urls.filter((url) => mayLoad({ url }))).toEqual(['https://localhost/']);
});

test.each(['onRenderProcessGone', 'onContentProcessDidTerminate'])(
  'after %s the running call fails, and a fresh page takes the next',
  async (event) => {
    render(<EngineHost />);
    const first = page();
    const running = engine.inspect(SOURCE).catch(({ problem }) => problem.code);
    await say('ready');
    expect(first.posted.join()).toContain(SOURCE.uri);

    act(() => first.props[event]());
    expect(await running).toBe('engine-stopped');
    expect(page()).not.toBe(first);

    engine.inspect(SOURCE).catch(() => {});
    await say('ready');
    expect(page().posted.join()).toContain(SOURCE.uri);
  },
);

test('a worker that stops gets a fresh page, unless it never started', async () => {
  render(<EngineHost />);
  const first = page();
  await say('ready');
  await say('stopped');
  const second = page();
  expect(second).not.toBe(first);

  await say('stopped');
  expect(page()).toBe(second);
  await expect(engine.inspect(SOURCE)).rejects.toMatchObject({ problem: { code: 'engine-stopped' } });
});
