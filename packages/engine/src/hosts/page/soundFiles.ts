import type { SoundFileReply, SoundFileRequest } from '../../client/protocol';

async function decode({ file, sampleRate }: SoundFileRequest): Promise<Float32Array<ArrayBuffer>[]> {
  const buffer = await new OfflineAudioContext(1, 1, sampleRate).decodeAudioData(file);
  return Array.from({ length: buffer.numberOfChannels }, (_, index) => buffer.getChannelData(index).slice());
}

/** Decodes sound files for the worker, which has no Web Audio. Returns the port on which it can ask. */
export function serveSoundFiles(): MessagePort {
  const { port1, port2 } = new MessageChannel();
  port1.onmessage = async ({ data, ports: [reply] }: MessageEvent<SoundFileRequest>) => {
    const channels: SoundFileReply = await decode(data).catch(() => null);
    reply?.postMessage(channels, channels?.map(({ buffer }) => buffer) ?? []);
  };
  return port2;
}
