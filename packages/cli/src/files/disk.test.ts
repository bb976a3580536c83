import { randomBytes } from 'node:crypto';
import { mkdtempSync, readFileSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { afterAll, expect, test } from 'vitest';
import { disk } from './disk';

const folder = mkdtempSync(join(tmpdir(), 'video-stamp-disk-'));
afterAll(() => rmSync(folder, { recursive: true }));
const [source, target] = [join(folder, 'source'), join(folder, 'target')];
const [bytes, own] = [randomBytes(1_500_000), randomBytes(600_003)];
writeFileSync(source, bytes);

test('appends ranges and own bytes in order, however long they are', async () => {
  writeFileSync(target, 'head');
  await disk.appendFrom(target, source, [3, [100, 1_400_000], 600_000, [0, 7]], own);
  const parts = [Buffer.from('head'), own.subarray(0, 3), bytes.subarray(100, 1_400_000), own.subarray(3)];
  expect(readFileSync(target).equals(Buffer.concat([...parts, bytes.subarray(0, 7)]))).toBe(true);
});

test('a range past the end of the source is damage', async () => {
  writeFileSync(target, '');
  await expect(disk.appendFrom(target, source, [[1_499_990, 1_500_001]], own)).rejects.toMatchObject({
    problem: { code: 'damaged-file' },
  });
});
