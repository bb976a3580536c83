import fc from 'fast-check';
import { afterEach, describe, expect, test, vi } from 'vitest';
import { ProblemError } from '@video-stamp/model';
import { bridgeIo } from '../hosts/worker/bridgeIo';
import { createBridge } from './bridge';
import { createPageChannel } from './channel';
import { createPeer } from './peer';
import { CHUNK_BYTES, CHUNK_CHARS } from './protocol';
import { fromWire } from './wire';

const JOB = { sources: [{ uri: 'in', name: 'in' }], output: { uri: 'out', format: 'mp4' } };
const SOURCE = JOB.sources[0];

const never = () => new Promise(() => {});
const noise = (length, seed = 0) => new Uint8Array(length).map((_, i) => Math.imul(i + seed, 2654435761) >>> 24);
const problemOf = (call) => call.then(expect.unreachable, (error) => error.problem);

/** A bridge over files in memory, and a way to start pages that answer with the given calls. */
function setUp(initial = { in: noise(10) }) {
  const disk = new Map(Object.entries(initial).map(([uri, bytes]) => [uri, Buffer.from(bytes)]));
  const files = {
    size: async (uri) => disk.get(uri)?.length ?? null,
    read: async (uri, at, length) => disk.get(uri).toString('base64', at, at + length),
    create: async (uri) => void disk.set(uri, Buffer.alloc(0)),
    append: async (uri, text) => void disk.set(uri, Buffer.concat([disk.get(uri), Buffer.from(text, 'base64')])),
    patch: async (uri, at, text) => void disk.get(uri).set(Buffer.from(text, 'base64'), at),
    remove: async (uri) => void disk.delete(uri),
    asset: async (name) => disk.get(name).toString('base64'),
  };
  const lengths = [];
  const link = { copies: () => 1 };
  const cross = (text, deliver) => {
    lengths.push(text.length);
    for (let left = link.copies(text); left > 0; left--) queueMicrotask(() => deliver(text));
  };
  let page;
  let lives = 0;
  const restart = vi.fn();
  const bridge = createBridge({ files, restart, send: (text) => cross(text, () => page?.receive(text)) });

  function startPage(calls) {
    const io = bridgeIo((...call) => peer.call(...call));
    const withIo = ([name, call]) => [name, (request, options) => call(io, options, request)];
    const post = (text) => cross(text, bridge.receive);
    page = createPageChannel(`page${lives++}`, post, (message) => peer.receive(fromWire(message)));
    const peer = createPeer(Object.fromEntries(Object.entries(calls).map(withIo)), page.send);
    page.send('{"type":"ready"}');
    return { ...io, say: page.send };
  }

  return { ...bridge, disk, files, lengths, link, restart, startPage };
}

async function writeThenHang(io) {
  await (await io.create('out')).write(0, noise(5));
  return never();
}

afterEach(() => vi.useRealTimers());

describe('calls', () => {
  test('wait until the page is ready, then report progress and a result', async () => {
    const { engine, lengths, startPage } = setUp();
    const onProgress = vi.fn();
    const call = engine.inspect(SOURCE, { onProgress });
    expect(lengths).toEqual([]);
    startPage({ inspect: async (io, options, { name }) => (options.onProgress(0.5), { name }) });
    expect(await call).toEqual({ name: 'in' });
    expect(onProgress.mock.calls).toEqual([[0.5]]);
  });

  test('reject with the problem that the engine met', async () => {
    const { engine, startPage } = setUp();
    startPage({
      inspect: (io, options, { uri }) => io.open(uri),
      render: () => Promise.reject(new ProblemError('encoder-failed', { detail: '</script>"\u2028' })),
    });
    await expect(engine.inspect({ uri: 'gone' })).rejects.toBeInstanceOf(ProblemError);
    expect(await problemOf(engine.inspect({ uri: 'gone' }))).toEqual({ code: 'source-missing' });
    expect(await problemOf(engine.render(JOB))).toEqual({
      code: 'encoder-failed',
      values: { detail: '</script>"\u2028' },
    });
  });

  test("pass on the app's own problem, such as a full disk, and leave no file", async () => {
    const { engine, disk, files, startPage } = setUp();
    files.append = () => Promise.reject(new ProblemError('no-space'));
    startPage({ render: writeThenHang });
    expect(await problemOf(engine.render(JOB))).toEqual({ code: 'no-space' });
    expect(disk.has('out')).toBe(false);
  });

  test('reject and leave no file if the worker hangs, though its page still answers pings', async () => {
    vi.useFakeTimers();
    const { engine, disk, restart, startPage } = setUp();
    startPage({ render: writeThenHang });
    const problem = problemOf(engine.render(JOB));
    await vi.advanceTimersByTimeAsync(181_000);
    expect(await problem).toEqual({ code: 'engine-stopped' });
    expect(restart).toHaveBeenCalledOnce();
    expect(disk.has('out')).toBe(false);
  });

  test('leave an existing output alone if they fail before touching it', async () => {
    const { engine, disk, startPage } = setUp({ out: noise(3) });
    startPage({ render: (io) => io.open('in') });
    expect(await problemOf(engine.render(JOB))).toEqual({ code: 'source-missing' });
    expect(disk.get('out')).toHaveLength(3);
  });
});

