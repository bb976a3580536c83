import type { Host } from './host';
import { webviewHost } from './webview';
import { workerHost } from './worker';

export const HOSTS = { worker: workerHost, webview: webviewHost } satisfies Record<string, () => Promise<Host>>;

export type HostName = keyof typeof HOSTS;

export const DEFAULT_HOST: HostName = 'worker';
