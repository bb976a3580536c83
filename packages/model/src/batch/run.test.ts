import fc from 'fast-check';
import { expect, test } from 'vitest';
import { runBatch } from './run';

const PHOTO = { kind: 'image', width: 4032, height: 3024 };
const [HUGE, CLIP] = [
  { ...PHOTO, width: 12000 },
  { ...PHOTO, kind: 'video' },
];

async function pause(turns = 0) {
  for (let turn = 0; turn <= turns; turn++) await Promise.resolve();
}

async function run(items, { controller = new AbortController(), onSettled = () => {} } = {}) {
  const [active, together, settled, fractions] = [new Set(), [], [], []];
  await runBatch(items, {
    signal: controller.signal,
    infoOf: (item) => (item.fails === 'reading' ? Promise.reject(new Error('unreadable')) : item.info),
    async work(item, { index, signal, onProgress }) {
      together.push([...active.add(index)]);
      onProgress(0.5);
      await pause(item.turns);
      active.delete(index);
      signal.throwIfAborted();
      if (item.fails) throw new Error('broken');
    },
    onSettled(_, { status }, index) {
      settled.push([index, status]);
      return onSettled();
    },
    onProgress: ({ fraction }) => fractions.push(fraction),
  });
  return { active, together, settled, fractions };
}

test('settles each file once, and only ordinary photos share the engine', async () => {
  const item = fc.record({
    info: fc.constantFrom(PHOTO, PHOTO, HUGE, CLIP),
    turns: fc.nat(30),
    fails: fc.constantFrom(null, null, 'reading', 'working'),
  });
  const property = fc.asyncProperty(fc.array(item, { minLength: 1 }), async (items) => {
    const { together, settled, fractions } = await run(items);
    expect(settled.sort(([a], [b]) => a - b)).toEqual(items.map(({ fails }, i) => [i, fails ? 'failed' : 'done']));
    for (const group of together.filter(({ length }) => length > 1))
      expect(group.map((index) => items[index].info)).toEqual([PHOTO, PHOTO]);
    expect(fractions.at(-1)).toBe(1);
  });
  await fc.assert(property, { seed: 1 });
});

test('after an abort, the file that was cut short is neither done nor failed', async () => {
  const controller = new AbortController();
  const items = [10, 200, 0].map((turns) => ({ info: PHOTO, turns }));
  const { settled, together, active } = await run(items, { controller, onSettled: () => controller.abort() });
  expect([settled, together, active.size]).toEqual([[[0, 'done']], [[0], [0, 1]], 0]);
});

test('stops when a result cannot be recorded', async () => {
  let calls = 0;
  const onSettled = () => Promise.reject(new Error(`full ${++calls}`));
  await expect(run([{ info: CLIP }, { info: CLIP }], { onSettled })).rejects.toThrow('full 1');
  expect(calls).toBe(1);
});
