import { launchWebKit } from '../browser/launchWebKit';
import type { Host } from './host';
import { phoneHost, standIn } from './webview';

/** The phone's page in real WebKit. Its codecs are GStreamer's, where an iPhone's are Apple's. */
export const webkitHost = async (): Promise<Host> => ({
  ...(await phoneHost(standIn('window'))),
  launch: launchWebKit,
});
