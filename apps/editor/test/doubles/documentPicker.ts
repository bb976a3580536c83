import { Platform } from 'react-native';
import { disk } from './disk';
import { phone } from './phone';

export const errorCodes = { OPERATION_CANCELED: 'OPERATION_CANCELED' };

export const isErrorWithCode = (error) => 'code' in error;

export const types =
  Platform.OS === 'ios'
    ? { images: 'public.image', video: 'public.movie', audio: 'public.audio' }
    : { images: 'image/*', video: 'video/*', audio: 'audio/*' };

/** iOS gives a copy that was made just now; Android gives the original. */
export const pick = jest.fn(async () => {
  if (!phone.choice.length) throw Object.assign(new Error('user canceled'), { code: errorCodes.OPERATION_CANCELED });
  return phone.choice.map(({ name, contents }, index) => ({
    uri: Platform.OS === 'ios' ? disk.cacheCopy(contents) : `content://documents/${index}`,
    name,
    size: contents.length,
  }));
});

function copy({ uri }) {
  const contents = Platform.OS === 'ios' ? disk.read(uri) : phone.choice[Number(uri.split('/').pop())].contents;
  const failed = Platform.OS === 'android' && (!contents || contents.length > disk.freeBytes);
  return failed
    ? { status: 'error', sourceUri: uri, copyError: 'No data was copied to the destination file' }
    : { status: 'success', sourceUri: uri, localUri: disk.cacheCopy(contents) };
}

export const keepLocalCopy = async ({ files }) => files.map(copy);
