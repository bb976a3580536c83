import { files } from '../platform/files';
import { store } from '../platform/store';
import { prepareItemRemoval, prepareItems } from './batches';
import { exportedItemSources, prepareItemSources } from './batchOriginals';
import { batchQueue } from './batchQueue';
import { batch, table, values, write, type Row } from './database';
import { emptyExcept } from './emptyExcept';
import { projectFolder, PROJECTS_FOLDER } from './paths';
import {
  editColumns,
  EXPORTING_AGAIN,
  readProject,
  readSources,
  sourceColumns,
  stateColumns,
  type ProjectColumns,
} from './projectColumns';
import type { ListedProject, Project, Projects, ProjectSource } from './projects.types';
import { prepareShow, readShow, sourcesOf } from './shows';
import { keepOneExport, keepUsedMedia } from './tidy';

const rows = table<ProjectColumns>('projects');
const DRAFT = stateColumns({ status: 'draft' });
/** The ids of the projects that were opened since the last start. Only their folders can hold leftovers. */
const OPENED = 'opened-projects-v1';

/** An unreadable row is left out, and stays in the database with its files. */
function readable({ columns }: Row<ProjectColumns>): Project[] {
  try {
    return [readProject(columns)];
  } catch (error) {
    console.warn('A stored project could not be read', columns.id, error);
    return [];
  }
}

/** Does nothing to a project that has been deleted meanwhile. */
async function update(id: string, columns: Partial<ProjectColumns>): Promise<void> {
  await write(async () => (await rows.find(id))?.update((row) => row.assign({ ...columns, updated_at: Date.now() })));
}

const removeRows = (id: string): Promise<void> =>
  write(async () => {
    const row = await rows.find(id);
    if (row)
      await batch([
        ...(await prepareShow(id, null)),
        ...(await prepareItemRemoval(id)),
        row.prepareDestroyPermanently(),
      ]);
  });

const listings = new WeakMap<Row<ProjectColumns>, { version: unknown[]; listed: ListedProject }>();

/** The same object for as long as the row stays the same, so that a list draws only what changed. */
function listed(row: Row<ProjectColumns>): ListedProject {
  const version = Object.values(row.columns);
  const known = listings.get(row);
  if (known?.version.every((value, index) => value === version[index])) return known.listed;
  let read: Project[] | undefined;
  const fresh = { id: row.id, read: () => (read ??= readable(row))[0] ?? null };
  listings.set(row, { version, listed: fresh });
  return fresh;
}

const openedIds = async (): Promise<string[]> => (await values.get<string[]>(OPENED)) ?? [];

