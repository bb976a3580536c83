import { DEFAULT_TIMESTAMP, deviceZone, EMPTY_EDIT, instant, parseEdit, stampClock } from '@video-stamp/model';
import { EditorStore } from '../../editing/EditorStore';
import { TimestampStore } from './TimestampStore';

const SHOT = { moment: instant(Date.UTC(2021, 7, 9, 10, 11, 12)), source: 'embedded', doubts: [] };
const TYPED = { date: '2024-03-05', time: '14:07' };

function open(capture = SHOT) {
  const project = { id: 'p', edit: { ...EMPTY_EDIT, overlays: [DEFAULT_TIMESTAMP] }, sources: [{ info: { capture } }] };
  return new TimestampStore(new EditorStore(project, { saveEdit: async (_, edit) => void parseEdit(edit) }));
}

const shown = ({ style, editor }) => stampClock(style, editor.info.capture, deviceZone).textAt(0);

beforeEach(() => jest.useFakeTimers({ now: Date.UTC(2025, 0, 2, 3, 4, 5) }));
afterEach(() => jest.useRealTimers());

test('a file with no time asks for one and never takes the present', async () => {
  const stamp = open(null);
  stamp.setZone('gmt');
  stamp.type({ ...TYPED, time: '' });
  expect([stamp.source, stamp.start, stamp.hasTime]).toEqual(['custom', null, false]);
  expect(await stamp.editor.save()).toBe(true);
  stamp.type(TYPED);
  expect([shown(stamp), stamp.hasTime]).toEqual(['2024-03-05 14:07:00 GMT', true]);
});

test('a typed face survives every change of zone, and a visit to another source', () => {
  const stamp = open();
  stamp.type(TYPED);
  for (const zone of ['gmt', 'local', 'recorded', 'gmt']) {
    stamp.setZone(zone);
    expect(shown(stamp)).toBe(`2024-03-05 14:07:00${zone === 'gmt' ? ' GMT' : ''}`);
  }
  stamp.setSource('fileTime');
  expect(shown(stamp)).toBe('2021-08-09 10:11:12 GMT');
  stamp.setSource('custom');
  expect(shown(stamp)).toBe('2024-03-05 14:07:00 GMT');
});

test('"now" freezes when it is chosen', () => {
  const stamp = open();
  stamp.setSource('now');
  jest.advanceTimersByTime(60_000);
  stamp.setZone('gmt');
  expect(shown(stamp)).toBe('2025-01-02 03:04:05 GMT');
});

test('undo takes back what was typed, finished or not', () => {
  const stamp = open();
  stamp.setSource('custom');
  stamp.type(TYPED);
  stamp.type({ ...TYPED, time: '14:07:3' });
  expect(stamp.hasTime).toBe(false);
  stamp.editor.undo();
  expect([stamp.typed.date.slice(0, 7), stamp.hasTime]).toEqual(['2021-08', true]);
});
