import { createPageChannel } from '../../client/channel';
import type { PageMessage, StartMessage } from '../../client/protocol';
import { serveSoundFiles } from './soundFiles';

declare const window: Window & {
  ReactNativeWebView: { postMessage(message: string): void };
  navigation?: EventTarget;
};

// Android lets a page go wherever it likes if the app takes more than a quarter of a second to refuse.
window.navigation?.addEventListener('navigate', (event) => event.preventDefault());

const source = JSON.parse(document.getElementById('worker')?.textContent ?? '') as string;
const worker = new Worker(URL.createObjectURL(new Blob([source], { type: 'text/javascript' })));
// It ends here and not in the worker, so that a ping is answered however busy the worker is.
const app = createPageChannel(
  crypto.randomUUID().slice(0, 8),
  (text) => window.ReactNativeWebView.postMessage(text),
  (message) => worker.postMessage(message),
);
const tellApp = (message: PageMessage): void => app.send(JSON.stringify(message));

worker.addEventListener('message', ({ data }: MessageEvent<string>) => app.send(data));
worker.addEventListener('error', () => tellApp({ type: 'stopped' }));
worker.postMessage(JSON.stringify({ type: 'start', files: { kind: 'bridge' } } satisfies StartMessage), [
  serveSoundFiles(),
]);
document.addEventListener('visibilitychange', () => document.hidden && tellApp({ type: 'hidden' }));

// react-native-webview delivers to `document` on Android and to `window` on iOS. Its events do not bubble.
for (const target of [document, window]) {
  target.addEventListener('message', (event) => app.receive((event as MessageEvent<string>).data));
}
