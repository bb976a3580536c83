import fc from 'fast-check';
import Papa from 'papaparse';
import { expect, test } from 'vitest';
import { parseEdit } from '../edit/schema';
import { batchReport, REPORT_STATEMENT } from './report';

const WALL_MS = Date.UTC(2024, 2, 5, 14, 7);
const stamped = (style = {}, clock = {}) => parseEdit({ clock, overlays: [{ kind: 'timestamp', style }] });
const capture = (moment = {}, source = 'embedded') => ({
  moment: { wallMs: WALL_MS, zone: 'unknown', precision: 'second', ...moment },
  source,
  doubts: [],
});
const csv = (row, keepLocation = false) =>
  batchReport([{ name: 'a.jpg', status: 'done', edit: stamped(), ...row }], { keepLocation, rules: () => 60 });
const read = (...args) => Papa.parse(csv(...args), { header: true, skipEmptyLines: true }).data[0];

test('is one table with a byte order mark, and says what it does not prove', () => {
  expect(csv({})).toMatch(/^\ufeffname,output,status,.*\r\n.*\r\n$/);
  expect(read({}).about).toBe(REPORT_STATEMENT);
});

test.each([
  [{ capture: capture() }, '2024-03-05T14:07:00', 'embedded'],
  [{ capture: capture({ zone: 540 }), edit: stamped({ zone: 'gmt' }) }, '2024-03-05T14:07:00+09:00', 'embedded'],
  [{ capture: capture({ precision: 'day' }, 'name') }, '2024-03-05', 'name'],
  [{ capture: capture(), edit: stamped({}, { shiftMs: -60_000 }) }, '2024-03-05T14:06:00', 'embedded + shifted'],
  [{ edit: stamped({ source: 'custom', customEpochMs: WALL_MS }) }, '2024-03-05T15:07:00+01:00', 'typed'],
  [{ capture: null, status: 'left-out' }, '', 'none'],
])('gives a time no more exactly than it is known (%#)', (row, time, source) => {
  expect(read(row)).toMatchObject({ capture_time: time, time_source: source });
});

test('has coordinates, as numbers, only for a copy that kept them', () => {
  const location = { latitude: -33.5, longitude: 1e-9 };
  expect(csv({ location }, true)).toContain(',-33.5,0,');
  expect(read({ location }).latitude).toBe('');
  expect(read({ location, status: 'failed' }, true).latitude).toBe('');
});

test.each(['=1+1.jpg', '+1', '-a.jpg', '@a', '\t=a', '＝1', '00123', '1E5', '1.e5', '3-4', 'MARCH1', 'true', "'a"])(
  'a spreadsheet takes the name %j for text',
  (name) => expect(read({ name }).name).toBe(`'${name}`),
);

test('any name comes back whole', () => {
  expect(read({ name: '00123.jpg' }).name).toBe('00123.jpg');
  const name = fc.string({ unit: fc.constantFrom(...'a1,;"\'=\n. é') });
  const property = fc.property(name, (name) => {
    const row = read({ name });
    expect([row.name.replace(/^'/, ''), row.about]).toEqual([name, REPORT_STATEMENT]);
  });
  fc.assert(property, { seed: 1 });
});
