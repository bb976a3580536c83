import { ProblemError } from '@video-stamp/model';
import stored from '../../test/fixtures/self-test-v1.json';
import { values, write } from '../data/database';
import { selfTests } from '../data/selfTests';
import { engine } from '../platform/engine';
import { whileBusy } from '../platform/engineIdle';
import { selfTestStore } from './selfTest';

jest.mock('../platform/engine', () => ({ engine: { userAgent: jest.fn(), selfTest: jest.fn() } }));

const ALIGNED = { pixels: 'planes', encoder: 'aligned' };
const paths = () => selfTestStore.withPaths({}).paths;
const wait = (ms) => jest.advanceTimersByTimeAsync(ms);

async function launch(during = async () => {}) {
  const stop = selfTestStore.start();
  await during();
  await wait(20_000);
  stop();
}

beforeEach(async () => {
  await write(() => values.remove('self-test-v1'));
  engine.userAgent.mockResolvedValue(stored.report.userAgent);
  engine.selfTest.mockResolvedValue(stored.report);
  jest.useFakeTimers({ advanceTimers: true });
});
afterEach(() => jest.useRealTimers());

test('it runs once, and again for a new WebView', async () => {
  await launch();
  await launch();
  expect([engine.selfTest.mock.calls.length, paths()]).toEqual([1, ALIGNED]);
  engine.userAgent.mockResolvedValue('newer');
  await launch(() => wait(1000).then(() => expect(paths()).toBeUndefined()));
  expect(engine.selfTest).toHaveBeenCalledTimes(2);
});

test("the first stored format opens, and another version's report is made anew", async () => {
  await write(() => values.set('self-test-v1', stored));
  expect(await selfTests.last()).toEqual(stored);
  await launch();
  expect(engine.selfTest).toHaveBeenCalledTimes(1);
});

test('it waits for a pause, and gives way to a preview', async () => {
  engine.selfTest.mockImplementationOnce(
    (_, { signal }) =>
      new Promise((_, reject) => signal.addEventListener('abort', () => reject(new ProblemError('cancelled')))),
  );
  const preview = () => Promise.all([whileBusy(() => new Promise((done) => setTimeout(done, 9000))), wait(9000)]);
  await launch(async () => {
    await preview();
    expect(engine.selfTest).not.toHaveBeenCalled();
    await wait(4000);
    await preview();
    expect(engine.selfTest.mock.calls.map(([, { signal }]) => signal.aborted)).toEqual([true]);
  });
  expect(paths()).toEqual(ALIGNED);
});

test('one that kills the page is reported, and not tried again by itself', async () => {
  engine.selfTest.mockRejectedValue(new ProblemError('engine-stopped'));
  await launch();
  expect([engine.selfTest.mock.calls.length, await selfTests.last()]).toEqual([1, undefined]);
  expect(selfTestStore.text).toMatch(/did not finish.*engine-stopped/);
});