export const projects: Projects = {
  async create({ id, type, sources, edit, show, items }) {
    const now = Date.now();
    const columns = { type, ...sourceColumns(sources), ...editColumns(edit), ...DRAFT, batch_size: items?.length };
    const inserting = write(async () => {
      const slides = show ? await prepareShow(id, show) : [];
      const made = rows.prepareInsert(id, { ...columns, created_at: now, updated_at: now });
      await batch([made, ...slides, ...prepareItems(id, items ?? [])]);
      return made;
    });
    const row = await inserting.catch(async (error: unknown) => {
      // On the web the rows are still in memory, and the next save would keep them.
      await removeRows(id).catch(() => undefined);
      throw error;
    });
    return { ...readProject(row.columns), ...(show && { show }) };
  },

  async find(id) {
    const row = await rows.find(id);
    const project = (row && readable(row)[0]) ?? null;
    return project?.type === 'slideshow' ? { ...project, show: await readShow(project) } : project;
  },

  has: async (id) => (await rows.find(id)) !== undefined,

  saveEdit: async (id, edit) => update(id, { ...editColumns(edit), ...DRAFT }),

  async saveShow(id, edit, show) {
    const columns = { ...sourceColumns(sourcesOf(show)), ...editColumns(edit), ...DRAFT, updated_at: Date.now() };
    await write(async () => {
      const row = await rows.find(id);
      if (row) await batch([...(await prepareShow(id, show)), row.prepareUpdate(() => row.assign(columns))]);
    });
  },

  async setState(id, state) {
    await update(id, stateColumns(state));
    if (state.status === 'done') await keepOneExport(id, state.outputUri);
  },

  replaceSources: (id, found, edit) =>
    write(async () => {
      const [row, project] = await Promise.all([rows.find(id), projects.find(id)]);
      if (!row || !project) return;
      const swap = (source: ProjectSource): ProjectSource => found.get(source.uri) ?? source;
      const [first, ...rest] = project.sources;
      const columns = {
        ...sourceColumns([swap(first), ...rest.map(swap)]),
        ...(edit && { ...editColumns(edit), ...DRAFT, updated_at: Date.now() }),
      };
      const { show } = project;
      const slides = show?.slides.map((slide) => ({ ...slide, source: swap(slide.source) })) ?? [];
      const changes = show ? await prepareShow(id, { ...show, slides }) : await prepareItemSources(id, found);
      await batch([...changes, row.prepareUpdate(() => row.assign(columns))]);
    }),

  async removeOriginals(id) {
    const doomed = await write(async () => {
      const row = await rows.find(id);
      const { status, output_uri } = row?.columns ?? {};
      if (!row || status !== 'done') return [];
      const [first, ...rest] = readSources(row.columns);
      const marked = (source: ProjectSource): ProjectSource => ({ ...source, removed: true });
      const items = row.columns.batch_size ? await exportedItemSources(id) : null;
      if (items ? items.size === 0 : !output_uri || !(await files.exists(output_uri))) return [];
      const columns = sourceColumns([marked(first), ...rest.map(marked)]);
      await batch([
        ...(items ? await prepareItemSources(id, items) : []),
        row.prepareUpdate(() => row.assign(columns)),
      ]);
      return items ? [...items.values()] : [first, ...rest];
    });
    await Promise.all(doomed.map(({ uri }) => files.remove(uri)));
  },

  exportedWithOriginals: async () =>
    (await rows.where('status', 'done'))
      .filter(({ columns }) => !columns.source_details_json.includes('"removed":true'))
      .map(({ id }) => id),

  async noteOpened(id) {
    if (!(await openedIds()).includes(id)) await write(async () => values.set(OPENED, [...(await openedIds()), id]));
  },

  async remove(id) {
    const removeFolder = (): Promise<void> => files.remove(projectFolder(id));
    // The row goes first, since `recover` clears a folder without one. A full disk refuses that until the folder is gone.
    await removeRows(id).then(removeFolder, () => removeFolder().then(() => removeRows(id)));
  },

  exporting: async () =>
    [...(await rows.where('status', 'exporting')), ...(await rows.where('status', EXPORTING_AGAIN))].flatMap(readable),

  watch: (listener) =>
    rows.watch((all) => listener(all.sort((a, b) => b.columns.updated_at - a.columns.updated_at).map(listed))),

  async recover() {
    await store.claim();
    const all = (await rows.all()).map((row) => row.columns);
    const opened = new Set(await openedIds());
    const used = all.filter(({ id, status }) => opened.has(id) || status === 'exporting' || status === EXPORTING_AGAIN);
    for (const { id, output_uri } of used) {
      await keepOneExport(id, output_uri);
      // One that cannot be read keeps its files.
      const project = await projects.find(id).catch(() => null);
      if (project) await keepUsedMedia(project);
      if (project?.batchSize) await batchQueue.tidy(id).catch(console.warn);
    }
    await emptyExcept(
      PROJECTS_FOLDER,
      all.map(({ id }) => projectFolder(id)),
    );
    // These come last and may fail: on a full disk the app must still start, so that projects can be deleted.
    for (const { id, status } of used) {
      if (status === 'exporting') await update(id, DRAFT).catch(console.warn);
      if (status === EXPORTING_AGAIN) await update(id, { status: 'done' }).catch(console.warn);
    }
    if (opened.size > 0) await write(() => values.remove(OPENED)).catch(console.warn);
  },
};
