import {
  FREE_LIMITS,
  imagesOf,
  itemEdit,
  marksOf,
  mayAddTemplate,
  NOT_BOUGHT,
  ORDINARY_PICTURE,
  parseTemplateDraft,
  ProblemError,
  type Design,
  type Entitlement,
  type Template,
  type TemplateDraft,
} from '@video-stamp/model';
import { randomUUID } from 'expo-crypto';
import { engine } from '../platform/engine';
import { files } from '../platform/files';
import { folderOf, nameOf } from '../platform/pathParts';
import { batches } from './batches';
import { batch, table, write, type Row } from './database';
import { copyImages, drawDesign } from './designImages';
import { drafts } from './drafts';
import { emptyExcept } from './emptyExcept';
import { newPathIn, projectImagesFolder, SCRATCH_FOLDER, templateFolder, TEMPLATES_FOLDER } from './paths';
import { projects } from './projects';
import { draftColumns, readTemplate, type AssetColumns, type TemplateColumns } from './templateColumns';
import type { Templates } from './templates.types';

const rows = table<TemplateColumns>('watermark_templates');
const assets = table<AssetColumns>('template_assets');

const PREVIEW_SIZE = { width: 480, height: 480 };

/** An unreadable row is left out, and stays in the database with its files. */
function readable({ columns }: Row<TemplateColumns>): Template[] {
  try {
    return [readTemplate(columns)];
  } catch (error) {
    console.warn('A stored template could not be read', columns.id, error);
    return [];
  }
}

const assetsOf = async (id: string): Promise<Row<AssetColumns>[]> =>
  (await assets.all()).filter(({ columns }) => columns.template_id === id);

const describeImages = (id: string, design: Design): Promise<AssetColumns[]> =>
  Promise.all(
    imagesOf(design).map(async (uri) => {
      const { width, height } = await engine.inspect({ uri, name: '' });
      return { template_id: id, local_uri: uri, width, height };
    }),
  );

/** Every new template passes here. Only inside `write`, so that two saves cannot both take the last place. */
async function checkRoom(entitlement: Entitlement): Promise<void> {
  // A row that cannot be read cannot be deleted either, so it does not count.
  const count = (await rows.all()).flatMap(readable).length;
  if (!mayAddTemplate(entitlement, count)) throw new ProblemError('template-limit', { most: FREE_LIMITS.templates });
}

function writeRows(
  id: string,
  draft: TemplateDraft,
  previewUri: string,
  images: AssetColumns[],
  entitlement: Entitlement,
): Promise<Template> {
  return write(async () => {
    const [old, oldImages] = [await rows.find(id), await assetsOf(id)];
    if (!old) await checkRoom(entitlement);
    const columns = { ...draftColumns(draft), preview_uri: previewUri, updated_at: Date.now() };
    const row = old
      ? old.prepareUpdate(() => old.assign(columns))
      : rows.prepareInsert(id, { ...columns, created_at: columns.updated_at });
    await batch([
      row,
      ...oldImages.map((image) => image.prepareDestroyPermanently()),
      ...images.map((image) => assets.prepareInsert(randomUUID(), image)),
    ]);
    return readTemplate(row.columns);
  });
}

async function isExporting(templateId: string): Promise<boolean> {
  for (const { id, edit } of await projects.exporting()) {
    // One file of a batch can have a template of its own.
    const own = (await batches.items(id)).map(({ adjustments }) => itemEdit(edit, adjustments, ORDINARY_PICTURE));
    if ([edit, ...own].flatMap(marksOf).some((mark) => 'templateId' in mark && mark.templateId === templateId))
      return true;
  }
  return false;
}

export const templates: Templates = {
  // Images that a new design drops stay until `recover`, since an undo in the designer may bring them back.
  async save(given, id = randomUUID(), entitlement = NOT_BOUGHT) {
    const draft = parseTemplateDraft(given);
    const preview = await drawDesign(draft.design, PREVIEW_SIZE);
    const folder = templateFolder(id);
    const before = (await files.list(folder)).map((name) => `${folder}/${name}`);
    try {
      const design = await copyImages(draft.design, (uri) => (folderOf(uri) === folder ? uri : newPathIn(folder, uri)));
      const previewUri = newPathIn(folder, '.png');
      await files.write(previewUri, preview, 'base64');
      return await writeRows(id, { ...draft, design }, previewUri, await describeImages(id, design), entitlement);
    } catch (error) {
      await emptyExcept(folder, before);
      throw error;
    }
  },

  rename: (id, typed) =>
    write(async () => {
      const row = await rows.find(id);
      if (!row) return;
      const { name } = parseTemplateDraft({ ...readTemplate(row.columns), name: typed });
      await row.update(() => row.assign({ name, updated_at: Date.now() }));
    }),

  async find(id) {
    const row = await rows.find(id);
    return (row && readable(row)[0]) ?? null;
  },

  async remove(id) {
    // The rows go first: a folder without a row is cleared by `recover`.
    await write(async () => {
      if (await isExporting(id)) throw new ProblemError('template-in-use');
      const [row, images] = [await rows.find(id), await assetsOf(id)];
      await batch([...(row ? [row] : []), ...images].map((each) => each.prepareDestroyPermanently()));
    });
    await drafts.set(id, null);
    await files.remove(templateFolder(id));
  },

  watch: (listener) => rows.watch((all) => listener(all.flatMap(readable).sort((a, b) => b.createdAt - a.createdAt))),

  applyTo: async (projectId, { id, design, placement }) => ({
    kind: 'watermark',
    ...placement,
    design: await copyImages(design, (uri) => `${projectImagesFolder(projectId)}/${nameOf(uri)}`),
    templateId: id,
  }),

  async recover() {
    const all = (await rows.all()).map((row) => row.columns);
    const images = (await assets.all()).map(({ columns }) => columns.local_uri);
    for (const { id, preview_uri } of all) await emptyExcept(templateFolder(id), [preview_uri, ...images]);
    await emptyExcept(
      TEMPLATES_FOLDER,
      all.map(({ id }) => templateFolder(id)),
    );
    await drafts.recover(all.map(({ id }) => id));
    await files.remove(SCRATCH_FOLDER);
  },
};
