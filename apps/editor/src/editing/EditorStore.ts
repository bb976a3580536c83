import {
  adjust,
  redo,
  settle,
  startHistory,
  undo,
  withOverlay,
  withoutOverlay,
  type EditSpec,
  type History,
  type MediaInfo,
  type OverlayLayer,
  type Placement,
} from '@video-stamp/model';
import { compareStructural, makeAutoObservable, observableRef, runInAction } from 'mobx';
import type { Project, Projects } from '../data/projects.types';

/** While a move goes on, the edit is saved this often rather than at every frame. */
const SAVE_EVERY_MS = 250;

/** One project's edit, with undo and redo. It saves each change as it is made. */
export class EditorStore {
  saveFailed = false;
  /** The overlay that was last chosen, or the kind of one that is about to be added. */
  private selection: number | OverlayLayer['kind'] | null = null;
  private history: History<EditSpec>;
  private saved: EditSpec;
  private saving = Promise.resolve(true);
  private timer: ReturnType<typeof setTimeout> | undefined = undefined;

  constructor(
    readonly project: Project,
    private readonly storage: Pick<Projects, 'saveEdit'>,
  ) {
    this.history = startHistory(project.edit);
    this.saved = project.edit;
    makeAutoObservable<this, 'history' | 'saved' | 'saving' | 'timer' | 'storage'>(
      this,
      { history: observableRef, project: false, storage: false, saved: false, saving: false, timer: false },
      { autoBind: true },
    );
  }

  get info(): MediaInfo {
    return this.project.sources[0].info;
  }

  get edit(): EditSpec {
    return this.history.present;
  }

  get canUndo(): boolean {
    return this.history.past.length > 0;
  }

  get canRedo(): boolean {
    return this.history.future.length > 0;
  }

  /** A change within a move, such as a slider's. All of them until `settle` are one step to undo. */
  adjust(edit: EditSpec): void {
    if (compareStructural(edit, this.edit)) return;
    this.history = adjust(this.history, edit);
    this.timer ??= setTimeout(() => void this.save(), SAVE_EVERY_MS);
  }

  settle(): void {
    this.moveTo(settle(this.history));
  }

  /** A change that is a step of its own. */
  apply(edit: EditSpec): void {
    this.history = settle(this.history);
    this.adjust(edit);
    this.settle();
  }

  place(index: number, placement: Placement): void {
    const layer = this.edit.overlays[index];
    if (layer) this.put(index, { ...layer, ...placement });
  }

  /** The overlay that this kind's editor works on: the chosen one, or else the top one. Past the last, it is new. */
  indexOf(kind: OverlayLayer['kind']): number {
    const { selection } = this;
    const kinds = this.edit.overlays.map((layer) => layer.kind);
    if (selection === kind || !kinds.includes(kind)) return kinds.length;
    return typeof selection === 'number' && kinds[selection] === kind ? selection : kinds.lastIndexOf(kind);
  }

  select(selection: number | OverlayLayer['kind']): void {
    this.selection = selection;
  }

  /** Replaces or adds an overlay, as a step of its own, and chooses it. */
  put(index: number, layer: OverlayLayer): void {
    this.apply(withOverlay(this.edit, index, layer));
    this.selection = index;
  }

  remove(index: number): void {
    const { selection } = this;
    this.apply(withoutOverlay(this.edit, index));
    if (typeof selection === 'number' && selection >= index) this.selection = selection > index ? selection - 1 : null;
  }

  undo(): void {
    this.moveTo(undo(this.history));
  }

  redo(): void {
    this.moveTo(redo(this.history));
  }

  /** Resolves, after any save that is under way, to whether the newest edit is on disk. */
  save(): Promise<boolean> {
    clearTimeout(this.timer);
    this.timer = undefined;
    this.saving = this.saving.then(this.write);
    return this.saving;
  }

  private moveTo(history: History<EditSpec>): void {
    this.history = history;
    void this.save();
  }

  private async write(): Promise<boolean> {
    const { edit } = this;
    // A failed write may have got part of the way, so after one even an unchanged edit is written.
    if (edit === this.saved && !this.saveFailed) return true;
    try {
      await this.storage.saveEdit(this.project.id, edit);
      this.saved = edit;
      runInAction(() => (this.saveFailed = false));
      return true;
    } catch (error) {
      console.warn('An edit could not be saved', error);
      runInAction(() => (this.saveFailed = true));
      return false;
    }
  }
}
