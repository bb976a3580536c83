import { Playhead } from './Playhead';

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

/** Plays for `ms` beside an engine that takes `frameMs` for each frame. */
function playFor(playhead, ms, frameMs) {
  playhead.play();
  for (let elapsed = 0; elapsed < ms; elapsed += frameMs) {
    const asked = playhead.atMs;
    jest.advanceTimersByTime(frameMs);
    playhead.frameShown(asked);
  }
}

test("the engine's frames keep real time by dropping some", () => {
  const playhead = new Playhead(10_000, false);
  playFor(playhead, 4000, 200);
  expect(Math.abs(playhead.atMs - 4000)).toBeLessThan(40);
});

test('the playhead waits for an engine that is too slow, and the stamp stays with the picture', () => {
  const playhead = new Playhead(10_000, false);
  playhead.play();
  jest.advanceTimersByTime(5000);
  expect(playhead).toMatchObject({ atMs: 500, shownMs: 0, playing: true });
});

test('it stops at the end, and starts again from the first frame', () => {
  const playhead = new Playhead(1000, false);
  playFor(playhead, 2000, 100);
  expect(playhead).toMatchObject({ shownMs: 1000, playing: false });
  playhead.play();
  jest.advanceTimersByTime(300);
  expect(playhead).toMatchObject({ atMs: 0, playing: true });
});

test('it plays a trim at its speed, and stops on the last kept frame with the clock at the end', () => {
  const playhead = new Playhead(10_000, false);
  playhead.keepTo({ start: 2000, end: 6000, speed: 2 });
  playhead.frameShown(playhead.atMs);
  playFor(playhead, 1000, 100);
  expect(Math.abs(playhead.atMs - 4000)).toBeLessThan(70);
  playFor(playhead, 1500, 100);
  expect(playhead).toMatchObject({ shownMs: 5997, clockMs: 6000, outputMs: 2000, playing: false });
  playhead.play();
  expect(playhead.atMs).toBe(2000);
});
