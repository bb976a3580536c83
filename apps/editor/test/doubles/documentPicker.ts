import { renameSync } from 'node:fs';
import { Platform } from 'react-native';
import { disk, toPath } from './disk';
import { phone } from './phone';

export const errorCodes = { OPERATION_CANCELED: 'OPERATION_CANCELED' };

export const isErrorWithCode = (error) => 'code' in error;

export const types =
  Platform.OS === 'ios'
    ? { images: 'public.image', video: 'public.movie', audio: 'public.audio', allFiles: 'public.item' }
    : { images: 'image/*', video: 'video/*', audio: 'audio/*', allFiles: '*/*' };

/** iOS gives a copy that was made just now; Android gives the original. */
export const pick = jest.fn(async () => {
  if (!phone.choice.length) throw Object.assign(new Error('user canceled'), { code: errorCodes.OPERATION_CANCELED });
  return phone.choice.map(({ name, contents }, index) => ({
    uri: Platform.OS === 'ios' ? disk.cacheCopy(contents ?? '') : `content://documents/${index}`,
    name,
    size: contents?.length ?? null,
  }));
});

function move(uri) {
  const localUri = disk.cacheCopy('');
  renameSync(toPath(uri), toPath(localUri));
  return localUri;
}

function copy(uri) {
  const { contents } = phone.choice[Number(uri.split('/').pop())];
  if (contents === null) throw new Error('Permission Denial');
  if (contents === '') throw new Error('No data was copied to the destination file');
  disk.claim(contents.length);
  return disk.cacheCopy(contents);
}

/** iOS moves the picker's copy, and Android copies the original. A failure is a result. */
function keep({ uri }) {
  try {
    return { status: 'success', sourceUri: uri, localUri: Platform.OS === 'ios' ? move(uri) : copy(uri) };
  } catch ({ message }) {
    return { status: 'error', sourceUri: uri, copyError: message };
  }
}

export const keepLocalCopy = jest.fn(async ({ files }) => files.map(keep));
