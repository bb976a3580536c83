import { EMPTY_EDIT } from '@video-stamp/model';
import { EditorStore } from '../../editing/EditorStore';
import { playheadFor } from '../../editing/stage/usePlayhead';
import { VideoStore } from './VideoStore';

jest.mock('../../platform/engine', () => ({
  engine: {
    async frameSpan({ atMs }) {
      const start = Math.floor((atMs + 2) / 100) * 100;
      return { start, end: start + 100 };
    },
  },
}));

const answered = () => new Promise((resolve) => setTimeout(resolve));

function open() {
  const info = { kind: 'video', durationMs: 4000, frameRate: 10 };
  const project = { id: 'p', sources: [{ uri: 'source.mp4', info }], edit: EMPTY_EDIT };
  return new VideoStore(new EditorStore(project, { saveEdit: async () => {} }), info, playheadFor(info));
}

test('a handle lands on a frame though the user has moved on, and the playhead stays where they put it', async () => {
  const video = open();
  video.drag('start', 1130);
  video.drop('start');
  video.drag('end', 2980);
  video.drop('end');
  video.playhead.seek(2000);
  await answered();
  expect(video.stretch).toMatchObject({ start: 1100, end: 3000 });
  expect(video.playhead.atMs).toBe(2000);
});

test('steps that come faster than the engine answers all count', async () => {
  const video = open();
  for (const by of [-1, -1, -1, 1]) video.step('end', by);
  await answered();
  expect(video.stretch.end).toBe(3800);
});
