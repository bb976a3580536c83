import { DEFAULT_STYLE, STAMP_FONTS } from '@video-stamp/model';
import { expect, test } from 'vitest';
import { CUSTOM_TIME, makeClip, makePhoto, plainStamp } from '../support/fixtures';
import { fileOfPicture, frameOf, inkBox, maxDifference, pixels, readStamp, tagsOf } from '../support/readers';
import { useEngine } from '../support/useEngine';

const app = useEngine();
const TIME = '2024-03-05 14:07:00 GMT';
const GPS = { GPSLatitude: 48.85837, GPSLatitudeRef: 'N', GPSLongitude: 2.29448, GPSLongitudeRef: 'W' };
const ALL = { note: 'Job 4471', showCoordinates: true, showName: true, showCounter: true };
const black = (options = {}) => makePhoto({ picture: 'color=black', size: '1080x1080', ...options });
const read = (image) => readStamp(image, 0, '100%x55%');
const ink = (image) => {
  const { x, y, width, height } = inkBox(image);
  return pixels(image, '-crop', `${width}x${height}+${x}+${y}`);
};

test('a photo prints every line, its coordinates too, though the copy drops its location', async () => {
  const job = { name: 'out.jpg', counter: { number: 12, total: 200 } };
  const output = await app.stamp(
    black({ name: 'gate.jpg', tags: GPS }),
    [plainStamp({ ...ALL, markChanged: true })],
    job,
  );
  expect(read(output)).toMatch(
    new RegExp(`^${TIME} Time set by hand Job 4471 48.85837° N, 2.29448° W \\S*gate.jpg 12 ?/ ?200$`),
  );
  expect(tagsOf(output).GPSLatitude).toBeUndefined();
});

test('lines with no value leave the stamp as it is without them', async () => {
  const styles = [{}, { showCoordinates: true, showCounter: true, note: ' ' }];
  const [plain, asked] = await Promise.all(
    styles.map((style) => app.stamp(black(), [plainStamp(style)], { name: 'out.png' })),
  );
  expect(maxDifference(pixels(plain), pixels(asked))).toBe(0);
});

test("a clip prints its coordinates, and its clock turns on the second's frame", async () => {
  const args = ['-metadata', 'location=-33.8568+151.2153/'];
  const clip = makeClip({ name: 'clip.mov', picture: 'color=black', size: '1280x720', seconds: 2, fps: 10, args });
  const output = await app.stamp(clip, [plainStamp({ showCoordinates: true })]);
  expect(read(frameOf(output, 9))).toBe(`${TIME} 33.85680° S, 151.21530° E`);
  expect(read(frameOf(output, 10))).toBe('2024-03-05 14:07:01 GMT 33.85680° S, 151.21530° E');
});

test('a GIF prints its note', async () => {
  const gif = makePhoto({ name: 'a.gif', picture: 'color=black', size: '720x720' });
  const output = await app.stamp(gif, [plainStamp({ note: 'Job 4471', showCoordinates: true })], { name: 'out.gif' });
  expect(read(frameOf(output))).toBe(`${TIME} Job 4471`);
});

test('each slide prints its own number and coordinates', async () => {
  const job = { sources: [black(), black({ tags: GPS })], slideshow: { durationsMs: [500, 500], aspect: 'square' } };
  const output = await app.stamp('', [plainStamp({ showCounter: true, showCoordinates: true })], job);
  expect(read(frameOf(output, 0))).toMatch(/GMT 1 ?\/ ?2$/);
  expect(read(frameOf(output, 'last'))).toMatch(/GMT 48.85837° N, 2.29448° W 2 ?\/ ?2$/);
});

test.each(['موقع البناء رقم ١٢', 'אתר בנייה 12', '第三工区 🏗️ 点検', '<b>{{x}}</b> ${1}'])(
  'the note %s is exported as it is previewed',
  async (note) => {
    const look = { sizePt: 60, shadow: false, boxColor: '#000000', font: 'lcd' } as const;
    const exported = await app.stamp(black(), [plainStamp({ ...look, note }, { anchor: 8 })], { name: 'out.png' });
    const frame = { width: 1080, height: 1080 };
    const sprite = await app.engine.sprite({
      text: TIME,
      lines: [note],
      anchor: 8,
      frame,
      style: { ...DEFAULT_STYLE, ...look },
    });
    expect(inkBox(exported).height).toBeGreaterThan(90);
    expect(maxDifference(ink(exported), ink(fileOfPicture(sprite)))).toBeLessThan(3);
  },
);

test.each(STAMP_FONTS)('in %s the longest lines stay within the frame and half its height', async (font) => {
  const lines = ['W'.repeat(200), '点'.repeat(255), `a${'\u0301'.repeat(199)}`];
  for (const frame of [
    { width: 360, height: 640 },
    { width: 1200, height: 200 },
  ]) {
    for (const sizePt of [44, 200]) {
      const style = { ...DEFAULT_STYLE, font, sizePt, shadow: false };
      const { width, height } = await app.engine.sprite({ text: TIME, lines, frame, style });
      expect(width).toBeLessThan(frame.width);
      expect(height).toBeLessThanOrEqual(frame.height / 2);
    }
  }
});

test('a long note wraps whole, under a time that is still read', async () => {
  const note = 'North wall of the boiler room, second floor, after the repair of the cracked pipe and before painting';
  expect(read(await app.stamp(black(), [plainStamp({ note })], { name: 'out.png' }))).toBe(`${TIME} ${note}`);
});

test('on a white picture, every letter of the default stamp has a dark rim', async () => {
  const style = { source: 'custom', customEpochMs: CUSTOM_TIME, zone: 'gmt', note: 'Job 4471' };
  const on = (colour) =>
    app.stamp(black({ picture: `color=${colour}` }), [{ kind: 'timestamp', style }], { name: 'out.png' });
  const grey = async (colour) => pixels(await on(colour)).filter((_, at) => at % 3 === 0);
  const [letters, onWhite] = [await grey('black'), await grey('white')];
  const rim = [...onWhite].filter((_, at) => letters[at] === 0 && [at - 1, at + 1].some((next) => letters[next] > 64));
  expect(rim.length).toBeGreaterThan(200);
  // Against white, this grey has a contrast of 4.5.
  expect(rim.filter((value) => value <= 118).length / rim.length).toBeGreaterThan(0.95);
});
