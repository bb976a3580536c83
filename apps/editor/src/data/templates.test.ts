import { DEFAULT_MARK_PLACEMENT, EMPTY_EDIT, imagesOf, ProblemError } from '@video-stamp/model';
import { shareAsync } from 'expo-sharing';
import { disk } from '../../test/doubles/disk';
import { phone } from '../../test/doubles/phone';
import { beFree } from '../../test/doubles/user';
import templateFile from '../../test/fixtures/template-v1.json';
import { exportTemplate } from '../features/templates/exportTemplate';
import { importTemplate } from '../features/templates/importTemplate';
import { engine } from '../platform/engine';
import { files } from '../platform/files';
import { pickImage } from '../stores/pickImage';
import { saveTemplate } from '../stores/saveTemplate';
import { batches } from './batches';
import { table } from './database';
import { DRAFT_IMAGES_FOLDER, newProjectId, sourcePath } from './paths';
import { projects } from './projects';
import { templates } from './templates';

jest.mock('../platform/engine', () => ({ engine: require('../../test/doubles/engine').engine }));

const placement = { ...DEFAULT_MARK_PLACEMENT, anchor: 8, repeat: 'grid' };
const rowsOf = async (name) => (await table(name).all()).map(({ columns }) => columns);
const logoOf = ({ design }) => files.readText(imagesOf(design)[0]);
const failure = (code) => ({ problem: { code } });

async function draftWith(contents) {
  phone.choice = [{ name: 'logo.png', contents, type: 'image' }];
  const layers = [{ kind: 'image', size: 0.5, imageUri: await pickImage(DRAFT_IMAGES_FOLDER, () => {}) }];
  return { name: ' Shop ', design: { layers }, placement };
}

afterEach(async () => {
  jest.restoreAllMocks();
  for (const { id } of await rowsOf('watermark_templates')) await templates.remove(id);
});

test('a template and its duplicate each own their images', async () => {
  const first = await templates.save(await draftWith('logo'));
  const copy = await templates.save(first);
  await templates.remove(first.id);
  await templates.recover();
  expect(await templates.find(copy.id)).toMatchObject({ name: 'Shop', placement });
  expect(await logoOf(copy)).toBe('logo');
  expect(await rowsOf('template_assets')).toMatchObject([{ template_id: copy.id, width: 4032, height: 3024 }]);
  expect([await files.list('templates'), await files.list('scratch')]).toEqual([[copy.id], []]);
});

test('a replaced image is cleared at the next start', async () => {
  const { id, createdAt } = await templates.save(await draftWith('old'));
  const saved = await templates.save(await draftWith('new'), id);
  await templates.recover();
  expect([saved.createdAt, await logoOf(saved), await files.exists(saved.previewUri)]).toEqual([
    createdAt,
    'new',
    true,
  ]);
  expect(await files.list(`templates/${id}`)).toHaveLength(2);
});

test('a save on a full disk changes nothing', async () => {
  const saved = await templates.save(await draftWith('old'));
  const draft = await draftWith('a larger logo');
  disk.freeBytes = 2;
  await expect(templates.save(draft, saved.id)).rejects.toMatchObject(failure('no-space'));
  expect(await templates.find(saved.id)).toEqual(saved);
  expect(await files.list(`templates/${saved.id}`)).toHaveLength(2);
});

test('a template stays while one file of an exporting batch uses it', async () => {
  const [shared, own] = [await templates.save(await draftWith('a')), await templates.save(await draftWith('b'))];
  const id = newProjectId();
  const source = { uri: sourcePath(id, 'a.jpg'), name: 'a.jpg', info: await engine.inspect() };
  const edit = { ...EMPTY_EDIT, overlays: [await templates.applyTo(id, shared)] };
  await projects.create({ id, type: 'watermark', sources: [source], edit, items: [{ name: 'a.jpg', source }] });
  const [item] = await batches.items(id);
  const layers = [{ index: 0, kind: 'watermark', fields: await templates.applyTo(id, own), style: {} }];
  await batches.saveEdit(id, edit, new Map([[item.id, { leftOut: false, adjustments: { layers } }]]));
  await projects.setState(id, { status: 'exporting' });
  await expect(templates.remove(own.id)).rejects.toMatchObject(failure('template-in-use'));

  await projects.remove(id);
  for (const template of [shared, own]) await templates.remove(template.id);
});

