import { createServer } from 'node:http';
import { setTimeout as sleep } from 'node:timers/promises';
import { afterAll, beforeAll, beforeEach, expect, test } from 'vitest';
import { listenOnLoopback } from '../../packages/cli/src/listen';
import { usePhonePage } from '../support/phonePage';

const phone = usePhonePage('webview');
const asked = [];
const server = createServer((request, response) => (asked.push(request.url), response.end()));
server.on('upgrade', (request, socket) => (asked.push(request.url), socket.destroy()));
let url;

beforeAll(async () => void (url = String(await listenOnLoopback(server, 0))));
afterAll(() => server.close().closeAllConnections());
beforeEach(() => void (asked.length = 0));

/** What reached the server, ending with a request of the test's own that shows it was listening. */
async function requests() {
  await sleep(500);
  await fetch(new URL('control', url));
  return asked;
}

test.each(['page', 'worker'])('the %s can load nothing', async (scope) => {
  await phone[scope].evaluate(async (url) => {
    const add = (tag, fields) => document.head.append(Object.assign(document.createElement(tag), fields));
    const ways = [
      () => fetch(url, { mode: 'no-cors' }),
      () => new WebSocket(url.replace('http', 'ws')),
      () => new EventSource(url),
      () => new FontFace('font', `url(${url})`).load(),
      () => self.importScripts(url),
      () => navigator.sendBeacon(url),
      () => ['img', 'script', 'iframe', 'video'].forEach((tag) => add(tag, { src: url })),
      () => add('link', { rel: 'stylesheet', href: url }),
    ];
    await Promise.allSettled(ways.map(async (way) => way()));
  }, url);
  expect(await requests()).toEqual(['/control']);
});

test.each([
  ['its address', (url) => void (location.href = url)],
  ['a link', (url) => Object.assign(document.createElement('a'), { href: url }).click()],
  [
    'a form',
    (url) => document.body.appendChild(Object.assign(document.createElement('form'), { action: url })).submit(),
  ],
])('the page cannot leave by %s, even if the app does not stop it', async (_, leave) => {
  const before = phone.page.url();
  await phone.page.evaluate(leave, url);
  expect([await requests(), phone.page.url()]).toEqual([['/control'], before]);
});
