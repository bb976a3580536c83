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
import type * as ac3 from './fillins/ac3';
import type * as flac from './fillins/flac';
import type * as mp3 from './fillins/mp3';
import type * as opus from './fillins/opus';
import type * as sha256 from './fillins/sha256';
import type * as vorbis from './fillins/vorbis';
import type { Io } from './context';

/** The codecs that we bring for platforms that lack them. Each is a bundle of its own, kept out of start-up. */
type FillIns = {
  aacEncoder: typeof aacEncoder;
  ac3: typeof ac3;
  flac: typeof flac;
  mp3: typeof mp3;
  opus: typeof opus;
  sha256: typeof sha256;
  vorbis: typeof vorbis;
  heic: typeof heic;
  jpegEncoder: typeof jpegEncoder;
  hevc: typeof hevc;
};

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