test('a template stays while an export uses it, and the project outlives it', async () => {
  const template = await templates.save(await draftWith('logo'));
  const id = newProjectId();
  const layer = await templates.applyTo(id, template);
  const sources = [{ uri: sourcePath(id, 'a.jpg'), name: 'a.jpg', info: await engine.inspect() }];
  await projects.create({ id, type: 'watermark', sources, edit: { ...EMPTY_EDIT, overlays: [layer] } });
  await projects.setState(id, { status: 'exporting' });
  await expect(templates.remove(template.id)).rejects.toMatchObject(failure('template-in-use'));

  await projects.recover();
  await templates.remove(template.id);
  await templates.recover();
  const [kept] = (await projects.find(id)).edit.overlays;
  expect(kept).toMatchObject(placement);
  expect(await logoOf(kept)).toBe('logo');
});

test('a picture that does not open, or may not be seen, leaves nothing', async () => {
  jest.spyOn(engine, 'design').mockRejectedValue(new ProblemError('mark-image-unreadable'));
  await expect(draftWith('junk')).rejects.toMatchObject(failure('mark-image-unreadable'));
  phone.answers.read = 'denied';
  await expect(draftWith('logo')).rejects.toMatchObject(failure('photos-denied'));
  expect(await files.list(DRAFT_IMAGES_FOLDER)).toEqual([]);
});

test('a shared file is imported as the same template', async () => {
  jest.spyOn(engine, 'frame').mockResolvedValue({ uri: `data:image/jpeg;base64,${btoa('pixels')}` });
  await exportTemplate(await templates.save({ ...(await draftWith('pixels and a location')), name: '../Shop.v2' }));
  const [uri] = shareAsync.mock.calls[0];
  expect(uri).toMatch(/\/_Shop\.v2\.template\.json$/);
  phone.choice = [{ name: 'shared', contents: disk.read(uri) }];
  const imported = await importTemplate();
  expect(imported).toMatchObject({ name: '../Shop.v2', placement });
  expect(await logoOf(imported)).toBe('pixels');
});

test.each([
  ['template-file-empty', () => ''],
  ['template-file-too-large', () => ' '.repeat(20e6 + 1)],
  ['template-image-broken', () => JSON.stringify(templateFile)],
])('an import that ends in %s changes nothing', async (code, contents) => {
  jest.spyOn(engine, 'design').mockRejectedValue(new ProblemError('mark-image-unreadable'));
  phone.choice = [{ name: 'a.json', contents: contents() }];
  await expect(importTemplate()).rejects.toMatchObject(failure(code));
  expect([await rowsOf('watermark_templates'), await files.list('templates'), await files.list('scratch')]).toEqual([
    [],
    [],
    [],
  ]);
});

describe('the free limit', () => {
  const add = async (count) => {
    const made = [];
    for (let i = 0; i < count; i++) made.push(await saveTemplate(await draftWith(`logo ${i}`)));
    return made;
  };

  test('of saves at the same moment, only one takes the last place, and the others leave nothing', async () => {
    await beFree();
    const [first] = await add(2);
    const results = await Promise.allSettled([1, 2, 3].map(() => saveTemplate(first)));
    expect(results.flatMap(({ reason }) => (reason ? [reason.problem.code] : []))).toEqual(
      Array(2).fill('template-limit'),
    );
    expect(await rowsOf('watermark_templates')).toHaveLength(3);
    expect(await rowsOf('template_assets')).toHaveLength(3);
  });

  test('an import counts', async () => {
    await beFree();
    await add(3);
    phone.choice = [{ name: 'a.template.json', contents: JSON.stringify(templateFile) }];
    await expect(importTemplate()).rejects.toMatchObject(failure('template-limit'));
    expect(await rowsOf('watermark_templates')).toHaveLength(3);
  });

  test('someone with more keeps and edits them all, and has room again below three', async () => {
    const made = await add(4);
    await beFree();
    await templates.recover();
    for (const template of made) await saveTemplate({ ...template, name: 'Edited' }, template.id);
    expect((await rowsOf('watermark_templates')).map(({ name }) => name)).toEqual(Array(4).fill('Edited'));

    await templates.remove(made[3].id);
    await expect(add(1)).rejects.toMatchObject(failure('template-limit'));
    await templates.remove(made[2].id);
    expect(await add(1)).toHaveLength(1);
  });
});
