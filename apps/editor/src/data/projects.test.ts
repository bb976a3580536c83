import { DEFAULT_TIMESTAMP, EMPTY_EDIT } from '@video-stamp/model';
import { waitFor } from '@testing-library/react-native';
import { disk } from '../../test/doubles/disk';
import removed from '../../test/fixtures/removed-original-v1.json';
import { files } from '../platform/files';
import { table, values, write } from './database';
import { newProjectId, outputPath, projectFolder, soundPath, sourcePath } from './paths';
import { projects } from './projects';

const INFO = { kind: 'image', codec: 'jpeg', width: 4, height: 3, bytes: 5, capture: null, hasLocation: false };
const EDIT = { ...EMPTY_EDIT, overlays: [DEFAULT_TIMESTAMP] };

async function put(path) {
  await files.adopt({ uri: disk.cacheCopy('bytes'), name: 'a.jpg' }, path);
  return path;
}

async function create() {
  const id = newProjectId();
  const sources = [{ uri: await put(sourcePath(id, 'a.jpg')), name: 'a.jpg', info: INFO }];
  return projects.create({ id, type: 'timestamp', sources, edit: EMPTY_EDIT });
}

const exportOf = (id) => put(outputPath(id, 'a', 'jpg'));
const stateOf = async (id) => (await projects.find(id)).state;

function watched() {
  const seen = { list: [] };
  const stop = projects.watch((list) => (seen.list = list.flatMap(({ read }) => read() ?? [])));
  return Object.assign(seen, { stop });
}

afterEach(async () => {
  jest.restoreAllMocks();
  for (const { id } of await table('projects').all()) await projects.remove(id);
});

test('a failure keeps its reason until the next edit', async () => {
  const { id } = await create();
  const failed = { status: 'failed', problem: { code: 'encoder-failed', values: { detail: `"it's" broken` } } };
  await projects.setState(id, failed);
  expect(await stateOf(id)).toEqual(failed);

  await projects.saveEdit(id, EDIT);
  expect(await projects.find(id)).toMatchObject({ edit: EDIT, state: { status: 'draft' } });
});

test('an edit that could not be read back is refused, and the last one stays', async () => {
  const { id } = await create();
  const broken = { ...EDIT, overlays: [{ ...DEFAULT_TIMESTAMP, anchor: 9 }] };
  await expect(projects.saveEdit(id, broken)).rejects.toMatchObject({ problem: { code: 'invalid-edit' } });
  expect((await projects.find(id)).edit).toEqual(EMPTY_EDIT);
});

test('the list follows each change, with the latest first', async () => {
  let now = 1_700_000_000_000;
  jest.spyOn(Date, 'now').mockImplementation(() => (now += 1));
  const seen = watched();
  const shows = (...ids) => waitFor(() => expect(seen.list.map(({ id }) => id)).toEqual(ids));
  const [a, b] = [await create(), await create()];
  await shows(b.id, a.id);
  await projects.saveEdit(a.id, EDIT);
  await shows(a.id, b.id);
  await projects.remove(a.id);
  await shows(b.id);
  seen.stop();
  expect(await files.list('projects')).toEqual([b.id]);
});

test('a late save does not bring a deleted project back', async () => {
  const { id } = await create();
  await projects.remove(id);
  await projects.saveEdit(id, EDIT);
  expect(await projects.find(id)).toBeNull();
});

test('an export is removed only when a newer one is done', async () => {
  const { id } = await create();
  const first = await exportOf(id);
  await projects.setState(id, { status: 'done', outputUri: first });
  await projects.setState(id, { status: 'exporting' });
  const second = await exportOf(id);
  expect(await files.exists(first)).toBe(true);

  await projects.setState(id, { status: 'done', outputUri: second });
  expect([await files.exists(first), await files.exists(second)]).toEqual([false, true]);
});

test('recovery returns a cut-off export to draft, and clears only what nothing owns', async () => {
  const { id, sources } = await create();
  const finished = await exportOf(id);
  await projects.setState(id, { status: 'done', outputUri: finished });
  await projects.setState(id, { status: 'exporting' });
  const partial = await exportOf(id);
  const orphan = await put(`${projectFolder('abandoned')}/source.jpg`);

  await projects.recover();
  expect(await stateOf(id)).toEqual({ status: 'draft' });
  const there = await Promise.all([sources[0].uri, finished, partial, orphan].map(files.exists));
  expect(there).toEqual([true, true, false, false]);
});

test.each([
  { edit_json: '{"ver' },
  { edit_json: '{"version":99}' },
  { source_uris: '[]' },
  { source_details_json: '[]' },
])('a row with %j hides no other, and keeps its files', async (damage) => {
  jest.spyOn(console, 'warn').mockImplementation(() => {});
  const [good, bad] = [await create(), await create()];
  await write(async () => (await table('projects').find(bad.id)).update((row) => row.assign(damage)));

  await projects.recover();
  const seen = watched();
  await waitFor(() => expect(seen.list).toEqual([good]));
  seen.stop();
  expect(await projects.find(bad.id)).toBeNull();
  expect(await files.exists(bad.sources[0].uri)).toBe(true);
});

test("recovery clears an opened project's unused sound, and looks into no other folder", async () => {
  const [opened] = [await create(), await create()];
  const [used, unused] = [await put(soundPath(opened.id, 'a.mp3')), await put(soundPath(opened.id, 'b.mp3'))];
  await projects.noteOpened(opened.id);
  await projects.saveEdit(opened.id, { ...EDIT, audioUri: used });
  const list = jest.spyOn(files, 'list');

  await projects.recover();
  expect(await Promise.all([used, unused].map(files.exists))).toEqual([true, false]);
  expect(list.mock.calls.flat().filter((path) => !path.includes(opened.id))).toEqual(['projects']);
});

test('an original is removed only when its export is done and there', async () => {
  const { id, sources } = await create();
  const survives = () => projects.removeOriginals(id).then(() => files.exists(sources[0].uri));
  expect(await survives()).toBe(true);
  await projects.setState(id, { status: 'done', outputUri: outputPath(id, 'lost', 'jpg') });
  expect(await survives()).toBe(true);
  await projects.setState(id, { status: 'done', outputUri: await exportOf(id) });
  expect(await projects.exportedWithOriginals()).toEqual([id]);
  expect(await survives()).toBe(false);
  expect(await projects.exportedWithOriginals()).toEqual([]);
});

test('a stored project whose original was removed opens with its export', async () => {
  const { id, ...columns } = removed.project;
  await write(async () => {
    await table('projects').insert(id, columns);
    for (const [key, value] of Object.entries(removed.values)) await values.set(key, value);
  });
  const paths = [await put(columns.output_uri), await exportOf(id)];
  await projects.recover();
  expect(await projects.find(id)).toMatchObject({ sources: [{ removed: true }], state: { status: 'done' } });
  expect(await Promise.all(paths.map(files.exists))).toEqual([true, false]);
});
