import type { Io } from '../context';
import { DeviceFault } from './fault';
import { pulse } from './pulse';

const TICK_MS = 250;
/** A tick that comes later than this found the app suspended, or the thread at work in a wasm codec. */
const LATE_MS = 100;

/** A decoder may work through a full queue of packets before a trim's first picture. */
const PATIENCE_MS = { encoder: 10_000, decoder: 20_000, sound: 20_000 };
type Codec = keyof typeof PATIENCE_MS;

type Wait = { codec: Codec; idleMs: number; reject(fault: DeviceFault): void };

const waits = new Set<Wait>();
let transfers = 0;
let isTicking = false;

function tickSoon(): void {
  const due = Date.now() + TICK_MS;
  isTicking = true;
  setTimeout(() => {
    const wasIdle = transfers === 0 && Date.now() - due < LATE_MS;
    for (const wait of wasIdle ? waits : []) {
      wait.idleMs += TICK_MS;
      if (wait.idleMs < PATIENCE_MS[wait.codec]) continue;
      waits.delete(wait);
      wait.reject(new DeviceFault(wait.codec, 'codec-stalled'));
    }
    isTicking = false;
    if (waits.size > 0) tickSoon();
  }, TICK_MS);
}

/** Says that a codec of this kind has taken or given a packet. */
export function signOfLife(codec: Codec): void {
  pulse();
  for (const wait of waits) if (wait.codec === codec) wait.idleMs = 0;
}

/** Rejects if a codec's `work` stalls. Only time in which the engine had nothing else to do or to wait for counts. */
export function watch<Result>(codec: Codec, work: Promise<Result>): Promise<Result> {
  return new Promise((resolve, reject) => {
    const wait = { codec, idleMs: 0, reject };
    waits.add(wait);
    if (!isTicking) tickSoon();
    work.finally(() => waits.delete(wait)).then(resolve, reject);
  });
}

export async function* watchEach<Item>(codec: Codec, items: AsyncIterable<Item>): AsyncGenerator<Item> {
  const iterator = items[Symbol.asyncIterator]();
  let isWaiting = false;
  try {
    for (;;) {
      isWaiting = true;
      const step = await watch(codec, iterator.next());
      isWaiting = false;
      if (step.done) return;
      yield step.value;
    }
  } finally {
    const ended = iterator.return?.();
    // A generator that is stuck never answers.
    if (isWaiting) ended?.catch(() => {});
    else await ended;
  }
}

function transfer<Result>(work: Promise<Result>): Promise<Result> {
  pulse();
  transfers++;
  return work.finally(() => transfers--);
}

/** The same files. While one is read or written, no codec is blamed for the wait. */
export const withWatchedTransfers = (io: Io): Io => ({
  ...io,
  async open(uri) {
    const file = await transfer(io.open(uri));
    return { ...file, read: (start, end, room) => transfer(file.read(start, end, room)) };
  },
  async create(uri) {
    const file = await io.create(uri);
    return {
      ...file,
      write: (position, bytes) => transfer(file.write(position, bytes)),
      appendFrom: (source, pieces) => transfer(file.appendFrom(source, pieces)),
    };
  },
  asset: (name) => transfer(io.asset(name)),
});
