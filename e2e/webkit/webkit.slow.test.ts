import { readdirSync, readFileSync } from 'node:fs';
import { describe, expect, test } from 'vitest';
import { startEngine } from '../support/engine';
import { BT709, makeClip, makePhoto, plainStamp } from '../support/fixtures';
import { differenceBelowStamp, frameOf, frameTimes, maxDifference, pixels, probe, readStamp } from '../support/readers';
import { amplitude, between, makeSoundClip, onsets, pictureDelay, played, tone } from '../support/sound';
import { ffmpeg, scratch } from '../support/tools';
import { useEngine } from '../support/useEngine';

const STAMP = '2024-03-05 14:07:00 GMT';

function processes() {
  return readdirSync('/proc').flatMap((pid) => {
    try {
      const [state, , group] = readFileSync(`/proc/${pid}/stat`, 'utf8').split(') ').at(-1).split(' ');
      return state === 'Z' ? [] : [{ group: Number(group), command: readFileSync(`/proc/${pid}/cmdline`, 'utf8') }];
    } catch {
      return [];
    }
  });
}

describe.runIf(process.platform === 'linux')('in WebKitGTK', () => {
  const [webkit, chromium] = [useEngine({ host: 'webkit' }), useEngine()];

  // First, so that its encoder is the first codec that the page uses.
  test('a slideshow shows each photo', async () => {
    const sources = ['red', 'blue'].map((name) => makePhoto({ name: `${name}.png`, picture: `color=c=${name}` }));
    const output = scratch('slides.mp4');
    await webkit.render({ sources, output, slideshow: { durationsMs: [1000, 1000] } });
    const centre = (frame) => pixels(frameOf(output, frame), '-gravity', 'Center', '-crop', '8x8+0+0', '-scale', '1x1');
    expect(maxDifference(centre(0), Uint8Array.of(255, 0, 0))).toBeLessThan(8);
    expect(maxDifference(centre('last'), Uint8Array.of(0, 0, 255))).toBeLessThan(8);
  });

  test('a turned clip keeps its frames and colours, and gets an upright stamp', async () => {
    const source = makeClip({ size: '854x480', seconds: 0.5, rotation: 90, args: BT709 });
    const output = await webkit.stamp(source, [plainStamp()]);
    expect(frameTimes(output)).toEqual(frameTimes(source));
    expect(readStamp(frameOf(output, 'last'))).toBe(STAMP);
    expect(differenceBelowStamp(frameOf(output, 'last'), frameOf(source, 'last'))).toBeLessThan(3);
  });

  test.each(['photo.png', 'photo.jpg'])('%s gets its stamp', async (name) => {
    const source = makePhoto({ name });
    const output = await webkit.stamp(source, [plainStamp()], { name: 'out.jpg' });
    expect(readStamp(output)).toBe(STAMP);
    expect(differenceBelowStamp(output, source)).toBeLessThan(3);
  });

  function withHiddenStart() {
    const file = scratch('hidden.mp4');
    ffmpeg('-ss', 0.4, '-i', makeClip({ audio: null }), '-c', 'copy', file);
    return file;
  }
  const withPixels = (shape) => () => makeClip({ size: '360x288', audio: null, args: ['-vf', `setsar=${shape}`] });
  const HLG =
    '-c:v libx265 -x265-params log-level=none -pix_fmt yuv420p10le -color_trc arib-std-b67 -color_primaries bt2020 -colorspace bt2020nc';

  test.each([
    ['frames hidden by an edit list', withHiddenStart],
    ['wide pixels', withPixels('64/45')],
    ['narrow pixels', withPixels('8/9')],
    ['HDR', () => makeClip({ seconds: 0.2, audio: null, args: ['-vf', 'eq=saturation=0.4', ...HLG.split(' ')] })],
  ])('a clip with %s comes out as in Chromium', async (_, make) => {
    const source = make();
    const ours = await webkit.stamp(source, [plainStamp()], { name: 'webkit.mp4' });
    const theirs = await chromium.stamp(source, [plainStamp()], { name: 'chromium.mp4' });
    expect(frameTimes(ours)).toEqual(frameTimes(theirs));
    for (const frame of [0, 'last'] as const) {
      expect(differenceBelowStamp(frameOf(ours, frame), frameOf(theirs, frame))).toBeLessThan(4);
    }
  });

  test.each(['aac', 'libvorbis'])('stereo %s that is encoded again keeps its sides and its time', async (codec) => {
    const source = makeSoundClip(`${codec}.mkv`, `-c:a ${codec}`, { sound: `${tone('gte(t,1)')}|0` });
    const output = scratch('fast.mp4');
    await webkit.render({ sources: [source], output, edit: { speed: 2 } });
    expect(Number(probe(output).audio.duration)).toBeCloseTo(1.5, 1);
    expect(onsets(played(output))[0] - pictureDelay(output, 10)).toBeCloseTo(0.5, 1);
    expect(amplitude(between(played(output, 0), 0.75, 1.25))).toBeCloseTo(0.5, 1);
    expect(amplitude(between(played(output, 1), 0.75, 1.25))).toBeLessThan(0.01);
  });

  test("the page's address is on no command line, and no process outlives the engine", async () => {
    const { pid, close } = await startEngine({ host: 'webkit' });
    const commands = () => processes().flatMap(({ group, command }) => (group === pid ? [command] : []));
    const running = commands().join('\n');
    await close();
    expect(running).toMatch(/Xvfb[^]*WebKitWebProcess|WebKitWebProcess[^]*Xvfb/);
    expect(running).not.toContain('http:');
    await expect.poll(commands, { timeout: 30_000 }).toEqual([]);
  });
});
