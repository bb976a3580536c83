import { DEFAULT_MARK_PLACEMENT, DEFAULT_TIMESTAMP, EMPTY_EDIT, imagesOf } from '@video-stamp/model';
import { phone } from '../../test/doubles/phone';
import stored from '../../test/fixtures/last-style-v1.json';
import { files } from '../platform/files';
import { pickImage } from '../stores/pickImage';
import { settingsStore } from '../stores/settings';
import { newStamp } from '../tools';
import { values, write } from './database';
import { lastStyle } from './lastStyle';
import { templates } from './templates';

jest.mock('../platform/engine', () => ({ engine: require('../../test/doubles/engine').engine }));

const [PHOTO, SMALL] = [
  { width: 4000, height: 3000 },
  { width: 160, height: 120 },
];
const look = stored['last-stamp-v1'];
const { note, ...carried } = look.style;
const next = (picture = PHOTO) => newStamp(settingsStore.values, picture);
const remember = (layer, picture = PHOTO) => lastStyle.remember({ ...EMPTY_EDIT, overlays: [layer] }, picture);
const markFor = async (id) => (await lastStyle.marksFor(id)).overlays[0];
function imageIn(folder, contents) {
  phone.choice = [{ name: 'logo.png', contents, type: 'image' }];
  return pickImage(folder, () => {});
}

beforeEach(async () => {
  await write(() => Promise.all(Object.entries(stored).map(([key, value]) => values.set(key, value))));
  await lastStyle.load();
});
afterEach(() => jest.restoreAllMocks());

test('the stored form opens whole', async () => {
  expect(next()).toEqual({ ...look, style: { ...carried, source: 'fileTime' } });
  await files.copy(await imageIn('scratch', 'logo'), 'last-mark/logo.png');
  expect(await markFor('a')).toEqual({ ...stored['last-marks-v1'][0], imageUri: 'projects/a/images/logo.png' });
});

test('the last note is kept to be offered, and is not put on the next stamp', () => {
  expect([note, lastStyle.stamp.style.note, next().style.note]).toEqual(['Job 12', 'Job 12', undefined]);
});

test.each(['custom', 'now'])('a %s time is not remembered', async (source) => {
  const plain = next();
  await remember({ ...plain, style: { ...plain.style, source, customEpochMs: 1709647620000 } });
  await lastStyle.load();
  expect(next()).toEqual(plain);
});

test('a small picture gets a readable size, which the next photo does not', async () => {
  expect(next(SMALL).style.sizePt).toBe(117);
  await remember(next(SMALL), SMALL);
  expect(next().style.sizePt).toBe(30);
});

test('a default that is chosen in Settings wins, and the rest stays', async () => {
  await settingsStore.change({ defaultZone: 'recorded' });
  await lastStyle.load();
  expect(next().style).toMatchObject({ ...carried, zone: 'recorded' });
});

test('a damaged style or a lost image gives a plain start', async () => {
  jest.spyOn(console, 'warn').mockImplementation(() => undefined);
  await write(() => values.set('last-stamp-v1', { ...look, anchor: 99 }));
  await files.remove('last-mark');
  await lastStyle.load();
  expect(next()).toEqual(DEFAULT_TIMESTAMP);
  expect(await lastStyle.marksFor('b')).toEqual(EMPTY_EDIT);
});

test('a mark follows its template, and outlasts it and its project', async () => {
  const draft = async (contents) => ({
    name: 'Shop',
    placement: DEFAULT_MARK_PLACEMENT,
    design: { layers: [{ kind: 'image', size: 0.5, imageUri: await imageIn('drafts', contents) }] },
  });
  const logoFor = async (id) => files.readText(imagesOf((await markFor(id)).design)[0]);
  const template = await templates.save(await draft('old'));
  await remember(await templates.applyTo('c', template));
  await files.remove('projects/c');
  await templates.save(await draft('new'), template.id);
  expect(await logoFor('d')).toBe('new');
  await templates.remove(template.id);
  expect(await logoFor('e')).toBe('old');
  expect(await files.list('last-mark')).toHaveLength(1);
});
