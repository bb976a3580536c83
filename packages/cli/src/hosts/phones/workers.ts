/** Has every worker run the page's current script before its own. */
export function runInWorkersToo(): void {
  const source = document.currentScript?.textContent ?? '';
  self.Worker = class extends Worker {
    constructor(url: string | URL) {
      const script = [source, `\n;importScripts(${JSON.stringify(url)});`];
      super(URL.createObjectURL(new Blob(script, { type: 'text/javascript' })));
    }
  };
}
