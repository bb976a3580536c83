import { OUTPUT_TYPES, toProblem, type Problem } from '@video-stamp/model';
import { makeAutoObservable, observableRef, runInAction } from 'mobx';
import type { Project } from '../../data/projects.types';
import { gallery } from '../../platform/gallery';
import type { ExportedFile } from '../../platform/gallery.types';
import { formatOf } from './forecast';

/** Gets a finished export out of the app: to the gallery, or through the share sheet. */
export class Delivery {
  status: 'unsaved' | 'saving' | 'saved' | 'denied' = 'unsaved';
  problem: Problem | null = null;
  canShare = false;
  private readonly file: ExportedFile;

  constructor(project: Project, path: string) {
    this.file = { path, mimeType: OUTPUT_TYPES[formatOf(project)] };
    makeAutoObservable<Delivery, 'file'>(this, { file: false, problem: observableRef });
    void this.attempt(async () => {
      const canShare = await gallery.canShare(this.file);
      runInAction(() => (this.canShare = canShare));
    });
  }

  async save(): Promise<void> {
    this.status = 'saving';
    const outcome = await this.attempt(() => gallery.save(this.file));
    runInAction(() => (this.status = outcome ?? 'unsaved'));
  }

  async share(): Promise<void> {
    await this.attempt(() => gallery.share(this.file));
  }

  private async attempt<Result>(step: () => Promise<Result>): Promise<Result | undefined> {
    this.problem = null;
    try {
      return await step();
    } catch (error) {
      runInAction(() => (this.problem = toProblem(error)));
      return undefined;
    }
  }
}
