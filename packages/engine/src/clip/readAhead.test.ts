import fc from 'fast-check';
import { expect, test, vi } from 'vitest';
import { withReadAhead } from './readAhead';

const CONTENT = Uint8Array.from({ length: 250 }, (_, index) => index);
const spiedFile = () => ({
  size: CONTENT.length,
  read: vi.fn((start: number, end: number) => Promise.resolve(CONTENT.slice(start, end))),
});

test('gives the right bytes to reads that overlap in time and finish in any order', async () => {
  const position = fc.nat(CONTENT.length);
  const ranges = fc.array(fc.tuple(position, position).map(([a, b]) => [Math.min(a, b), Math.max(a, b)] as const));
  await fc.assert(
    fc.asyncProperty(fc.scheduler(), ranges, fc.integer({ min: 1, max: 40 }), async (scheduler, ranges, blockBytes) => {
      const file = withReadAhead(
        { size: CONTENT.length, read: scheduler.scheduleFunction(spiedFile().read) },
        blockBytes,
      );
      const reads = await scheduler.waitFor(Promise.all(ranges.map((range) => file.read(...range))));
      expect(reads).toEqual(ranges.map((range) => CONTENT.slice(...range)));
    }),
    { seed: 1, numRuns: 50 },
  );
});

test('reads each block once for two readers that lie far apart, and stops at the end', async () => {
  const source = spiedFile();
  const file = withReadAhead(source, 8);
  for (let at = 0; at < 90; at++) for (const start of [at, 160 + at]) await file.read(start, start + 1);

  const starts = source.read.mock.calls.map(([start]) => start);
  expect(starts).toEqual([...new Set(starts)]);
  expect(starts.length).toBeLessThan(60);
  expect(starts).toContain(104);
  expect(Math.max(...source.read.mock.calls.flat())).toBe(CONTENT.length);
});

test('asks again for a block whose read failed', async () => {
  const source = spiedFile();
  source.read.mockRejectedValueOnce(new Error('busy'));
  const file = withReadAhead(source, 8);
  await expect(file.read(0, 20)).rejects.toThrow('busy');
  expect(await file.read(0, 20)).toEqual(CONTENT.slice(0, 20));
});

test('reads no more than is asked for here and there', async () => {
  const source = spiedFile();
  const file = withReadAhead(source, 8);
  const ranges = [
    [0, 2],
    [240, 250],
    [2, 11],
    [100, 105],
  ];
  for (const range of ranges) await file.read(...range);
  expect(source.read.mock.calls).toEqual(ranges);
});
