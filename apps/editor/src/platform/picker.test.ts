import { keepLocalCopy } from '@react-native-documents/picker';
import { launchImageLibraryAsync } from 'expo-image-picker';
import { Platform } from 'react-native';
import { disk } from '../../test/doubles/disk';
import { phone } from '../../test/doubles/phone';
import { toUri } from './appFolder';
import { files } from './files';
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

async function adopted(file) {
  await files.adopt(file, 'projects/a/source');
  return disk.read(toUri('projects/a/source'));
}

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
  expect(picked.map(({ name }) => name)).toEqual(['IMG_1.HEIC', 'IMG_2.MOV']);
  expect([await adopted(picked[0]), await adopted(picked[1])]).toEqual(['photo', 'clip']);
  expect(phone.choice.filter(({ deleted }) => deleted)).toEqual([]);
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

test('a file of no known type costs a batch nothing, and its original is not moved', async () => {
  phone.choice = [{ ...PHOTO, type: null }, CLIP];
  const [untyped, clip] = await picker.fromLibrary({ ...ONE, limit: 500 });
  expect([await adopted(untyped), await adopted(clip)]).toEqual(['photo', 'clip']);
  expect(phone.choice[0].deleted).toBeUndefined();
});

if (!ios) {
  test('a document that cannot be read fails alone', async () => {
    phone.choice = [{ ...PHOTO, contents: null }, { ...PHOTO, contents: '' }, CLIP];
    const [refused, empty, clip] = await picker.fromFiles({ ...ONE, limit: 500 });
    await expect(adopted(refused)).rejects.toThrow('Permission Denial');
    await expect(adopted(empty)).rejects.toMatchObject({ problem: { code: 'empty-file' } });
    expect(await adopted(clip)).toBe('clip');
  });

  test('nothing is copied until it is adopted, which reports a full disk', async () => {
    disk.freeBytes = 2;
    phone.choice = Array(501).fill(PHOTO);
    const picked = await picker.fromFiles({ ...ONE, limit: 500 });
    expect(picked).toHaveLength(501);
    await expect(adopted(picked[0])).rejects.toMatchObject({ problem: { code: 'no-space' } });
    expect(keepLocalCopy).not.toHaveBeenCalled();
  });
}
