import { createBridge, type HostFiles } from '@video-stamp/engine/client';
import { disk } from '../files/disk';
import { CLI_DIST } from '../paths';
import { onText, OPEN_SOCKET, readBuilt, type Host } from './host';
import { direct, heldTo, type Link } from './link';

/** Stands in for react-native-webview, which delivers to `document` on Android and to `window` on iOS. */
export const standIn = (target: 'document' | 'window'): string => `<script>
  {
    ${OPEN_SOCKET}
    const opened = new Promise((resolve) => (socket.onopen = resolve));
    const encoder = new TextEncoder();
    // Given a string, the socket would copy it twice into fresh memory.
    let room = new Uint8Array();
    function send(text) {
      if (room.length < 3 * text.length) room = new Uint8Array(3 * text.length);
      socket.send(room.subarray(0, encoder.encodeInto(text, room).written));
    }
    window.ReactNativeWebView = { postMessage: (text) => void opened.then(() => send(text)) };
    socket.onmessage = ({ data }) => ${target}.dispatchEvent(new MessageEvent('message', { data }));
  }
</script>`;

export const diskFiles: HostFiles = {
  size: disk.size,
  async read(uri, position, length) {
    const { bytes, giveBack } = await disk.read(uri, position, length);
    const base64 = bytes.toString('base64');
    giveBack();
    return base64;
  },
  create: disk.create,
  append: (uri, base64) => disk.write(uri, 'end', Buffer.from(base64, 'base64')),
  appendFrom: (uri, source, { pieces, base64 }) => disk.appendFrom(uri, source, pieces, Buffer.from(base64, 'base64')),
  patch: (uri, position, base64) => disk.write(uri, position, Buffer.from(base64, 'base64')),
  remove: disk.remove,
  asset: async (name) => (await disk.asset(name)).toString('base64'),
};

/** The page and the bridge that a phone runs, with only strings between them. */
export async function phoneHost(scripts: string, link: Link = direct, files: HostFiles = diskFiles): Promise<Host> {
  return {
    // Our scripts come before the page's policy, which would bar them and the socket.
    page: (await readBuilt('page.html')).replace('<head>', () => `<head>${scripts}`),
    connect(socket) {
      const carry = link();
      const bridge = createBridge({
        files,
        send: (message) => carry(message, (text) => socket.send(text)),
        // Whoever started the browser starts another when its socket closes.
        restart: () => socket.terminate(),
      });
      onText(socket, (message) => carry(message, bridge.receive));
      socket.on('close', () => bridge.reset());
      return bridge.engine;
    },
  };
}

export const webviewHost = (): Promise<Host> => phoneHost(standIn('document'));

/** The same within the limits of the oldest iPhone that we support. */
export const ios16Host = async (): Promise<Host> =>
  phoneHost(`<script>${await readBuilt('ios16.js', CLI_DIST)}</script>${standIn('window')}`);

/** What the bridge of an old Android phone was measured to carry. */
const ANDROID_BYTES_PER_SECOND = 5e6;

/** The same with the known faults of Android's codecs. */
export const androidHost = async (): Promise<Host> =>
  phoneHost(
    `<script>${await readBuilt('android.js', CLI_DIST)}</script>${standIn('document')}`,
    heldTo(ANDROID_BYTES_PER_SECOND),
  );
