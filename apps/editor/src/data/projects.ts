import { files } from '../platform/files';
import { folderOf } from '../platform/pathParts';
import { store } from '../platform/store';
import { batch, table, write, type Row } from './database';
import { emptyExcept } from './emptyExcept';
import { exportsFolder, projectFolder, PROJECTS_FOLDER, slidesFolder } from './paths';
import { editColumns, readProject, sourceColumns, stateColumns, type ProjectColumns } from './projectColumns';
import type { Project, Projects } from './projects.types';
import { prepareShow, readShow, sourcesOf } from './shows';

const rows = table<ProjectColumns>('projects');
const DRAFT = stateColumns({ status: 'draft' });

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

const keepOneExport = (id: string, outputUri: string | null): Promise<void> =>
  emptyExcept(exportsFolder(id), outputUri ? [folderOf(outputUri)] : []);

export const projects: Projects = {
  async create({ id, type, sources, edit, show }) {
    const now = Date.now();
    const columns = { type, ...sourceColumns(sources), ...editColumns(edit), ...DRAFT };
    const row = await write(async () => {
      const slides = show ? await prepareShow(id, show) : [];
      const made = rows.prepareInsert(id, { ...columns, created_at: now, updated_at: now });
      await batch([made, ...slides]);
      return made;
    });
    return { ...readProject(row.columns), ...(show && { show }) };
  },

  async find(id) {
    const row = await rows.find(id);
    const project = (row && readable(row)[0]) ?? null;
    return project?.type === 'slideshow' ? { ...project, show: await readShow(project) } : project;
  },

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

  async remove(id) {
    // The row goes first: a folder without a row is cleared by `recover`.
    await write(async () => {
      const row = await rows.find(id);
      if (row) await batch([...(await prepareShow(id, null)), row.prepareDestroyPermanently()]);
    });
    await files.remove(projectFolder(id));
  },

  exporting: async () => (await rows.all()).filter(({ columns }) => columns.status === 'exporting').flatMap(readable),

  watch: (listener) => rows.watch((all) => listener(all.flatMap(readable).sort((a, b) => b.updatedAt - a.updatedAt))),

  async recover() {
    await store.claim();
    const all = (await rows.all()).map((row) => row.columns);
    for (const { id, status, output_uri } of all) {
      if (status === 'exporting') await update(id, DRAFT);
      await keepOneExport(id, output_uri);
    }
    // A removed slide's photo was kept only for undo.
    const slideshows = (await rows.where('type', 'slideshow')).flatMap(readable);
    for (const { id, sources } of slideshows)
      await emptyExcept(
        slidesFolder(id),
        sources.map(({ uri }) => uri),
      );
    await emptyExcept(
      PROJECTS_FOLDER,
      all.map(({ id }) => projectFolder(id)),
    );
  },
};
