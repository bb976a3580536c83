import fc from 'fast-check';
import { expect, test } from 'vitest';
import { soundStreamsIn } from './transportStream';

const packet = (id, payload) => [
  0x47,
  0x40 | (id >> 8),
  id & 255,
  0x10,
  ...payload,
  ...Array(184 - payload.length).fill(255),
];
const [video, pcm] = [
  [0x1b, 0xe1, 0, 0xf0, 0],
  [0x80, 0xe1, 1, 0xf0, 0],
];
const programMap = packet(0x1000, [0, 2, 0xb0, 23, 0, 1, 0xc1, 0, 0, 0xe1, 0, 0xf0, 0, ...video, ...pcm]);
const stream = Uint8Array.from([...programMap, ...packet(0x102, [0, 0, 1, 0xc0]), ...packet(0x100, [0, 0, 1, 0xe0])]);

test('sound is found by its type or by how it is sent', () => {
  expect(Object.fromEntries(soundStreamsIn(stream))).toEqual({ 0x101: 'Blu-ray PCM', 0x102: 'Unlabelled MPEG audio' });
});

test('a mutated stream gives only named streams', () => {
  const changes = fc.array(fc.tuple(fc.oneof(fc.nat(30), fc.nat(stream.length - 1)), fc.nat(255)));
  fc.assert(
    fc.property(changes, (edits) => {
      const bytes = stream.slice();
      for (const [at, value] of edits) bytes[at] = value;
      for (const [id, name] of soundStreamsIn(bytes)) expect(id < 0x2000 && name.length > 0).toBe(true);
    }),
    { seed: 7, numRuns: 2000 },
  );
});
