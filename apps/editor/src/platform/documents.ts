import {
  errorCodes,
  isErrorWithCode,
  keepLocalCopy,
  pick,
  types,
  type DocumentPickerResponse,
  type KeepLocalCopyResponse,
} from '@react-native-documents/picker';
import { MAX_BATCH_FILES, ProblemError, type MediaKind } from '@video-stamp/model';
import { File, Paths } from 'expo-file-system';
import { Platform } from 'react-native';
import { nameOf } from './pathParts';
import type { PickedFile, PickRequest } from './picker.types';

const FILE_TYPES: Record<MediaKind, string> = {
  image: types.images,
  video: types.video,
  gif: Platform.OS === 'ios' ? 'com.compuserve.gif' : 'image/gif',
};

const keepInCache = async (uri: string): Promise<KeepLocalCopyResponse[0]> =>
  (await keepLocalCopy({ files: [{ uri, fileName: 'picked' }], destination: 'cachesDirectory' }))[0];

/** Android only. Expo's own copy goes by the source's size, which is 0 for a cloud file that arrives through a pipe. */
export async function copyOriginal(uri: string): Promise<string> {
  // A copy that fails halfway would stay in the cache, and keep the disk full.
  if (new File(uri).size > Paths.availableDiskSpace) throw new ProblemError('no-space');
  const copy = await keepInCache(uri);
  if (copy.status === 'success') return copy.localUri;
  throw copy.copyError.startsWith('No data was copied') ? new ProblemError('empty-file') : new Error(copy.copyError);
}

function modifiedDate(uri: string): number | undefined {
  try {
    // It is 0 when unknown.
    return new File(uri).lastModified || undefined;
  } catch {
    // Another app answers this, and may refuse. The file itself may still open.
    return undefined;
  }
}

/** Android gives the original, which `files.adopt` copies when its turn comes. */
const original = ({ uri, name }: DocumentPickerResponse, index: number): PickedFile => ({
  uri,
  name: name ?? nameOf(uri),
  // Each date blocks the app for a query, and no tool takes more files than this.
  modifiedMs: index < MAX_BATCH_FILES ? modifiedDate(uri) : undefined,
});

/** iOS gives a copy in a temporary folder, which the system may empty during a long import. Keeping it is a rename. */
async function kept({ uri, name }: DocumentPickerResponse): Promise<PickedFile> {
  const copy = await keepInCache(uri);
  // One that could not be moved is tried again by `files.adopt`, and fails alone.
  return { uri: copy.status === 'success' ? copy.localUri : uri, name: name ?? nameOf(uri) };
}

const describe = async (chosen: DocumentPickerResponse, index = 0): Promise<PickedFile> =>
  Platform.OS === 'ios' ? kept(chosen) : original(chosen, index);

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
  return Promise.all((await choose(fileTypes, limit > 1)).map(describe));
}

export async function pickDocument(checkSize: (bytes: number) => void): Promise<PickedFile | null> {
  // Any type, because a file that came by mail or chat often loses its own.
  const [chosen] = await choose([types.allFiles], false);
  if (!chosen) return null;
  checkSize(chosen.size ?? 0);
  return describe(chosen);
}

export async function pickSound(): Promise<PickedFile | null> {
  // Android gives some Ogg files a type outside `audio/*`.
  const [chosen] = await choose(Platform.OS === 'ios' ? [types.audio] : [types.audio, 'application/ogg'], false);
  return chosen ? describe(chosen) : null;
}
