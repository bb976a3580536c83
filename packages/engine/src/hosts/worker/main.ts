import type { EngineCalls } from '../../api';
import { createPeer, type Calls, type Peer, type PeerMessage } from '../../client/peer';
import type { FileCalls, PageMessage, StartMessage } from '../../client/protocol';
import { fromWire } from '../../client/wire';
import type { Io } from '../../context';
import { onPulse } from '../../device/pulse';
import { bridgeIo } from './bridgeIo';
import { engineHandlers } from './engineHandlers';
import { httpIo } from './httpIo';
import { opfsIo } from './opfsIo';
import { decodeOnPage } from './soundFiles';
import { wakeCodecs } from './wakeCodecs';

/** Files that the web app is still copying in, by the path that each will have. */
let standIns: ReadonlyMap<string, File> = new Map();

function openIo(files: StartMessage['files'], callApp: Calls<FileCalls>): Io {
  switch (files.kind) {
    case 'opfs':
      return opfsIo(files.assetsUrl, (uri) => standIns.get(uri));
    case 'http':
      return httpIo(files.baseUrl);
    case 'bridge':
      return bridgeIo(callApp);
  }
}

function start({ data, ports: [page] }: MessageEvent<string>): void {
  const { files } = JSON.parse(data) as StartMessage;
  const io: Io = { ...openIo(files, (...call) => peer.call(...call)), decodeSoundFile: page && decodeOnPage(page) };
  const peer: Peer<FileCalls> = createPeer<FileCalls, EngineCalls>(engineHandlers(io), (text) => postMessage(text));
  addEventListener('message', ({ data: message }: MessageEvent<string | typeof standIns>) => {
    if (typeof message === 'string') peer.receive(fromWire<PeerMessage>(message));
    else standIns = message;
  });
  onPulse(() => postMessage(JSON.stringify({ type: 'working' } satisfies PeerMessage)));
  if (files.kind === 'bridge') postMessage(JSON.stringify({ type: 'ready' } satisfies PageMessage));
}

addEventListener('message', start, { once: true });

wakeCodecs();