describe('cancel', () => {
  test('reaches the engine', async () => {
    const { engine, startPage } = setUp();
    const controller = new AbortController();
    const heard = vi.fn();
    startPage({ render: (io, { signal }) => new Promise((_, reject) => (signal.onabort = () => reject(heard()))) });
    const call = engine.render(JOB, { signal: controller.signal });
    controller.abort();
    expect(await problemOf(call)).toEqual({ code: 'cancelled' });
    expect(heard).toHaveBeenCalledOnce();
  });

  test('settles within a second and removes the output even if the page is stuck', async () => {
    vi.useFakeTimers();
    const { engine, disk, startPage } = setUp();
    const controller = new AbortController();
    const io = startPage({ render: writeThenHang });
    const problem = problemOf(engine.render(JOB, { signal: controller.signal }));
    await vi.waitFor(() => expect(disk.get('out')).toHaveLength(5));
    controller.abort();
    await vi.advanceTimersByTimeAsync(999);
    expect(await problem).toEqual({ code: 'cancelled' });
    await expect(io.create('out')).rejects.toThrow('not lent');
    expect(disk.has('out')).toBe(false);
  });
});

describe('a page that dies', () => {
  test.each([
    ['reset', (bridge) => bridge.reset()],
    ['a reload', (bridge) => bridge.startPage({})],
    ['a worker that stops', (_, page) => page.say('{"type":"stopped"}')],
  ])('fails the running render and removes its output, after %s', async (_, kill) => {
    const bridge = setUp();
    const page = bridge.startPage({ render: writeThenHang });
    const problem = problemOf(bridge.engine.render(JOB));
    await vi.waitFor(() => expect(bridge.disk.get('out')).toHaveLength(5));
    kill(bridge, page);
    expect(await problem).toEqual({ code: 'engine-stopped' });
    expect(bridge.disk.has('out')).toBe(false);
  });

  test('cannot answer a call that waits for the fresh page', async () => {
    const { engine, reset, startPage } = setUp();
    const dead = startPage({ inspect: async () => 'old' });
    await engine.inspect(SOURCE);
    reset();
    const call = engine.inspect(SOURCE);
    dead.say('{"type":"result","id":0,"result":"stale"}');
    startPage({ inspect: async () => 'fresh' });
    expect(await call).toBe('fresh');
  });
});

