import { afterEach, beforeEach, expect, test, vi } from 'vitest';
import { connectWorker } from './connectWorker';

beforeEach(() => void vi.useFakeTimers());
afterEach(() => void vi.useRealTimers());

const SOURCE = { uri: 'in', name: 'in' };
const minutes = (count) => vi.advanceTimersByTimeAsync(count * 60_000);

function setUp() {
  const listeners = {};
  const onLost = vi.fn();
  const worker = { postMessage() {}, addEventListener: (type, listener) => (listeners[type] = listener) };
  const engine = connectWorker(worker, { kind: 'http', baseUrl: '' }, onLost);
  const outcomeOf = (options) => engine.inspect(SOURCE, options).catch((error) => error.problem.code);
  return { onLost, outcomeOf, say: (message) => listeners.message({ data: JSON.stringify(message) }) };
}

test('a worker that says nothing for three minutes of a call is given up', async () => {
  const { onLost, outcomeOf } = setUp();
  await minutes(10);
  const outcome = outcomeOf();
  await minutes(2.9);
  expect(onLost).not.toHaveBeenCalled();
  await minutes(0.2);
  expect(await outcome).toBe('engine-stopped');
  expect(onLost).toHaveBeenCalledOnce();
});

test('a worker that is at work may take any time, and leaves no timer when it is done', async () => {
  const { onLost, outcomeOf, say } = setUp();
  const outcome = outcomeOf();
  for (let i = 0; i < 10; i++) await minutes(2).then(() => say({ type: 'working' }));
  say({ type: 'result', id: 0, result: 'done' });
  expect(await outcome).toBe('done');
  expect(onLost).not.toHaveBeenCalled();
  expect(vi.getTimerCount()).toBe(0);
});

test('cancelling and trying again does not give a hung worker more time', async () => {
  const { outcomeOf } = setUp();
  const controller = new AbortController();
  const first = outcomeOf({ signal: controller.signal });
  await minutes(2);
  controller.abort();
  await minutes(5);
  expect(await first).toBe('cancelled');
  const second = outcomeOf();
  await minutes(1.1);
  expect(await second).toBe('engine-stopped');
});
