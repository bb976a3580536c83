import { files } from '../platform/files';
import { projectFolder } from './paths';
import { projects } from './projects';

/** A picture as a data URI, and what it was drawn from. */
export type StoredThumbnail = { key: string; uri: string };

const pathOf = (id: string): string => `${projectFolder(id)}/thumbnail.json`;

/** Each project's last thumbnail. It is a cache: one that cannot be read or written is drawn again. */
export const thumbnails = {
  async find(id: string): Promise<StoredThumbnail | null> {
    try {
      return JSON.parse(await files.readText(pathOf(id))) as StoredThumbnail;
    } catch {
      return null;
    }
  },

  async keep(id: string, thumbnail: StoredThumbnail): Promise<void> {
    try {
      await files.write(pathOf(id), JSON.stringify(thumbnail), 'utf8');
      // Writing brings back the folder of a project that was deleted meanwhile.
      if (!(await projects.has(id))) await files.remove(projectFolder(id));
    } catch (error) {
      console.warn('A thumbnail could not be kept', error);
    }
  },
};