describe('lost messages', () => {
  const HALF = 6;
  async function copy(io, { onProgress }) {
    const [source, output] = [await io.open('in'), await io.create('out')];
    await output.write(0, await source.read(0, HALF));
    onProgress(0.5);
    await output.write(HALF, await source.read(HALF, source.size));
    await output.write(1, await source.read(1, 2));
    return (await io.asset('in')).length;
  }

  async function copyOver(copies) {
    vi.useFakeTimers();
    const bridge = setUp();
    bridge.link.copies = copies;
    bridge.startPage({ render: copy });
    const outcome = bridge.engine.render(JOB).catch((error) => error.problem.code);
    await vi.runAllTimersAsync();
    return { ...bridge, outcome: await outcome };
  }

  test('are sent again, and what comes twice is done once', async () => {
    const fates = fc.array(fc.constantFrom(0, 1, 1, 2), { maxLength: 30, size: 'max' });
    const property = fc.asyncProperty(fates, async (fate) => {
      let at = 0;
      const { outcome, disk } = await copyOver(() => fate[at++] ?? 1);
      expect([outcome, disk.get('out')]).toEqual([10, disk.get('in')]);
    });
    await fc.assert(property, { seed: 1, numRuns: 200 });
  });

  test.each(['ready', 'render', 'size', 'create', 'read', 'append', 'progress', 'patch', 'asset', 'result'])(
    'end in a failure, no file and a fresh page if "%s" never gets through',
    async (word) => {
      const { outcome, disk, restart } = await copyOver((text) => (text.includes(`"${word}"`) ? 0 : 1));
      expect([outcome, disk.has('out'), restart.mock.calls.length]).toEqual(['engine-stopped', false, 1]);
    },
  );

  test('include a cancel, which still reaches the engine', async () => {
    vi.useFakeTimers();
    const { engine, link, startPage } = setUp();
    const [controller, heard] = [new AbortController(), vi.fn()];
    startPage({ render: (io, { signal }) => new Promise(() => (signal.onabort = heard)) });
    const problem = problemOf(engine.render(JOB, { signal: controller.signal }));
    await vi.advanceTimersByTimeAsync(0);
    link.copies = vi.fn(() => 1).mockReturnValueOnce(0);
    controller.abort();
    await vi.runAllTimersAsync();
    expect([await problem, heard.mock.calls.length]).toEqual([{ code: 'cancelled' }, 1]);
  });

  test('are not suspected of a page that only takes long', async () => {
    vi.useFakeTimers();
    const { engine, restart, startPage } = setUp();
    async function render(io, { onProgress }) {
      for (let step = 0; step < 5; step++)
        await new Promise((resolve) => setTimeout(resolve, 120_000)).then(() => onProgress(step / 5));
      return 'done';
    }
    startPage({ render });
    const call = engine.render(JOB);
    await vi.runAllTimersAsync();
    expect([await call, restart.mock.calls]).toEqual(['done', []]);
  });
});

describe('files', () => {
  test('are lent only while a call names them, and a source only to be read', async () => {
    const { engine, disk, startPage } = setUp({ in: noise(10), other: noise(10) });
    const attempts = (io) => [io.open('in'), io.open('other'), io.create('in'), io.remove('in'), io.create('other')];
    const io = startPage({ render: async (io) => (await Promise.allSettled(attempts(io))).map((one) => one.status) });
    const onlyTheFirst = ['fulfilled', 'rejected', 'rejected', 'rejected', 'rejected'];
    expect(await engine.render(JOB)).toEqual(onlyTheFirst);
    expect(await engine.render({ ...JOB, output: { uri: 'in' } })).toEqual(onlyTheFirst);
    await expect(io.open('in')).rejects.toThrow('not lent');
    expect([...disk.values()].map(({ length }) => length)).toEqual([10, 10]);
  });

  test('and assets cross whole, in chunks of at most 1 MiB', async () => {
    const big = Buffer.from(noise(2 * CHUNK_BYTES + 7));
    const { engine, disk, lengths, startPage } = setUp({ in: big, font: big });
    startPage({
      async render(io) {
        const [source, output] = [await io.open('in'), await io.create('out')];
        await output.write(0, await source.read(1, source.size));
        return big.equals(await io.asset('font'));
      },
    });
    expect(await engine.render(JOB)).toBe(true);
    expect(disk.get('out').equals(big.subarray(1))).toBe(true);
    expect(Math.max(...lengths)).toBeLessThan(CHUNK_CHARS + 200);
  });

  test('hold what was written, in any order and with any overlap', async () => {
    const writes = fc.array(fc.record({ at: fc.nat(60), bytes: fc.uint8Array({ minLength: 1, maxLength: 40 }) }));
    const property = fc.asyncProperty(writes, async (steps) => {
      const { engine, disk, startPage } = setUp();
      const expected = Buffer.alloc(Math.max(0, ...steps.map(({ at, bytes }) => at + bytes.length)));
      steps.forEach(({ at, bytes }) => expected.set(bytes, at));
      startPage({
        async render(io) {
          const output = await io.create('out');
          for (const { at, bytes } of steps) await output.write(at, bytes);
        },
      });
      await engine.render(JOB);
      expect(disk.get('out')).toEqual(expected);
    });
    await fc.assert(property, { seed: 1 });
  });
});
