import { createHash } from 'node:crypto';

/** The phone's page. Its policy lets it run its own scripts and WebAssembly, and reach no network. */
export function pageHtml(pageScript: string, workerScript: string): string {
  const hash = createHash('sha256').update(pageScript).digest('base64');
  const policy = [
    "default-src 'none'",
    `script-src 'sha256-${hash}' blob: 'wasm-unsafe-eval'`,
    'worker-src blob:',
    'connect-src blob: data:',
    "base-uri 'none'",
    "form-action 'none'",
  ].join('; ');
  // Either of these would change where the HTML parser ends the element.
  const worker = JSON.stringify(workerScript).replace(/<(?=\/script|!--)/gi, '\\u003c');
  return `<!doctype html>
<html>
<head>
<meta charset="utf-8">
<meta http-equiv="Content-Security-Policy" content="${policy}">
<script type="application/json" id="worker">${worker}</script>
<script>${pageScript}</script>
</head>
</html>
`;
}
