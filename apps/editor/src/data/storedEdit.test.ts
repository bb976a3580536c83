import { editSchema, parseEdit, stampClock } from '@video-stamp/model';
import picture from '../../test/fixtures/edit-v1.json';
import stamps from '../../test/fixtures/stamps-v1.json';
import watermarks from '../../test/fixtures/watermarks-v1.json';

const SAMPLES = [picture, stamps, watermarks];

/** The path of each field that a schema keeps. */
function fieldsOf({ keys = {}, items = [], matches = [], whens = [], flags }, path) {
  if (flags?.result === 'strip') return [];
  const branches = [...matches, ...whens].flatMap((rule) => rule.switch ?? rule).flatMap(({ then }) => then ?? []);
  return [
    path,
    ...Object.entries(keys).flatMap(([key, field]) => fieldsOf(field, `${path}.${key}`)),
    ...[...items, ...branches].flatMap((inner) => fieldsOf(inner, path)),
  ];
}

function fieldsIn(value, path) {
  if (Array.isArray(value)) return [path, ...value.flatMap((item) => fieldsIn(item, path))];
  const entries = typeof value === 'object' ? Object.entries(value) : [];
  return [path, ...entries.flatMap(([key, field]) => fieldsIn(field, `${path}.${key}`))];
}

test('every field of an edit is in a sample, so a new one needs a new sample', () => {
  expect(new Set(fieldsIn(SAMPLES, 'edit'))).toEqual(new Set(fieldsOf(editSchema.describe(), 'edit')));
});

test.each(SAMPLES)('sample %# opens with every value', (sample) => {
  expect(parseEdit(sample)).toMatchObject(sample);
});

test('stored stamps read as they did', () => {
  const texts = parseEdit(stamps).overlays.map(({ style }) => stampClock(style, null, () => 60).textAt(61_000));
  expect(texts).toEqual(['05.03.2024 at 02:07 PM GMT', '2024-03-05T15:08:01+01:00']);
});
