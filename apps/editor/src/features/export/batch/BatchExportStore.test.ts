import { DEFAULT_TIMESTAMP, embedded, EMPTY_EDIT, instant, parseEdit, ProblemError } from '@video-stamp/model';
import { Asset } from 'expo-media-library';
import { shareAsync } from 'expo-sharing';
import { when } from 'mobx';
import Share from 'react-native-share';
import { disk } from '../../../../test/doubles/disk';
import { phone } from '../../../../test/doubles/phone';
import { beFree } from '../../../../test/doubles/user';
import storedQueue from '../../../../test/fixtures/batch-queue-v3.json';
import { hasResult } from '../../../components/projects/describe';
import { batches } from '../../../data/batches';
import { batchQueue } from '../../../data/batchQueue';
import { newProjectId, outputsFolder } from '../../../data/paths';
import { projects } from '../../../data/projects';
import { engine } from '../../../platform/engine';
import { files } from '../../../platform/files';
import { BatchExportStore } from './BatchExportStore';

jest.mock('../../../platform/engine', () => ({ engine: { render: jest.fn(), sha256: async ({ uri }) => `#${uri}` } }));

const info = { kind: 'image', codec: 'jpeg', width: 4000, height: 3000, bytes: 9, capture: embedded(instant(17e11)) };
const edit = (style = {}) => ({
  ...EMPTY_EDIT,
  overlays: [{ ...DEFAULT_TIMESTAMP, style: { ...DEFAULT_TIMESTAMP.style, ...style } }],
});
const names = () => phone.gallery.map(({ name }) => name).sort();
const jobs = () => engine.render.mock.calls.map(([job]) => job);
const rendered = () => jobs().map(({ sources }) => sources[0].name);
const ABC = ['a-stamped.jpg', 'b-stamped.jpg', 'c-stamped.jpg'];

async function render({ sources, output, edit }) {
  await files.write(output.uri, `${sources[0].name} ${edit.overlays[0].style.color}`, 'utf8');
  return { outputUri: output.uri, bytes: 9, notices: [] };
}

async function create(picked = ['a.jpg', 'b.jpg', 'c.jpg'], style = {}) {
  const items = picked.map((name, index) =>
    name === 'broken.jpg'
      ? { name, source: null, problem: { code: 'damaged-file' } }
      : { name, source: { uri: `items/${index}`, name, info } },
  );
  for (const { source } of items) if (source) await files.write(source.uri, 'original', 'utf8');
  const id = newProjectId();
  await projects.create({ id, type: 'timestamp', sources: [items[0].source], edit: edit(style), items });
  return id;
}

async function open(id) {
  const store = await BatchExportStore.open(await projects.find(id), new AbortController().signal);
  await when(() => store.activity === null);
  return store;
}

async function exported(id) {
  const store = await open(id);
  await store.start();
  return store;
}

/** Leaves on disk what a kill would, at the moment when `run` calls `snapshot`. */
async function killedAt(id, run) {
  let rows, queue;
  await run(async () => ([rows, queue] = [await batches.items(id), await batchQueue.find(id)]));
  await batches.setExports(new Map(rows.map((item) => [item.id, item.export])));
  await batchQueue.save(id, queue);
  await projects.setState(id, { status: 'exporting' });
  await projects.recover();
  engine.render.mockClear().mockImplementation(render);
}

beforeEach(() => engine.render.mockImplementation(render));
afterEach(() => jest.restoreAllMocks());

test('each file reaches the gallery once under its own name, and all are shared with the report', async () => {
  const id = await create(['a.jpg', 'broken.jpg', 'a.jpg', 'Café #1.heic']);
  const store = await exported(id);
  expect(names()).toEqual(['Café _1-stamped.jpg', 'a-stamped-2.jpg', 'a-stamped.jpg']);
  expect(jobs().map(({ counter, language }) => [counter.number, counter.total, language])).toEqual(
    [1, 2, 3].map((number) => [number, 3, 'en']),
  );
  await store.sendAll();
  const shared = Share.open.mock.calls[0][0].urls.map(disk.read);
  expect(shared.slice(0, 3)).toEqual(['a.jpg #ffffff', 'a.jpg #ffffff', 'Café #1.heic #ffffff']);
  expect(shared[3]).toMatch(/\r\nbroken\.jpg,,failed,.*damaged/);
  await store.sendReport();
  expect([disk.read(shareAsync.mock.calls[0][0]), shareAsync.mock.calls[0][1]]).toEqual([
    shared[3],
    { mimeType: 'text/csv' },
  ]);

  const again = await open(id);
  expect(again.step).toBe('result');
  await again.start();
  expect([jobs().length, phone.gallery.length]).toEqual([3, 3]);
});

