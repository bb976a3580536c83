import {
  AudioSample,
  CustomAudioDecoder,
  CustomAudioEncoder,
  CustomVideoDecoder,
  EncodedPacket,
  registerDecoder,
  registerEncoder,
  VideoSample,
} from 'mediabunny';
import type * as aacEncoder from './fillins/aacEncoder';
import type * as hevc from './fillins/hevc';
import type * as heic from './fillins/heic';
import type * as jpegEncoder from './fillins/jpegEncoder';
import type { Io } from './context';

/** The codecs that we bring for platforms that lack them. Each is a bundle of its own, kept out of start-up. */
type FillIns = { aacEncoder: typeof aacEncoder; heic: typeof heic; jpegEncoder: typeof jpegEncoder; hevc: typeof hevc };

// A fill-in must register with this copy of Mediabunny. Naming what they use lets the bundler drop the rest.
const mediabunnyForFillIns = {
  AudioSample,
  CustomAudioDecoder,
  CustomAudioEncoder,
  CustomVideoDecoder,
  EncodedPacket,
  registerDecoder,
  registerEncoder,
  VideoSample,
};

const loaded = new Map<keyof FillIns, unknown>();

export async function loadFillIn<Name extends keyof FillIns>(name: Name, io: Io): Promise<FillIns[Name]> {
  const script = loaded.has(name) ? null : await io.asset(`${name}.fillin`);
  if (script && !loaded.has(name)) {
    const scope = Object.assign(self, { mediabunnyForFillIns, fillIn: undefined as unknown });
    const url = URL.createObjectURL(new Blob([script], { type: 'text/javascript' }));
    importScripts(url);
    URL.revokeObjectURL(url);
    loaded.set(name, scope.fillIn);
  }
  return loaded.get(name) as FillIns[Name];
}
