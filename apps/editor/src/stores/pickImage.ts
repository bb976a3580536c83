import { ProblemError } from '@video-stamp/model';
import { checkImage } from '../data/designImages';
import { newPathIn } from '../data/paths';
import { files } from '../platform/files';
import { picker } from '../platform/picker';

/**
 * The path of a copy in `folder` of a picture that the user picks, or null if none is picked. A failure leaves no file.
 * `onReading` is told when the copying and checking start and end.
 */
export async function pickImage(folder: string, onReading: (reading: boolean) => void): Promise<string | null> {
  if ((await picker.requestAccess()) === 'denied') throw new ProblemError('photos-denied');
  const [picked] = await picker.fromLibrary({ kinds: ['image'], limit: 1 });
  if (!picked) return null;
  const path = newPathIn(folder, picked.name);
  onReading(true);
  try {
    await files.adopt(picked, path);
    await checkImage(path);
    return path;
  } catch (error) {
    await files.remove(path);
    throw error;
  } finally {
    onReading(false);
  }
}
