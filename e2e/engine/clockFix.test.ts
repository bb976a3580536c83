import { toIso } from '@video-stamp/model';
import { expect, test } from 'vitest';
import { sourceFile } from '../support/engine';
import { makeClip, makePhoto } from '../support/fixtures';
import { readStamp, tagsOf } from '../support/readers';
import { useEngine } from '../support/useEngine';

const host = useEngine();
const captureOf = async (file) => (await host.engine.inspect(await sourceFile(file))).capture;
const photo = () =>
  makePhoto({
    picture: 'color=c=navy',
    tags: { DateTimeOriginal: '2024:03:05 23:07:00', OffsetTimeOriginal: '+09:00' },
  });

test('a shifted photo is stamped and dated with the new time, and says that it was shifted', async () => {
  const overlays = [{ kind: 'timestamp', anchor: 0, style: { format: 'DD.MM.YYYY HH:MM' } }];
  const output = await host.stamp(photo(), [], { name: 'out.jpg', edit: { clock: { shiftMs: 3_600_000 }, overlays } });
  expect(readStamp(output, 0, '50%x15%')).toBe('06.03.2024 00:07');
  expect(tagsOf(output)).toMatchObject({
    DateTimeOriginal: '2024:03:06 00:07:00',
    UserComment: expect.stringContaining('source=corrected; doubts=clock-shifted; shifted-ms=3600000'),
  });
  const { moment, source } = await captureOf(output);
  expect([toIso(moment), source]).toEqual(['2024-03-06T00:07:00+09:00', 'corrected']);
});

test('a clip from a camera set to UTC is read back as corrected', async () => {
  const args = ['-metadata', 'creation_time=2024-03-05T14:07:02Z', '-metadata:s:v', 'handler_name=GoPro AVC'];
  const clip = makeClip({ size: '64x64', seconds: 1, fps: 5, audio: null, args });
  const output = await host.stamp(clip, [], { edit: { clock: { shiftMs: -2000, zone: 'utc' } } });
  expect(tagsOf(output).CreateDate).toBe('2024:03:05 14:07:00');
  const { moment, ...rest } = await captureOf(output);
  expect(toIso(moment)).toBe('2024-03-05T14:07:00Z');
  expect(rest).toEqual({ source: 'corrected', doubts: ['clock-shifted', 'clock-zone-changed'], shiftedMs: -2000 });
});

test("a typed time is only drawn: the export keeps the file's own", async () => {
  const source = photo();
  const style = { source: 'custom', customEpochMs: Date.UTC(2019, 0, 2), zone: 'gmt' };
  const output = await host.stamp(source, [{ kind: 'timestamp', style }], { name: 'out.jpg' });
  expect(await captureOf(output)).toEqual(await captureOf(source));
  expect(JSON.stringify(tagsOf(output))).not.toMatch(/2019.01.02/);
});
