import { waitFor } from '@testing-library/react-native';
import { DEFAULT_TIMESTAMP, EMPTY_EDIT, instant, ProblemError } from '@video-stamp/model';
import { beFree, bePro } from '../../../test/doubles/user';
import { write } from '../../data/database';
import { newProjectId } from '../../data/paths';
import { projects } from '../../data/projects';
import { engine } from '../../platform/engine';
import { files } from '../../platform/files';
import { gallery } from '../../platform/gallery';
import { ExportStore } from './ExportStore';

jest.mock('../../platform/engine', () => ({ engine: { render: jest.fn() } }));
jest.mock('../../platform/gallery', () => ({ gallery: { save: jest.fn(), canShare: async () => true } }));

const capture = { moment: instant(1709647620000), source: 'embedded', doubts: [] };
const info = {
  kind: 'image',
  codec: 'jpeg',
  width: 40,
  height: 30,
  bytes: 9,
  hasLocation: false,
  mayBeTransparent: false,
};

async function openStore(known = capture) {
  const sources = [{ uri: 'source.jpg', name: 'site.jpg', info: { ...info, capture: known } }];
  const edit = { ...EMPTY_EDIT, overlays: [DEFAULT_TIMESTAMP] };
  return new ExportStore(await projects.create({ id: newProjectId(), type: 'timestamp', sources, edit }));
}

/** Starts an export whose render the test ends by hand. */
const start = (store) =>
  new Promise((started) => {
    engine.render.mockImplementationOnce(
      (job, { onProgress }) =>
        new Promise((resolve, reject) => {
          const finish = () => (resolve({ outputUri: job.output.uri, bytes: 9, notices: [] }), ended);
          started({ job, onProgress, finish, fail: (code) => (reject(new ProblemError(code)), ended) });
        }),
    );
    const ended = store.start();
  });

const storedState = async (store) => (await projects.find(store.project.id)).state;

beforeEach(() => gallery.save.mockResolvedValue('saved'));

test('the job carries the time that was read at import', async () => {
  const { job } = await start(await openStore());
  expect(job).toMatchObject({
    sources: [{ name: 'site.jpg', capture }],
    allowModified: true,
    output: { format: 'jpg' },
  });
});

test("a free user's job is capped and marked, and the choice that was locked holds once Pro is bought", async () => {
  await beFree();
  const store = await openStore();
  store.choose({ resolution: '1080p' });
  const free = await start(store);
  expect(free.job).toMatchObject({ export: { resolution: '720p' }, edit: { appMark: true } });
  await free.finish();
  expect((await projects.find(store.project.id)).edit).not.toHaveProperty('appMark');

  await bePro();
  const { job } = await start(store);
  expect(job.export.resolution).toBe('1080p');
  expect(job.edit).not.toHaveProperty('appMark');
});

test('a file with no time at all cannot be exported with its own', async () => {
  expect((await openStore()).lacksTime).toBe(false);
  expect((await openStore(null)).lacksTime).toBe(true);
});

test.each([
  ['finishes', (render) => render.finish(), 1],
  ['fails', (render) => render.fail('cancelled'), 0],
])('a cancelled job that later %s does not touch the next one', async (_, end, removals) => {
  const remove = jest.spyOn(files, 'remove');
  const store = await openStore();
  const cancelled = await start(store);
  store.cancel();
  const running = await start(store);
  running.onProgress(0.2);

  cancelled.onProgress(0.9);
  await end(cancelled);

  expect([store.state.status, store.figures.progress]).toEqual(['exporting', 0.2]);
  expect(await storedState(store)).toEqual({ status: 'exporting' });
  expect(gallery.save).not.toHaveBeenCalled();
  expect(remove.mock.calls).toEqual(Array(removals).fill([cancelled.job.output.uri]));
});

test('a cancel that comes while a second export is being stored leaves the project an export', async () => {
  const store = await openStore();
  const exportTo = async ({ job, finish }) => {
    await files.write(job.output.uri, 'picture', 'utf8');
    await finish();
  };
  await exportTo(await start(store));
  const second = await start(store);
  const { setState } = projects;
  const writes = [];
  jest.spyOn(projects, 'setState').mockImplementation((...call) => {
    writes.push(setState(...call));
    store.cancel();
    return Promise.all(writes);
  });
  await exportTo(second);
  projects.setState.mockRestore();
  expect(await storedState(store)).toEqual({ status: 'done', outputUri: second.job.output.uri });
  expect(await files.exists(second.job.output.uri)).toBe(true);
});

test('a denied save keeps the export, which can be saved again', async () => {
  gallery.save.mockResolvedValueOnce('denied');
  const store = await openStore();
  const { job, finish } = await start(store);
  await finish();
  expect(store.state.delivery.status).toBe('denied');
  expect(await storedState(store)).toEqual({ status: 'done', outputUri: job.output.uri });

  await store.state.delivery.save();
  expect(store.state.delivery.status).toBe('saved');
  expect(gallery.save).toHaveBeenLastCalledWith({ path: job.output.uri, mimeType: 'image/jpeg' });
});

test.each(['interrupted', 'engine-stopped'])('after %s the project is a draft, and Retry exports it', async (code) => {
  const store = await openStore();
  await (await start(store)).fail(code);
  expect(store.state).toMatchObject({ status: 'failed', problem: { code } });
  await write(async () => {});
  expect(await storedState(store)).toEqual({ status: 'draft' });
  await (await start(store)).finish();
  expect((await storedState(store)).status).toBe('done');
});

test.each([
  ['fails', (render) => render.fail('no-space'), 'failed'],
  ['is cut off by a kill', () => projects.recover(), 'exporting'],
])('a second export that %s leaves the project its first', async (_, end, shown) => {
  const store = await openStore();
  const { job, finish } = await start(store);
  await files.write(job.output.uri, 'picture', 'utf8');
  await finish();
  const second = await start(store);
  expect((await projects.exporting()).map(({ id }) => id)).toContain(store.project.id);
  await end(second);
  await waitFor(async () => expect(await storedState(store)).toEqual({ status: 'done', outputUri: job.output.uri }));
  expect([store.state.status, await files.exists(job.output.uri)]).toEqual([shown, true]);
});
