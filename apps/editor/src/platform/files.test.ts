import { mkdir } from '@dr.pogodin/react-native-fs';
import { existsSync } from 'node:fs';
import { Platform } from 'react-native';
import { disk, toPath } from '../../test/doubles/disk';
import { reportingFullDisk } from './appFolder';
import { files } from './files';

const adopt = (path, uri = disk.cacheCopy('photo')) => files.adopt({ uri, name: 'a.jpg' }, path);

test('a picked file leaves the cache for the documents folder', async () => {
  const copy = disk.cacheCopy('photo');
  await adopt('projects/a/source.jpg', copy);
  const { uri } = await files.lend('projects/a/source.jpg');
  expect(uri.startsWith(disk.documents)).toBe(true);
  expect(disk.read(uri)).toBe('photo');
  expect(existsSync(toPath(copy))).toBe(false);
});

test('on iOS the media folder is marked to stay out of backups', async () => {
  await adopt('projects/a/source.jpg');
  const mark = [`file://${toPath(disk.documents)}media`, { NSURLIsExcludedFromBackupKey: true }];
  expect(mkdir.mock.calls).toEqual(Platform.OS === 'ios' ? [mark] : []);
});

test('a name stays text', async () => {
  const name = "50% #1 Bob's roof? 屋根.jpg";
  await adopt(`projects/a/${name}`);
  expect(await files.list('projects/a')).toEqual([name]);
  expect(await files.exists(`projects/a/${name}`)).toBe(true);
});

test('a folder is removed whole, and what is missing is said to be', async () => {
  await adopt('projects/a/source.jpg');
  await files.remove('projects/a');
  await files.remove('projects/a');
  expect(await files.list('projects/a')).toEqual([]);
  await expect(files.lend('projects/a/source.jpg')).rejects.toMatchObject({ problem: { code: 'source-missing' } });
});

test.each(['', '../database', 'projects/../..', '/etc', 'file:///a', 'projects/'])('"%s" is no path', async (path) => {
  await expect(files.remove(path)).rejects.toThrow("Not a path in the app's folder");
});

test('there is room for what is free, and no more', async () => {
  disk.freeBytes = 100;
  expect([await files.hasRoom(100), await files.hasRoom(101)]).toEqual([true, false]);
});

test('on iOS, where a failed append ends the app, nothing is written to a nearly full disk', async () => {
  disk.freeBytes = 2 ** 20;
  const write = jest.fn(async () => {});
  const outcome = await reportingFullDisk(write).catch(({ problem }) => problem.code);
  expect([outcome, write.mock.calls.length]).toEqual(Platform.OS === 'ios' ? ['no-space', 0] : [undefined, 1]);
});
