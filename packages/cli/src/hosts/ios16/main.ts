// Takes from Chromium what the WebView of iOS 16 lacks. The same script runs in the page and in its workers.
import { limitAudioContainers } from './audio';
import { limitCanvases } from './canvas';
import { removeMissingApis } from './missing';
import { IosVideoDecoder } from './videoDecoder';

function runInWorkersToo(source: string): void {
  self.Worker = class extends Worker {
    constructor(url: string | URL) {
      const script = [source, `\n;importScripts(${JSON.stringify(url)});`];
      super(URL.createObjectURL(new Blob(script, { type: 'text/javascript' })));
    }
  };
}

removeMissingApis();
limitCanvases();
Object.assign(self, { VideoDecoder: IosVideoDecoder });
if (typeof document !== 'undefined') {
  limitAudioContainers();
  runInWorkersToo(document.currentScript?.textContent ?? '');
}
