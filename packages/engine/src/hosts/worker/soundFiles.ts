import type { SoundFileReply, SoundFileRequest } from '../../client/protocol';
import type { Io } from '../../context';

export const decodeOnPage =
  (page: MessagePort): NonNullable<Io['decodeSoundFile']> =>
  (file, sampleRate) =>
    new Promise((resolve, reject) => {
      const { port1, port2 } = new MessageChannel();
      port1.onmessage = ({ data }: MessageEvent<SoundFileReply>) => {
        port1.close();
        if (data) resolve(data);
        else reject(new Error('The page could not decode the sound'));
      };
      page.postMessage({ file, sampleRate } satisfies SoundFileRequest, [file, port2]);
    });
