import { expect, test } from 'vitest';
import { makeClip } from '../support/fixtures';
import { fileOfPicture, frameOf, meanDifference, pixels } from '../support/readers';
import { ffmpeg, run, scratch } from '../support/tools';
import { useEngine } from '../support/useEngine';

const running = useEngine();
const { render } = running;

/** Of the stripes in each band from the top down, in pixels of the export. */
const PERIODS = [12, 6, 4, 3];

/** How strongly each band's stripes show in a 720p picture. */
const contrasts = (image: string) =>
  PERIODS.map((period, band) => {
    const row = pixels(image, '-crop', `1200x1+40+${(band + 0.5) * 180}`).filter((_, i) => i % 3 === 1);
    const part = (wave) => row.reduce((sum, value, x) => sum + value * wave((2 * Math.PI * x) / period), 0);
    return Math.hypot(part(Math.sin), part(Math.cos)) / 600;
  });

test.each([1080, 2160])('a %ip clip at 720p is as sharp as a canvas would make it', async (height) => {
  const period = PERIODS.map((length, band) => `eq(floor(4*Y/H),${band})*${(length * height) / 720}`).join('+');
  const clip = makeClip({
    picture: 'color',
    size: `${(height * 16) / 9}x${height}`,
    seconds: 0.3,
    audio: null,
    args: ['-vf', `geq=lum='128+60*sin(2*PI*X/(${period}))':cb=128:cr=128`],
  });
  const video = scratch('small.mp4');
  await render({ sources: [clip], output: video, export: { resolution: '720p' } });
  // A photo's preview is scaled by the browser.
  const within = { width: 1280, height: 720 };
  const photo = fileOfPicture(await running.engine.frame({ uri: frameOf(clip), atMs: 0, within }));

  const [found, wanted] = [contrasts(frameOf(video, 'last')), contrasts(photo)];
  expect(wanted.at(-1)).toBeGreaterThan(20);
  found.forEach((contrast, band) => expect(contrast).toBeGreaterThan(0.97 * wanted[band]));
});

test('an event that is trimmed out of a quiet clip is as sharp as it would be alone', async () => {
  const event = makeClip({ audio: null });
  const quiet = makeClip({ picture: 'color=c=gray', audio: null, seconds: 30 });
  const whole = scratch('whole.mp4');
  ffmpeg('-i', quiet, '-i', event, '-filter_complex', 'concat', '-crf', 16, '-preset', 'veryfast', whole);

  async function lossOf(source: string, trimStartMs: number) {
    const output = scratch('out.mp4');
    await render({ sources: [source], output, edit: { trimStartMs }, export: { quality: 'medium' } });
    return meanDifference(pixels(frameOf(output, 'last')), pixels(frameOf(source, 'last')));
  }
  expect(await lossOf(whole, 30_000)).toBeLessThan(1.1 * (await lossOf(event, 0)));
});

test('a longer clip has a key frame every eight seconds', async () => {
  const output = scratch('out.mp4');
  await render({
    sources: [makeClip({ size: '320x180', audio: null, seconds: 26 })],
    output,
    export: { quality: 'medium' },
  });
  const packets = ['-show_entries', 'packet=pts_time,flags', '-of', 'csv=p=0'];
  const lines = String(run('ffprobe', ...packets, output)).split('\n');
  expect(lines.filter((line) => line.includes('K')).map(parseFloat)).toEqual([0, 8, 16, 24]);
});