test('Free limits apply to every file', async () => {
  await beFree();
  await exported(await create());
  expect(jobs().map((job) => [job.export.resolution, job.edit.appMark])).toEqual(Array(3).fill(['720p', true]));
});

test('a bad file stops no other, and Retry exports it alone', async () => {
  const id = await create();
  engine.render.mockRejectedValueOnce(new ProblemError('no-space'));
  const store = await exported(id);
  expect([names(), (await projects.find(id)).state.status]).toEqual([ABC.slice(1), 'failed']);
  expect([hasResult(await projects.find(id)), (await open(id)).step]).toEqual([true, 'result']);
  await store.retry();
  expect([names(), rendered().slice(3), (await projects.find(id)).state.status]).toEqual([ABC, ['a.jpg'], 'done']);
});

test('Cancel keeps what is finished, fails nothing, and does not resume by itself', async () => {
  const id = await create();
  const store = await open(id);
  engine.render.mockImplementation(async (job) => {
    const result = await render(job);
    if (job.sources[0].name !== 'c.jpg') return result;
    store.cancel();
    throw new ProblemError('cancelled');
  });
  await store.start();
  const again = await open(id);
  expect(again.batch.rows.map(({ status }) => status)).toEqual(['done', 'done', 'waiting']);
  expect([again.step, (await projects.find(id)).state.status]).toEqual(['options', 'draft']);
  engine.render.mockImplementation(render);
  await again.start();
  expect(names()).toEqual(ABC);
});

test('a kill after the gallery has taken a file makes no duplicate, and the rest resume with the same options', async () => {
  const id = await create();
  await killedAt(id, async (snapshot) => {
    const store = await open(id);
    store.choose({ quality: 'low' });
    engine.render.mockImplementation(async (job, { signal }) => {
      if (job.sources[0].name === 'a.jpg') return render(job);
      await new Promise((stop) => signal.addEventListener('abort', stop));
      throw new ProblemError('cancelled');
    });
    const save = Asset.create;
    jest.spyOn(Asset, 'create').mockImplementationOnce(async (uri) => {
      await save(uri);
      await snapshot();
      store.cancel();
    });
    await store.start();
    await files.write(`${outputsFolder(id)}/1/b-stamped.jpg`, 'partial', 'utf8');
  });
  expect([await files.list(outputsFolder(id)), await batchQueue.interrupted()]).toEqual([['0'], id]);

  const store = await open(id);
  expect(jobs().map((job) => job.export.quality)).toEqual(['low', 'low']);
  expect([names(), await batchQueue.interrupted()]).toEqual([ABC, undefined]);
  expect(store.batch.rows.map(({ phase }) => phase)).toEqual(['unsure', 'done', 'done']);
  await store.save(store.batch.tasks.slice(0, 1));
  expect(store.batch.rows[0].phase).toBe('done');
});

test('a stored queue resumes, and passes over a file at which the app has died again and again', async () => {
  const id = await create();
  await projects.saveEdit(id, storedQueue.queue.recipe.edit);
  await batchQueue.save(id, storedQueue.queue);
  const [first] = await batches.items(id);
  await files.write(storedQueue.item.outputUri, 'a', 'utf8');
  await batches.setExports(new Map([[first.id, storedQueue.item]]));
  const store = await open(id);
  expect(store.batch.rows.map(({ status }) => status)).toEqual(['done', 'failed', 'done']);
  expect(jobs().map((job) => [job.sources[0].name, job.export.resolution, job.language])).toEqual([
    ['c.jpg', '1080p', 'de'],
  ]);
});

test('a stored copy that is called stamped though it shows no time is kept, and can be saved', async () => {
  const id = await create(['a.jpg']);
  const { queue, item } = storedQueue;
  const marked = parseEdit({ overlays: [{ kind: 'watermark', text: 'Shop' }] });
  await projects.saveEdit(id, marked);
  await batchQueue.save(id, { recipe: { ...queue.recipe, edit: marked }, running: true });
  const [first] = await batches.items(id);
  await files.write(item.outputUri, 'a', 'utf8');
  const record = { ...item.record, offered: false };
  await batches.setExports(new Map([[first.id, { ...item, delivered: false, record }]]));
  await open(id);
  expect([rendered(), names()]).toEqual([[], ['a-stamped.jpg']]);
});

