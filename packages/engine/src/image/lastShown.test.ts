import { expect, test, vi } from 'vitest';
import { asShown, keepShown } from './lastShown';

const fileOf = (size, value) => ({ size, read: vi.fn(async (start, end) => new Uint8Array(end - start).fill(value)) });
const contents = async (file) => [...(await file.read(0, 2))];

test('a previewed photo is read once, however often it is shown or exported', async () => {
  const file = fileOf(9, 1);
  (await (await keepShown('a.jpg', file)).read(0, 9)).fill(7);
  expect(await contents(await keepShown('a.jpg', file))).toEqual([1, 1]);
  expect(await contents(asShown('a.jpg', file))).toEqual([1, 1]);
  expect(file.read).toHaveBeenCalledTimes(1);
});

test('it never stands in for another file', async () => {
  await keepShown('a.jpg', fileOf(9, 1));
  expect(await contents(asShown('b.jpg', fileOf(9, 2)))).toEqual([2, 2]);
  expect(await contents(asShown('a.jpg', fileOf(8, 3)))).toEqual([3, 3]);
  const together = await Promise.all([keepShown('c.jpg', fileOf(9, 4)), keepShown('d.jpg', fileOf(9, 5))]);
  expect(await Promise.all(together.map(contents))).toEqual([
    [4, 4],
    [5, 5],
  ]);
});

test('a very large photo is not kept', async () => {
  const file = fileOf(25e6, 1);
  expect(await keepShown('large.jpg', file)).toBe(file);
  expect(file.read).not.toHaveBeenCalled();
});
