import type { PageMessage, StartMessage } from '../../client/protocol';
import { serveSoundFiles } from './soundFiles';

declare const window: Window & { ReactNativeWebView: { postMessage(message: string): void } };

const tellApp = (message: string): void => window.ReactNativeWebView.postMessage(message);

const source = JSON.parse(document.getElementById('worker')?.textContent ?? '') as string;
const worker = new Worker(URL.createObjectURL(new Blob([source], { type: 'text/javascript' })));
worker.addEventListener('message', ({ data }: MessageEvent<string>) => tellApp(data));
worker.addEventListener('error', () => tellApp(JSON.stringify({ type: 'stopped' } satisfies PageMessage)));
worker.postMessage(JSON.stringify({ type: 'start', files: { kind: 'bridge' } } satisfies StartMessage), [
  serveSoundFiles(),
]);

// react-native-webview delivers to `document` on Android and to `window` on iOS. Its events do not bubble.
for (const target of [document, window]) {
  target.addEventListener('message', (event) => worker.postMessage((event as MessageEvent<string>).data));
}
