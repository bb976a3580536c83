import { watch } from '../device/watchdog';

const SIDE = 32;
/** One H.264 key frame of that many pixels each way, which are twice as wide as they are high. */
const WIDE_PIXELS = 'AAAAAWdCwArZCWxAQAAAAwBAAAAMg8SJkgAAAAFoy4PLIAAAAWWIhArxGKAAJAMcAAQ644AAl8SddeA=';

async function trialHeight(): Promise<number | undefined> {
  let height: number | undefined;
  const decoder = new VideoDecoder({
    output(frame) {
      height = frame.visibleRect?.height;
      frame.close();
    },
    // An error also rejects the flush.
    error: () => {},
  });
  try {
    decoder.configure({ codec: 'avc1.42c00a', codedWidth: SIDE, codedHeight: SIDE });
    const data = Uint8Array.from(atob(WIDE_PIXELS), (character) => character.charCodeAt(0));
    decoder.decode(new EncodedVideoChunk({ type: 'key', timestamp: 0, data }));
    await watch('decoder', decoder.flush());
  } finally {
    if (decoder.state !== 'closed') decoder.close();
  }
  return height;
}

let answer: Promise<boolean> | undefined;

/**
 * Whether decoded frames give the height that they would have with square pixels. Their planes then come cut short,
 * or followed by stray memory, but they draw whole.
 */
export const decoderMisreportsHeight = (): Promise<boolean> =>
  (answer ??= trialHeight().then(
    (height) => height === SIDE / 2,
    () => false,
  ));
