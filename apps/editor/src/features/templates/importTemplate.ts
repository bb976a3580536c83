import {
  checkTemplateFileSize,
  mapImages,
  parseTemplateFile,
  ProblemError,
  toProblem,
  type ProblemCode,
  type Template,
} from '@video-stamp/model';
import { checkImage } from '../../data/designImages';
import { newPathIn, SCRATCH_FOLDER } from '../../data/paths';
import { files } from '../../platform/files';
import { picker } from '../../platform/picker';
import { saveTemplate } from '../../stores/saveTemplate';

const rewording =
  (from: ProblemCode, to: ProblemError) =>
  (error: unknown): never => {
    throw toProblem(error).code === from ? to : error;
  };

async function unpack(path: string, folder: string): Promise<Template> {
  // A picker does not always know the size.
  checkTemplateFileSize((await files.size(path)) ?? 0);
  const text = await files.readText(path).catch(rewording('unexpected', new ProblemError('not-a-template')));
  const { draft, images } = parseTemplateFile(text);
  const paths = new Map<string, string>();
  for (const [name, base64] of images) {
    const image = newPathIn(folder);
    await files.write(image, base64, 'base64');
    await checkImage(image).catch(
      rewording('mark-image-unreadable', new ProblemError('template-image-broken', { name })),
    );
    paths.set(name, image);
  }
  return saveTemplate({ ...draft, design: mapImages(draft.design, (name) => paths.get(name)!) });
}

/** Adds the template in a file that the user picks. Null if none is picked. A failure changes nothing. */
export async function importTemplate(): Promise<Template | null> {
  const picked = await picker.document(checkTemplateFileSize);
  if (!picked) return null;
  const folder = newPathIn(SCRATCH_FOLDER);
  try {
    const path = newPathIn(folder);
    await files.adopt(picked, path).catch(rewording('empty-file', new ProblemError('template-file-empty')));
    return await unpack(path, folder);
  } finally {
    await files.remove(folder);
  }
}
