import { itemEdit, parseTemplateFile, stampClock } from '@video-stamp/model';
import storedBatch from '../../test/fixtures/batch-v3.json';
import stored from '../../test/fixtures/database-v1.json';
import storedSettings from '../../test/fixtures/settings-v2.json';
import storedDrafts from '../../test/fixtures/drafts-v1.json';
import exportingAgain from '../../test/fixtures/exporting-again-v3.json';
import templateFile from '../../test/fixtures/template-v1.json';
import storedTemplates from '../../test/fixtures/templates-v1.json';
import { files } from '../platform/files';
import { batches } from './batches';
import { table, values, write } from './database';
import { drafts } from './drafts';
import { projects } from './projects';
import { migrations, schema } from './schema';
import { settings } from './settings';
import { templates } from './templates';

// A fixture is what its version left on users' devices, so it never changes. A later format adds its own.
const [video, photo, slideshow] = stored.projects;

const stampOf = ({ edit, sources }, at) =>
  stampClock(edit.overlays[0].style, sources[0].info.capture, () => -300).textAt(at);

beforeAll(() =>
  write(async () => {
    for (const [name, rows] of [{ ...stored, ...storedTemplates, ...storedSettings }, storedBatch].flatMap(
      Object.entries,
    )) {
      for (const { id, ...columns } of rows) await table(name).insert(id, columns);
    }
  }),
);

test('a finished video opens with its source, its stamp and its export', async () => {
  const project = await projects.find(video.id);
  expect(project).toMatchObject({
    sources: [{ uri: `projects/${video.id}/source.mov`, name: 'IMG_0042.MOV', info: { durationMs: 9000 } }],
    edit: JSON.parse(video.edit_json),
    state: { status: 'done', outputUri: video.output_uri },
    createdAt: video.created_at,
    updatedAt: video.updated_at,
  });
  expect(stampOf(project, 3000)).toBe('2024-03-05 14:07:03');
});

test('a failed photo opens with its typed time and its reason', async () => {
  const project = await projects.find(photo.id);
  expect(project.state).toEqual({ status: 'failed', problem: { code: 'no-space' } });
  expect(stampOf(project, 0)).toBe('05/03/2024 14:07 GMT');
});

test('a slideshow opens with its slides in order and its settings, and leaves no row when it is deleted', async () => {
  const { show } = await projects.find(slideshow.id);
  expect(show.slides.map(({ source, durationMs }) => [source.name, durationMs])).toEqual([
    ['Gate.jpg', 3000],
    ['Yard.jpg', 500],
  ]);
  expect(show.settings).toEqual({
    aspect: 'r4_3',
    letterboxColor: '#ffffff',
    musicUri: stored.slideshow_settings[0].music_uri,
    musicOffsetMs: 1500,
    musicLoop: true,
    fadeOut: false,
  });
  await projects.remove(slideshow.id);
  expect([await table('slides').all(), await table('slideshow_settings').all()]).toEqual([[], []]);
});

test('a batch opens with each file and its own time, and leaves no row when it is deleted', async () => {
  const { id, edit, batchSize } = await projects.find(storedBatch.projects[0].id);
  const [adjusted, broken, leftOut] = await batches.items(id);
  const stampOfItem = ({ source, adjustments }) =>
    stampOf({ edit: itemEdit(edit, adjustments, source.info), sources: [source] }, 0);
  expect([adjusted, leftOut].map(stampOfItem)).toEqual(['2024-03-01 00:00:00 GMT', '2024-03-05 14:07:00']);
  expect([batchSize, broken.name, broken.problem, leftOut.leftOut]).toEqual([
    3,
    'Broken.jpg',
    { code: 'no-space' },
    true,
  ]);
  await projects.remove(id);
  expect(await table('batch_items').all()).toEqual([]);
});

test('a template opens with its design and its placement', async () => {
  const [row] = storedTemplates.watermark_templates;
  expect(await templates.find(row.id)).toEqual({
    id: row.id,
    name: 'Café',
    design: { layers: JSON.parse(row.layers_json), background: 'gradient', bgColors: ['#14324f', '#2a7f8f'] },
    placement: JSON.parse(row.placement_json),
    previewUri: row.preview_uri,
    createdAt: row.created_at,
    updatedAt: row.updated_at,
  });
});

test('a template file opens with its image', () => {
  const { name, design, placement, images } = templateFile;
  expect(parseTemplateFile(JSON.stringify(templateFile))).toEqual({
    draft: { name, design, placement },
    images: new Map(Object.entries(images)),
  });
});

test('a draft opens after a start, which keeps its image and clears any other', async () => {
  const [[key, draft]] = Object.entries(storedDrafts);
  await write(() => values.set(key, draft));
  const paths = [draft.design.layers[0].imageUri, 'drafts/dropped.png'];
  for (const path of paths) await files.write(path, 'logo', 'utf8');
  await templates.recover();
  expect(await drafts.find(undefined)).toEqual(draft);
  expect(await Promise.all(paths.map(files.exists))).toEqual([true, false]);
});

test('a project that was cut off in its second export is done after a start, and keeps the first', async () => {
  const [{ id, ...columns }] = exportingAgain.projects;
  await write(() => table('projects').insert(id, columns));
  const paths = [columns.output_uri, `projects/${id}/exports/b/Roof-stamped.png`];
  for (const path of paths) await files.write(path, 'export', 'utf8');
  expect((await projects.find(id)).state).toEqual({ status: 'exporting', again: true });
  await projects.recover();
  expect((await projects.find(id)).state).toEqual({ status: 'done', outputUri: columns.output_uri });
  expect(await Promise.all(paths.map(files.exists))).toEqual([true, false]);
});

test('the settings open', async () => {
  expect(await settings.load()).toEqual({
    defaultFormat: 'd MMM yyyy HH:mm',
    defaultZone: 'local',
    language: 'de',
    removeExportedOriginals: true,
  });
});

test('migrations lead from the first version to the present one', () => {
  expect([migrations.minVersion, migrations.maxVersion]).toEqual([1, schema.version]);
});
