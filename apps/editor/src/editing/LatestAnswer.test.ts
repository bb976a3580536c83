import { ProblemError } from '@video-stamp/model';
import { LatestAnswer } from './LatestAnswer';

function setUp() {
  const calls = [];
  const latest = new LatestAnswer(
    (request) => new Promise((resolve, reject) => calls.push({ request, resolve, reject })),
  );
  const end = async (how, value) => {
    calls.at(-1)[how](value);
    await new Promise((done) => setTimeout(done));
  };
  return { latest, sent: () => calls.map(({ request }) => request), end };
}

test('requests that were passed over are never sent, and each answer shows until the next', async () => {
  const { latest, sent, end } = setUp();
  for (const request of ['1', '2', '3']) latest.want([request]);
  await end('resolve', 'one');
  expect(latest.answer).toEqual({ request: 1, result: 'one' });
  await end('resolve', 'three');
  expect(latest.answer.result).toBe('three');
  expect(sent()).toEqual([1, 3]);
});

test('an answer fetched ahead is not shown early, and is shown at once when it is due', async () => {
  const { latest, end } = setUp();
  latest.want(['1', '2']);
  await end('resolve', 'one');
  await end('resolve', 'two');
  expect(latest.answer.result).toBe('one');
  latest.want(['2', '3']);
  expect(latest.answer.result).toBe('two');
});

test('a failure takes the old answer away until a retry succeeds', async () => {
  const { latest, end } = setUp();
  latest.want(['1']);
  await end('resolve', 'one');
  latest.want(['2']);
  await end('reject', new ProblemError('engine-stopped'));
  expect([latest.answer, latest.problem]).toEqual([null, { code: 'engine-stopped' }]);
  latest.retry();
  await end('resolve', 'two');
  expect([latest.answer.result, latest.problem]).toEqual(['two', null]);
});
