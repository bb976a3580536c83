import { GifPlayhead } from './GifPlayhead';

test('it loops over the kept frames as a browser plays them, while the clock follows the file', () => {
  jest.useFakeTimers();
  const playhead = new GifPlayhead({ delaysMs: [500, 40, 0, 200, 70] });
  playhead.keep(1, 4);
  playhead.play();
  const seen = [39, 1, 99, 1, 199, 1].map((ms) => {
    jest.advanceTimersByTime(ms);
    playhead.frameShown(playhead.index);
    return `${playhead.index} at ${playhead.clockMs}`;
  });
  playhead.pause();
  jest.useRealTimers();
  expect(seen).toEqual(['1 at 500', '2 at 540', '2 at 540', '3 at 540', '3 at 540', '1 at 500']);
});
