import { DEFAULT_SLIDESHOW, EMPTY_EDIT } from '@video-stamp/model';
import { newProjectId, soundPath } from '../../data/paths';
import { projects } from '../../data/projects';
import { files } from '../../platform/files';
import { picker } from '../../platform/picker';
import { Search } from './Search';

jest.mock('../../platform/engine', () => ({ engine: { inspectSound: jest.fn() } }));
jest.mock('../../platform/picker', () => ({ picker: { sound: jest.fn() } }));

test.each([
  ['song.mp3', 90_000],
  ['jingle.mp3', 0],
])('with %s for the lost song.mp3, the music starts at %i ms', async (name, musicOffsetMs) => {
  const id = newProjectId();
  const sound = soundPath(id, 'song.mp3');
  const sources = ['a.jpg', 'b.jpg'].map((uri) => ({ uri, name: uri, info: { kind: 'image' } }));
  const slides = sources.map((source) => ({ id: newProjectId(), source, durationMs: 2000 }));
  const show = { slides, settings: { ...DEFAULT_SLIDESHOW, musicUri: sound, musicOffsetMs: 90_000 } };
  const project = await projects.create({ id, type: 'slideshow', sources, edit: EMPTY_EDIT, show });
  jest.spyOn(files, 'adopt').mockResolvedValue();
  picker.sound.mockResolvedValue({ name });

  await new Search(project, { sources: [], sound }, () => {}).findSound();

  const { settings } = (await projects.find(id)).show;
  expect(settings.musicUri).not.toBe(sound);
  expect(settings).toMatchObject({ musicUri: expect.stringContaining(name), musicOffsetMs });
});
