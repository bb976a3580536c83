import { shareAsync } from 'expo-sharing';
import { Platform } from 'react-native';
import { disk } from '../../test/doubles/disk';
import { phone } from '../../test/doubles/phone';
import { files } from './files';
import { gallery } from './gallery';

const NAME = "Bob's roof & gutter, north!-stamped.jpg";
const FILE = { path: `projects/a/${NAME}`, mimeType: 'image/jpeg' };

beforeEach(() => files.adopt({ uri: disk.cacheCopy('stamped'), name: NAME }, FILE.path));

test('saving asks only to write, and keeps the name', async () => {
  expect(await gallery.save(FILE)).toBe('saved');
  expect(phone.asked).toEqual(['write']);
  expect(phone.gallery).toEqual([{ name: NAME, contents: 'stamped' }]);
});

test('from Android 11 saving asks nothing', async () => {
  phone.androidApi = 30;
  expect(await gallery.save(FILE)).toBe('saved');
  expect(phone.asked).toEqual(Platform.OS === 'ios' ? ['write'] : []);
});

test('a refusal saves nothing and keeps the export', async () => {
  phone.answers.write = 'denied';
  expect(await gallery.save(FILE)).toBe('denied');
  expect(phone.gallery).toEqual([]);
  expect(await files.exists(FILE.path)).toBe(true);
});

test('sharing hands over the file with its type', async () => {
  await gallery.share(FILE);
  const [[uri, options]] = shareAsync.mock.calls;
  expect([disk.read(uri), options]).toEqual(['stamped', { mimeType: 'image/jpeg' }]);
});
