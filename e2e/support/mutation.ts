import { readFileSync, writeFileSync } from 'node:fs';
import { basename, dirname, extname, join } from 'node:path';
import { toProblem } from '@video-stamp/model';
import fc from 'fast-check';
import { afterAll, expect, test } from 'vitest';
import { CAN_MEASURE_MEMORY, memoryOfTree } from '../../bench/measure/memory';
import { sourceFile, startEngine, type TestEngine } from './engine';
import { plainStamp } from './fixtures';
import { SEEDS } from './mutationSeeds';

const TIME_CAP_MS = 30_000;
const MEMORY_CAP = 1.5e9;
const HEADER_BYTES = 1500;
const FAULT = /"code":"(unexpected|engine-stopped)"|^over the/;

/** Sizes and counts go wrong at these. */
const EDGES = [0, 1, 7, 8, 0xff, 0x7fff, 0xffff, 0x10000, 0xffffff, 0x7fffffff, 0x80000000, 0xffffffff];

const change = fc.record({
  // Headers are at the start of a file, and an MP4's are often at its end.
  where: fc.constantFrom('field', 'field', 'field', 'field', 'start', 'header', 'end', 'anywhere'),
  how: fc.constantFrom('byte', 'byte', 'bit', 'bit', 'edge', 'edge', 'edge', 'digit', 'remove', 'repeat', 'cut'),
  place: fc.nat(),
  value: fc.nat(),
});

/** The name of a box or chunk, a JPEG marker, or the start of a transport packet. Sizes and counts lie around them. */
const LANDMARK = /[a-z]{3}[a-zC0-9]|[A-Z]{4}|\xff[\xc0-\xef]|G[@A]/g;

function placeIn(bytes: Buffer, where: string, place: number) {
  const marks = where === 'field' ? [...bytes.toString('latin1').matchAll(LANDMARK)] : [];
  if (marks.length > 0) return Math.max(0, marks[place % marks.length].index - 4 + ((place >> 16) % 40));
  const reach = { start: 200, header: HEADER_BYTES, end: HEADER_BYTES }[where] ?? Infinity;
  const offset = place % Math.max(1, Math.min(reach, bytes.length));
  return where === 'end' ? bytes.length - 1 - offset : offset;
}

function mutate(original: Buffer, { where, how, place, value }) {
  const bytes = Buffer.from(original);
  const at = placeIn(bytes, where, place);
  const length = 1 + (value % 16);
  if (how === 'cut') return bytes.subarray(0, at);
  if (how === 'remove') return Buffer.concat([bytes.subarray(0, at), bytes.subarray(at + length)]);
  if (how === 'repeat') return Buffer.concat([bytes.subarray(0, at + length), bytes.subarray(at)]);
  if (how === 'byte') bytes[at] = value;
  if (how === 'bit') bytes[at] ^= 1 << (value % 8);
  if (how === 'edge' && at >= 0 && at + 4 <= bytes.length) bytes.writeUInt32BE(EDGES[value % EDGES.length], at);
  if (how === 'digit') {
    const digits = [...bytes.toString('latin1').matchAll(/(?<=\d[-:T ._]?)\d/g)];
    if (digits.length > 0) bytes[digits[place % digits.length].index] = 0x30 + (value % 10);
  }
  return bytes;
}

/** Runs every call on one file, and returns their problems. */
async function problemsOf(running: TestEngine, uri: string, name: string) {
  const problems: string[] = [];
  const attempt = (call, promise) =>
    promise.catch((error) => void problems.push(`${call}: ${JSON.stringify(toProblem(error))}`));

  const info = await attempt('inspect', running.engine.inspect({ ...(await sourceFile(uri)), name }));
  if (!info) return problems;
  await attempt('frame', running.engine.frame({ uri, atMs: 300, within: { width: 64, height: 64 } }));
  // A file that now claims to last for hours is an honest long job, which only has to stop when told to.
  const signal = info.durationMs > 60_000 ? AbortSignal.timeout(500) : undefined;
  const output = join(dirname(uri), { video: 'out.mp4', gif: 'out.gif', image: 'out.jpg' }[info.kind]);
  const edit = { overlays: [plainStamp({ source: 'fileTime' })] };
  await attempt('render', running.render({ sources: [uri], output, edit }, { allowModified: true, signal }));
  return problems;
}

async function withinCaps(running: TestEngine, work: Promise<string[]>): Promise<string[]> {
  const deadline = Date.now() + TIME_CAP_MS;
  let watcher;
  const broken = new Promise<string[]>((resolve) => {
    watcher = setInterval(() => {
      if (Date.now() > deadline) resolve(['over the time cap']);
      if (CAN_MEASURE_MEMORY && memoryOfTree(running.pid) > MEMORY_CAP) resolve(['over the memory cap']);
    }, 250);
  });
  return Promise.race([work, broken]).finally(() => clearInterval(watcher));
}

/** Declares a test for each seed file, which damages it in `runs` ways that are the same every time. */
export function testMutations({ runs, seed }: { runs: number; seed: number }) {
  let running: TestEngine | undefined;
  afterAll(() => running?.close());

  test.each(Object.keys(SEEDS))(`damaged %s files end in a result or a clear problem`, async (kind) => {
    const path = SEEDS[kind]();
    running ??= await startEngine();
    expect(await problemsOf(running, path, basename(path)), 'the whole file').toEqual([]);

    const recipe = fc.record({ file: fc.array(change, { minLength: 1, maxLength: 3 }), name: change });
    const recipes = fc.sample(recipe, { numRuns: runs, seed: seed + Object.keys(SEEDS).indexOf(kind), unbiased: true });
    const found = [];
    for (const [index, { file, name }] of recipes.entries()) {
      const uri = join(dirname(path), `${kind}-${index}${extname(path)}`);
      writeFileSync(uri, file.reduce(mutate, readFileSync(path)));
      running ??= await startEngine();
      const problems = await withinCaps(
        running,
        problemsOf(running, uri, mutate(Buffer.from(basename(path)), name).toString()),
      );
      const faults = problems.filter((problem) => FAULT.test(problem));
      if (faults.length === 0) continue;
      found.push(`${basename(uri)}: ${faults.join('; ')}`);
      if (process.env.KEEP_MUTANTS_IN)
        writeFileSync(`${process.env.KEEP_MUTANTS_IN}/${basename(uri)}`, readFileSync(uri));
      await running.close();
      running = undefined;
    }
    expect(found).toEqual([]);
  });
}
