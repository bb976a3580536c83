import type { Host } from './host';
import { webkitHost } from './webkit';
import { androidHost, ios16Host, webviewHost } from './webview';
import { workerHost } from './worker';

export const HOSTS = {
  worker: workerHost,
  webview: webviewHost,
  'webview-ios16': ios16Host,
  webkit: webkitHost,
  'webview-android': androidHost,
} satisfies Record<string, () => Promise<Host>>;

export type HostName = keyof typeof HOSTS;

export const DEFAULT_HOST: HostName = 'worker';
