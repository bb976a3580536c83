import { launchImageLibraryAsync } from 'expo-image-picker';
import { Platform } from 'react-native';
import { disk } from '../../test/doubles/disk';
import { phone } from '../../test/doubles/phone';
import { picker } from './picker';

const ios = Platform.OS === 'ios';
const ONE = { kinds: ['image', 'video'], limit: 1 };
const PHOTO = {
  name: 'IMG_1.HEIC',
  contents: 'photo',
  type: 'image',
  modifiedMs: 1_600_000_000_000,
  libraryMs: 1.5e12,
};
const CLIP = { name: 'IMG_2.MOV', contents: 'clip', type: 'video' };

test.each([
  ['granted', 'granted'],
  ['limited', 'granted'],
  ['denied', 'denied'],
])('access that is %s counts as %s', async (answer, access) => {
  phone.answers.read = answer;
  expect(await picker.requestAccess()).toBe(access);
});

test('only iOS asks on a recent system', async () => {
  phone.androidApi = 33;
  phone.answers.read = 'denied';
  expect(await picker.requestAccess()).toBe(ios ? 'denied' : 'granted');
});

test.each(['fromLibrary', 'fromFiles'])('%s gives the original bytes under their own names', async (source) => {
  phone.choice = [PHOTO, CLIP];
  const picked = await picker[source]({ ...ONE, limit: 2 });
  expect(picked.map(({ name, uri }) => [name, disk.read(uri)])).toEqual([
    ['IMG_1.HEIC', 'photo'],
    ['IMG_2.MOV', 'clip'],
  ]);
});

test.each(['fromLibrary', 'fromFiles'])('%s gives nothing when cancelled', async (source) => {
  expect(await picker[source](ONE)).toEqual([]);
});

test('the library is asked for the wanted kinds, and to fetch from the cloud', async () => {
  await picker.fromLibrary({ kinds: ['image', 'gif'], limit: 1 });
  expect(launchImageLibraryAsync).toHaveBeenCalledWith(
    expect.objectContaining({
      mediaTypes: ['images'],
      allowsMultipleSelection: false,
      shouldDownloadFromNetwork: true,
    }),
  );
});

test("a date is the original's or the library's, never a copy's", async () => {
  phone.choice = [PHOTO, CLIP];
  const dates = (picked) => picked.map(({ modifiedMs, libraryMs }) => ({ modifiedMs, libraryMs }));
  expect(dates(await picker.fromLibrary(ONE))).toEqual([ios ? { libraryMs: PHOTO.libraryMs } : {}, {}]);
  expect(dates(await picker.fromFiles(ONE))).toEqual([ios ? {} : { modifiedMs: PHOTO.modifiedMs }, {}]);
});

test('a photo outside a limited selection is still taken', async () => {
  phone.answers.read = 'limited';
  phone.choice = [PHOTO];
  expect(await picker.fromLibrary(ONE)).toEqual([{ name: PHOTO.name, uri: expect.any(String) }]);
});

test('an original that the picker did not copy is refused, so that it is never moved', async () => {
  phone.choice = [{ ...PHOTO, type: null }];
  await expect(picker.fromLibrary(ONE)).rejects.toMatchObject({ problem: { code: 'not-media' } });
});

if (!ios) {
  test.each([
    ['', 'empty-file'],
    ['too large', 'no-space'],
  ])('a document holding "%s" that cannot be copied is reported as %s', async (contents, code) => {
    disk.freeBytes = 2;
    phone.choice = [{ ...PHOTO, contents }];
    await expect(picker.fromFiles(ONE)).rejects.toMatchObject({ problem: { code } });
  });
}
