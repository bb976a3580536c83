import {
  designOf,
  EMPTY_EDIT,
  imagesOf,
  lookOf,
  marksOf,
  parseEdit,
  stampsOf,
  type EditSpec,
  type Size,
  type StampDefaults,
  type StampLook,
  type WatermarkLayer,
} from '@video-stamp/model';
import { nameOf } from '../platform/pathParts';
import { values, write } from './database';
import { copyImages } from './designImages';
import { emptyExcept } from './emptyExcept';
import { LAST_MARK_FOLDER, projectImagesFolder } from './paths';
import { templates } from './templates';

const STAMP_KEY = 'last-stamp-v1';
const MARKS_KEY = 'last-marks-v1';

let stamp: StampLook | undefined;

/** A remembered style is a convenience, so trouble with it never stops an import or an export. */
async function orNothing<Result>(work: () => Promise<Result>): Promise<Result | undefined> {
  try {
    return await work();
  } catch (error) {
    console.warn('The last style could not be used', error);
    return undefined;
  }
}

async function withImagesIn(folder: string, mark: WatermarkLayer): Promise<WatermarkLayer> {
  const design = await copyImages(designOf(mark), (uri) => `${folder}/${nameOf(uri)}`);
  if ('design' in mark) return { ...mark, design };
  return 'imageUri' in mark ? { ...mark, imageUri: imagesOf(design)[0]! } : mark;
}

/** A template may have been edited since, and then its new design is meant. */
async function upToDate(mark: WatermarkLayer): Promise<WatermarkLayer> {
  const template = 'design' in mark && mark.templateId ? await templates.find(mark.templateId) : null;
  return template ? { ...mark, design: template.design } : mark;
}

async function keepStamp(look: StampLook): Promise<void> {
  await write(() => values.set(STAMP_KEY, look));
  stamp = look;
}

/** The images are copied first and the old ones removed last, so a kill leaves one whole set. */
async function keepMarks(marks: WatermarkLayer[]): Promise<void> {
  const kept: WatermarkLayer[] = [];
  for (const mark of marks) kept.push(await withImagesIn(LAST_MARK_FOLDER, mark));
  await write(() => values.set(MARKS_KEY, kept));
  await emptyExcept(LAST_MARK_FOLDER, kept.map(designOf).flatMap(imagesOf));
}

/** The stamp and the watermarks that were last taken to Export. New projects start with them. */
export const lastStyle = {
  get stamp(): StampLook | undefined {
    return stamp;
  },

  async load(): Promise<void> {
    stamp = await orNothing(async () => {
      const stored = await values.get<StampLook>(STAMP_KEY);
      if (stored) parseEdit({ overlays: [stored] });
      return stored;
    });
  },

  /** `picture` is the one that the overlays lie on. */
  async remember(edit: EditSpec, picture: Size): Promise<void> {
    const [top, marks] = [stampsOf(edit).pop(), marksOf(edit)];
    if (top) await orNothing(() => keepStamp(lookOf(top, picture, stamp)));
    if (marks.length > 0) await orNothing(() => keepMarks(marks));
  },

  /** Lets a default that was just chosen win over the remembered value. */
  async overrule(chosen: Partial<StampDefaults>): Promise<void> {
    if (!stamp) return;
    const style = { ...stamp.style };
    if (chosen.format) delete style.format;
    if (chosen.zone) delete style.zone;
    await keepStamp({ ...stamp, style });
  },

  /** An edit with the last watermarks, whose images are copied into the project. */
  async marksFor(projectId: string): Promise<EditSpec> {
    const overlays = await orNothing(async () => {
      const marks: WatermarkLayer[] = [];
      for (const mark of marksOf(parseEdit({ overlays: await values.get<unknown>(MARKS_KEY) })))
        marks.push(await withImagesIn(projectImagesFolder(projectId), await upToDate(mark)));
      return marks;
    });
    return { ...EMPTY_EDIT, overlays: overlays ?? [] };
  },
};
