import { SLIDE_COUNT, slideshowFor, type EditSpec } from '@video-stamp/model';
import { newProjectId, projectFolder } from '../../data/paths';
import { projects } from '../../data/projects';
import type { Project, Slide } from '../../data/projects.types';
import { sourcesOf } from '../../data/shows';
import type { AdoptionProgress } from '../../editing/adoptFiles';
import { adoptPhotos, type Adoption } from '../../editing/slides/adoptPhotos';
import { files } from '../../platform/files';
import type { PickedFile } from '../../platform/picker.types';

/** The photos of a slideshow that is yet to be made. They may come from several picks. */
export class PhotoBatch {
  private readonly id = newProjectId();
  private slides: Slide[] = [];
  private made: Promise<Project> | null = null;

  get room(): number {
    return SLIDE_COUNT.max - this.slides.length;
  }

  /** Resolves to all the slides so far, and what this pick left out. */
  async take(
    picked: PickedFile[],
    signal: AbortSignal,
    onProgress: (progress: AdoptionProgress) => void,
  ): Promise<Adoption> {
    const adoption = await adoptPhotos(picked, { projectId: this.id, room: this.room, signal, onProgress });
    this.slides = [...this.slides, ...adoption.slides];
    return { ...adoption, slides: this.slides };
  }

  async create(edit: EditSpec): Promise<Project> {
    const show = { slides: this.slides, settings: slideshowFor(this.slides.map(({ source }) => source.info)) };
    try {
      return await (this.made ??= projects.create({
        id: this.id,
        type: 'slideshow',
        sources: sourcesOf(show),
        edit,
        show,
      }));
    } catch (error) {
      this.made = null;
      throw error;
    }
  }

  /** Removes the copies, unless a project has them. */
  async discard(): Promise<void> {
    if (!this.made) await files.remove(projectFolder(this.id));
  }
}
