import { afterEach, beforeEach, expect, test, vi } from 'vitest';
import { signOfLife, watch, withWatchedTransfers } from './watchdog';

beforeEach(() => void vi.useFakeTimers());
afterEach(() => void vi.useRealTimers());

/** Runs `meanwhile` under a codec that never answers. It must be given up on only afterwards. */
async function expectPatienceDuring(meanwhile) {
  const failed = vi.fn();
  watch('encoder', new Promise(() => {})).catch(failed);
  await meanwhile();
  expect(failed).not.toHaveBeenCalled();
  await vi.advanceTimersByTimeAsync(11_000);
  expect(failed.mock.calls).toMatchObject([[{ part: 'encoder', problem: { code: 'codec-stalled' } }]]);
}

test('waits for a slow codec that still gives packets', () =>
  expectPatienceDuring(async () => {
    for (let i = 0; i < 10; i++) await vi.advanceTimersByTimeAsync(9000).then(() => signOfLife('encoder'));
  }));

test('waits for a slow bridge', () =>
  expectPatienceDuring(async () => {
    const read = () => new Promise((resolve) => setTimeout(resolve, 60_000));
    const file = await withWatchedTransfers({ open: async () => ({ size: 1, read }) }).open('a');
    void file.read(0, 1);
    await vi.advanceTimersByTimeAsync(60_000);
  }));

test('does not count time in which the thread was busy or suspended', () =>
  expectPatienceDuring(async () => {
    for (let i = 0; i < 100; i++) {
      vi.setSystemTime(Date.now() + 30_000);
      await vi.advanceTimersByTimeAsync(250);
    }
  }));