test('a refused gallery loses nothing, and saving again saves each file once', async () => {
  phone.answers.write = 'denied';
  const store = await exported(await create());
  expect([store.denied, store.unsaved.length, names()]).toEqual([true, 3, []]);
  phone.answers.write = 'granted';
  jest.spyOn(Asset, 'create').mockRejectedValueOnce(new Error('full'));
  await store.save();
  expect([store.problem.code, store.unsaved.length]).toEqual(['unexpected', 3]);
  await store.save();
  expect([store.denied, store.problem, names(), jobs().length]).toEqual([false, null, ABC, 3]);
});

test('after the edit changes no old output is left, even if the new export fails', async () => {
  const id = await create();
  await exported(id);
  await batches.saveEdit(id, edit({ color: '#ff0000' }), new Map());
  expect((await open(id)).step).toBe('options');
  engine.render.mockRejectedValueOnce(new ProblemError('no-space'));
  await (await exported(id)).sendAll();
  expect(Share.open.mock.calls[0][0].urls.slice(0, -1).map(disk.read)).toEqual(['b.jpg #ff0000', 'c.jpg #ff0000']);
});

test.each([
  [{}, ['c.jpg']],
  [{ showCounter: true }, ['b.jpg', 'c.jpg']],
])('with %j, leaving out one file and adjusting another makes only %j again', async (style, again) => {
  const id = await create(undefined, style);
  await exported(id);
  const [a, , c] = await batches.items(id);
  const choices = [
    [a.id, { leftOut: true, adjustments: null }],
    [c.id, { leftOut: false, adjustments: { clock: { shiftMs: 1000 } } }],
  ];
  await batches.saveEdit(id, edit(style), new Map(choices));
  await exported(id);
  expect([rendered().slice(3), (await files.list(outputsFolder(id))).sort()]).toEqual([again, ['1', '2']]);
});

test.each([
  ['removed', (id) => projects.removeOriginals(id)],
  ['lost', () => files.remove('items/1')],
])('outputs whose originals have been %s are not thrown away for a new export', async (_, lose) => {
  const id = await create();
  await exported(id);
  await lose(id);
  const store = await open(id);
  store.choose({ quality: 'low' });
  await store.start();
  expect([store.problem, (await files.list(outputsFolder(id))).length]).toEqual([{ code: 'source-missing' }, 3]);
  expect((await open(id)).batch.having('done')).toHaveLength(3);
});

const failing = (name, code) =>
  engine.render.mockImplementation((job) =>
    job.sources[0].name >= name && !job.allowLowerResolution ? Promise.reject(new ProblemError(code)) : render(job),
  );

test.each([
  ['interrupted', 'waiting', 'start'],
  ['engine-stopped', 'failed', 'retry'],
])('after %s the batch is a draft, and Retry exports the rest', async (code, status, retry) => {
  const id = await create();
  failing('b.jpg', code);
  const store = await exported(id);
  expect(store.batch.rows.map((row) => row.status)).toEqual(['done', status, status]);
  expect((await projects.find(id)).state.status).toBe('draft');
  engine.render.mockClear().mockImplementation(render);
  await store[retry]();
  expect([names(), rendered(), (await projects.find(id)).state.status]).toEqual([ABC, ['b.jpg', 'c.jpg'], 'done']);
});

test('a lower resolution is asked for once, at the end, and used only with consent', async () => {
  failing('b.jpg', 'needs-lower-resolution');
  const store = await exported(await create());
  expect([store.asksToLower, store.tooLarge.length]).toEqual([true, 2]);
  store.refuseToLower();
  await store.retry();
  expect([store.asksToLower, names()]).toEqual([true, ABC.slice(0, 1)]);
  await store.retry({ allowLowerResolution: true });
  expect([store.asksToLower, names()]).toEqual([false, ABC]);
});

test('a file whose engine stops under it is tried once more', async () => {
  engine.render.mockRejectedValueOnce(new ProblemError('engine-stopped'));
  await exported(await create());
  expect([names(), rendered().sort()]).toEqual([ABC, ['a.jpg', 'a.jpg', 'b.jpg', 'c.jpg']]);
});
