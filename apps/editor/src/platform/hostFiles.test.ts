import { Asset } from 'expo-asset';
import fc from 'fast-check';
import { readdirSync, truncateSync } from 'node:fs';
import { disk, toPath } from '../../test/doubles/disk';
import { toUri } from './appFolder';
import { hostFiles } from './hostFiles';

const PATH = 'projects/a/exports/1/out.mp4';
const base64 = (bytes) => Buffer.from(bytes).toString('base64');

test('what is appended and patched reads back, in any range', async () => {
  const chunks = fc.array(fc.uint8Array({ minLength: 1, maxLength: 50 }), { minLength: 1, maxLength: 4 });
  const property = fc.asyncProperty(chunks, fc.nat(), fc.nat(), fc.nat(80), async (parts, patchAt, readAt, length) => {
    const expected = Buffer.concat(parts);
    await hostFiles.create(PATH);
    for (const part of parts) await hostFiles.append(PATH, base64(part));
    expected[patchAt % expected.length] = 0xfe;
    await hostFiles.patch(PATH, patchAt % expected.length, base64([0xfe]));

    const position = readAt % expected.length;
    expect(await hostFiles.size(PATH)).toBe(expected.length);
    expect(await hostFiles.read(PATH, position, length)).toBe(base64(expected.subarray(position, position + length)));
  });
  await fc.assert(property, { seed: 1, numRuns: 40 });
});

test('bytes past 2 GiB are read from their own place, and no scratch file stays', async () => {
  const position = 2 ** 32 + 5;
  await hostFiles.create(PATH);
  truncateSync(toPath(toUri(PATH)), position + 3);
  await hostFiles.patch(PATH, position, base64('far'));
  expect(await hostFiles.read(PATH, position, 10)).toBe(base64('far'));
  expect(readdirSync(toPath(disk.cache))).toEqual([]);
});

test('parts of another file are added in the order given', async () => {
  const source = 'projects/a/source.mp4';
  for (const path of [source, PATH]) await hostFiles.create(path);
  await hostFiles.append(source, base64('0123456789'));
  await hostFiles.append(PATH, base64('ab'));
  await hostFiles.appendFrom(PATH, source, { pieces: [[7, 10], 1, [1, 3], 2], base64: base64('-yz') });
  expect(await hostFiles.read(PATH, 0, 20)).toBe(base64('ab789-12yz'));
  await expect(hostFiles.appendFrom(PATH, source, { pieces: [[8, 12]], base64: '' })).rejects.toMatchObject({
    problem: { code: 'damaged-file' },
  });
});

test('a copy goes from past 4 GiB in the source to past 4 GiB in the output', async () => {
  const [source, far] = ['projects/a/source.mp4', 2 ** 32 + 5];
  for (const path of [source, PATH]) {
    await hostFiles.create(path);
    truncateSync(toPath(toUri(path)), far);
    await hostFiles.append(path, base64('far'));
  }
  await hostFiles.appendFrom(PATH, source, { pieces: [1, [far + 1, far + 3]], base64: base64('-') });
  expect([await hostFiles.size(PATH), await hostFiles.read(PATH, far, 9)]).toEqual([far + 6, base64('far-ar')]);
});

test('a missing file has no size', async () => {
  await hostFiles.create(PATH);
  await hostFiles.remove(PATH);
  expect(await hostFiles.size(PATH)).toBeNull();
});

test('a full disk is named as the reason', async () => {
  await hostFiles.create(PATH);
  disk.freeBytes = 1;
  await expect(hostFiles.append(PATH, base64('frames'))).rejects.toMatchObject({ problem: { code: 'no-space' } });
});

test('an asset is read from its local copy', async () => {
  const localUri = disk.cacheCopy('font');
  jest.spyOn(Asset, 'fromModule').mockReturnValue({ downloadAsync: async () => ({ uri: 'raw_name', localUri }) });
  expect(await hostFiles.asset('sans.woff2')).toBe(base64('font'));
  await expect(hostFiles.asset('other')).rejects.toThrow('no asset');
});
