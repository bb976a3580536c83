import { mkdir } from '@dr.pogodin/react-native-fs';
import { ProblemError } from '@video-stamp/model';
import { Paths } from 'expo-file-system';
import { makeDirectoryAsync } from 'expo-file-system/legacy';
import { Platform } from 'react-native';
import { folderOf } from './pathParts';

const NEARLY_FULL_BYTES = 16 * 2 ** 20;

const isNearlyFull = (): boolean => Paths.availableDiskSpace < NEARLY_FULL_BYTES;

const root = (): string => Paths.join(Paths.document, 'media');

// Android's gallery finds no media type for a URI whose name holds any of these unescaped.
const escapeName = (name: string): string =>
  encodeURIComponent(name).replace(/[!'*~]/g, (mark) => `%${mark.charCodeAt(0).toString(16).toUpperCase()}`);

/** Where a path in the app's folder is today. */
export function toUri(path: string): string {
  const names = path.split('/');
  if (names.some((name) => ['', '.', '..'].includes(name))) throw new Error(`Not a path in the app's folder: ${path}`);
  return [root(), ...names.map(escapeName)].join('/');
}

export async function makeFolderFor(path: string): Promise<void> {
  await makeDirectoryAsync(folderOf(toUri(path)), { intermediates: true });
  // Expo cannot set this mark, which covers all that is inside. Android's backup is off in app.json.
  if (Platform.OS === 'ios') await mkdir(decodeURIComponent(root()), { NSURLIsExcludedFromBackupKey: true });
}

/** The file modules have no error code for a full disk. */
export async function reportingFullDisk(work: () => Promise<void>): Promise<void> {
  // On iOS, an append to a full disk raises an exception that Swift cannot catch, and the app would die.
  if (Platform.OS === 'ios' && isNearlyFull()) throw new ProblemError('no-space');
  try {
    await work();
  } catch (cause) {
    throw isNearlyFull() ? new ProblemError('no-space', undefined, { cause }) : cause;
  }
}
