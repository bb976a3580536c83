import { EMPTY_EDIT } from '@video-stamp/model';
import { files } from '../platform/files';
import { batches } from './batches';
import { missingSources } from './missing';
import { projects } from './projects';

const sourceAt = (uri, bytes = 1) => ({ uri, name: 'a.jpg', info: { kind: 'image', bytes, capture: null } });

async function makeBatch(id) {
  const sources = [0, 1, 2].map((index) => sourceAt(`projects/${id}/items/${index}.jpg`));
  for (const { uri } of sources) await files.write(uri, 'photo', 'utf8');
  const items = sources.map((source) => ({ name: source.name, source }));
  await projects.create({ id, type: 'timestamp', sources: [sources[0]], edit: EMPTY_EDIT, items });
  return batches.items(id);
}

test('removing originals spares each file whose export is not there', async () => {
  const items = await makeBatch('kept');
  const outputUri = 'projects/kept/outputs/0.jpg';
  await files.write(outputUri, 'stamped', 'utf8');
  await batches.setExports(
    new Map([
      [items[0].id, { status: 'done', outputUri }],
      [items[1].id, { status: 'done', outputUri: 'projects/kept/outputs/gone.jpg' }],
      [items[2].id, { status: 'failed', error: { code: 'no-space' } }],
    ]),
  );
  await projects.setState('kept', { status: 'done', outputUri });
  await projects.removeOriginals('kept');
  expect(await missingSources(await projects.find('kept'))).toEqual([{ ...items[0].source, removed: true }]);
  expect(await projects.exportedWithOriginals()).toEqual([]);
});

test('a typed time stays with a file that is found again, and never passes to another', async () => {
  const [same, other] = await makeBatch('found');
  const choices = { leftOut: false, adjustments: { time: { source: 'custom', customEpochMs: 5000 } } };
  await batches.saveEdit('found', EMPTY_EDIT, new Map([same, other].map(({ id }) => [id, choices])));
  const found = [same, other].map(({ source }, index) => [
    source.uri,
    sourceAt(`projects/found/originals/${index}.jpg`, index + 1),
  ]);
  await projects.replaceSources('found', new Map(found), EMPTY_EDIT);
  expect((await batches.items('found')).map(({ adjustments }) => adjustments)).toEqual([
    choices.adjustments,
    null,
    null,
  ]);
});
