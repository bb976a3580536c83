import type { SoundFormat } from './block';

const PACKET_FRAMES = 1024;
/** Several packets and part of another. */
const TRIAL_FRAMES = 4500;
const SLACK_US = 1000;

async function trialTimes(config: AudioEncoderConfig & SoundFormat): Promise<number[]> {
  const times: number[] = [];
  // An error also rejects the flush.
  const encoder = new AudioEncoder({ output: ({ timestamp }) => times.push(timestamp), error: () => {} });
  const data = new Float32Array(TRIAL_FRAMES * config.numberOfChannels);
  const sound = new AudioData({ ...config, format: 'f32-planar', numberOfFrames: TRIAL_FRAMES, timestamp: 0, data });
  try {
    encoder.configure(config);
    encoder.encode(sound);
    await encoder.flush();
  } finally {
    sound.close();
    if (encoder.state !== 'closed') encoder.close();
  }
  return times;
}

/** Claims of support are not enough: an encoder may drop the end of the sound, or give many packets one time. */
export async function platformEncodesAac(format: SoundFormat, bitrate: number): Promise<boolean> {
  const times = await trialTimes({ ...format, codec: 'mp4a.40.2', bitrate }).catch((): number[] => []);
  const step = (PACKET_FRAMES / format.sampleRate) * 1e6;
  return (
    times.length * PACKET_FRAMES >= TRIAL_FRAMES &&
    times.every((time, index) => Math.abs(time - times[0]! - index * step) < SLACK_US)
  );
}
