import { describe, expect, test } from 'vitest';
import { makeSoundClip, onsets, played, tone } from '../support/sound';
import { useEngine } from '../support/useEngine';

const SECONDS = 20 * 60;
const FRAME_S = 1 / 60;
const LISTEN_RATE = 8000;

// A tone starts at 59 s into each minute by the recorder's count of samples, and `drift` times that by its clock.
// Each host takes the path that only it has: the platform's codecs, or Web Audio and the bundled encoder.
const CASES = [
  ['worker', 'Opus with a fast clock', 'opus.mkv', '-c:a libopus -compression_level 0', 8000, 1.0005],
  ['webview-ios16', 'AAC with a slow clock', 'aac.mp4', '-c:a aac -aac_coder fast', 16000, 0.9995],
] as const;

describe.each(CASES)('on %s', (host, title, name, codec, rate, drift) => {
  const app = useEngine({ host });

  test(`${title} is within a frame all through 20 minutes`, async () => {
    // Stretched after encoding, since an encoder would count samples and hide the drift.
    const args = `${codec} -bsf:a setts=ts=TS*${drift} -avoid_negative_ts disabled`;
    const source = makeSoundClip(name, args, { sound: tone('gte(mod(t,60),59)'), rate, seconds: SECONDS, fps: 1 });
    const found = onsets(played(await app.stamp(source, []), 0, LISTEN_RATE), LISTEN_RATE);
    const worst = Math.max(...found.map((time, minute) => Math.abs(time - (minute * 60 + 59) * drift)));
    console.info(`${title} on ${host}: at most ${(worst * 1000).toFixed(1)} ms out`);
    expect(found).toHaveLength(20);
    expect(worst).toBeLessThan(FRAME_S);
  });
});
