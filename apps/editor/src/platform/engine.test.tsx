import { act, render, screen } from '@testing-library/react-native';
import { AppState, Platform } from 'react-native';
import { WebView } from 'react-native-webview';
import { engine, EngineHost } from './engine';
import { files } from './files';

const SOURCE = { uri: 'projects/a/source.jpg', name: 'a.jpg' };
const JOB = { sources: [SOURCE], output: { uri: 'projects/a/out.jpg', format: 'jpg' } };

const page = () => screen.UNSAFE_getByType(WebView).instance;
const codeOf = (call) => call.catch(({ problem }) => problem.code);

let lives = 0;
function say(type, fields = {}) {
  const view = page();
  Object.assign(view, { name: view.name ?? `page${lives++}`, sent: (view.sent ?? 0) + 1 });
  const data = `${view.name} data ${view.sent} 0|${JSON.stringify({ type, ...fields })}`;
  return act(async () => view.props.onMessage({ nativeEvent: { data } }));
}

function become(state) {
  AppState.currentState = state;
  return act(async () => AppState.addEventListener.mock.calls.forEach(([, listener]) => listener(state)));
}

async function startExport() {
  const outcome = codeOf(engine.render(JOB));
  await say('ready');
  await say('call', { id: 0, name: 'create', request: JOB.output });
  expect(await files.exists(JOB.output.uri)).toBe(true);
  return { outcome, first: page() };
}

async function expectFreshPage(first) {
  expect(await files.exists(JOB.output.uri)).toBe(false);
  const retry = engine.render(JOB);
  await say('ready');
  await say('result', { id: 0, result: 'done' });
  expect([await retry, page() === first]).toEqual(['done', false]);
}

beforeEach(() => render(<EngineHost />));

test('the page has a secure origin, its own user agent, and nowhere to go', () => {
  const { source, userAgent, originWhitelist, onShouldStartLoadWithRequest: mayLoad } = page().props;
  expect(source.baseUrl).toBe('https://localhost/');
  expect(userAgent).toBeUndefined();
  expect(originWhitelist).toEqual(['*']);
  const urls = ['https://localhost/', 'https://localhost/other', 'https://example.com/', 'tel:1', 'file:///a'];
  expect(urls.filter((url) => mayLoad({ url }))).toEqual(['https://localhost/']);
});

test.each(['onRenderProcessGone', 'onContentProcessDidTerminate'])(
  'after %s the export fails and leaves no file, and a fresh page takes the next',
  async (event) => {
    const { outcome, first } = await startExport();
    act(() => first.props[event]({ nativeEvent: { didCrash: true } }));
    expect(await outcome).toBe('engine-stopped');
    await expectFreshPage(first);
  },
);

test('a worker that stops gets a fresh page, but not before one is needed', async () => {
  const { outcome, first } = await startExport();
  await say('stopped');
  expect([await outcome, page() === first]).toEqual(['engine-stopped', true]);
  await act(async () => void codeOf(engine.inspect(SOURCE)));
  expect(page() === first).toBe(false);
});

test('leaving the app ends the export, and none starts until it is back', async () => {
  const { outcome, first } = await startExport();
  await become('background');
  if (Platform.OS === 'android') await say('hidden');
  expect([await outcome, await codeOf(engine.render(JOB))]).toEqual(['interrupted', 'interrupted']);
  await become('active');
  await expectFreshPage(first);
});

test('a permission prompt or a share sheet does not', async () => {
  const { outcome } = await startExport();
  await become(Platform.OS === 'ios' ? 'inactive' : 'background');
  await become('active');
  await say('result', { id: 0, result: 'done' });
  expect(await outcome).toBe('done');
});

test('leaving the app while nothing is exported keeps the page', async () => {
  const first = page();
  await become('background');
  await say('hidden');
  await become('active');
  expect(page() === first).toBe(true);
});
