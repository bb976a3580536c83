import {
  errorCodes,
  isErrorWithCode,
  keepLocalCopy,
  pick,
  types,
  type DocumentPickerResponse,
} from '@react-native-documents/picker';
import { ProblemError, type MediaKind } from '@video-stamp/model';
import { File, Paths } from 'expo-file-system';
import { Platform } from 'react-native';
import { nameOf } from './pathParts';
import type { PickedFile, PickRequest } from './picker.types';

const FILE_TYPES: Record<MediaKind, string> = {
  image: types.images,
  video: types.video,
  gif: Platform.OS === 'ios' ? 'com.compuserve.gif' : 'image/gif',
};

/** On Android `uri` is the original, whose date is 0 when unknown. On iOS it is already a copy. */
const modifiedDate = (uri: string): number | undefined =>
  (Platform.OS === 'android' && new File(uri).lastModified) || undefined;

async function copyToCache({ uri, name, size }: DocumentPickerResponse): Promise<PickedFile> {
  const [copy] = await keepLocalCopy({ files: [{ uri, fileName: 'picked' }], destination: 'cachesDirectory' });
  if (copy.status === 'success')
    return { uri: copy.localUri, name: name ?? nameOf(uri), modifiedMs: modifiedDate(uri) };
  if (size === 0) throw new ProblemError('empty-file');
  if (size && size > Paths.availableDiskSpace) throw new ProblemError('no-space');
  throw new Error(copy.copyError);
}

async function choose(type: string[], allowMultiSelection: boolean): Promise<DocumentPickerResponse[]> {
  try {
    return await pick({ type, allowMultiSelection });
  } catch (error) {
    if (isErrorWithCode(error) && error.code === errorCodes.OPERATION_CANCELED) return [];
    throw error;
  }
}

export async function fromFiles({ kinds, limit }: PickRequest): Promise<PickedFile[]> {
  const fileTypes = kinds.map((kind) => FILE_TYPES[kind]);
  return Promise.all((await choose(fileTypes, limit > 1)).map(copyToCache));
}

export async function pickDocument(checkSize: (bytes: number) => void): Promise<PickedFile | null> {
  // Any type, because a file that came by mail or chat often loses its own.
  const [chosen] = await choose([types.allFiles], false);
  if (!chosen) return null;
  checkSize(chosen.size ?? 0);
  return copyToCache(chosen);
}

export async function pickSound(): Promise<PickedFile | null> {
  // Android gives some Ogg files a type outside `audio/*`.
  const [chosen] = await choose(Platform.OS === 'ios' ? [types.audio] : [types.audio, 'application/ogg'], false);
  return chosen ? copyToCache(chosen) : null;
}
