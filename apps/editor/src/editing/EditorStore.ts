import {
  withOverlay,
  withoutOverlay,
  type EditSpec,
  type MediaInfo,
  type OverlayLayer,
  type Placement,
} from '@video-stamp/model';
import { makeAutoObservable, runInAction } from 'mobx';
import type { Project, Projects } from '../data/projects.types';
import { Steps } from './Steps';

type Kind = OverlayLayer['kind'];

/** While a move goes on, the edit is saved this often rather than at every frame. */
export const SAVE_EVERY_MS = 250;

/** One project's edit, with undo and redo. It saves each change as it is made. */
export class EditorStore {
  saveFailed = false;
  /** For each kind, the overlay that was last chosen, or that one is about to be added. */
  private readonly selection = new Map<Kind, number | 'new'>();
  private readonly steps: Steps<EditSpec>;
  private saved: EditSpec;
  private saving = Promise.resolve(true);
  private timer: ReturnType<typeof setTimeout> | undefined = undefined;

  constructor(
    readonly project: Project,
    private readonly storage: Pick<Projects, 'saveEdit'>,
  ) {
    this.steps = new Steps(project.edit);
    this.saved = project.edit;
    makeAutoObservable<this, 'steps' | 'saved' | 'saving' | 'timer' | 'storage'>(
      this,
      { steps: false, project: false, storage: false, saved: false, saving: false, timer: false },
      { autoBind: true },
    );
  }

  get info(): MediaInfo {
    return this.project.sources[0].info;
  }

  get edit(): EditSpec {
    return this.steps.present;
  }

  get canUndo(): boolean {
    return this.steps.canUndo;
  }

  get canRedo(): boolean {
    return this.steps.canRedo;
  }

  /** A change within a move, such as a slider's. All of them until `settle` are one step to undo. */
  adjust(edit: EditSpec): void {
    this.steps.adjust(edit);
    this.timer ??= setTimeout(() => void this.save(), SAVE_EVERY_MS);
  }

  settle(): void {
    this.step(this.steps.settle);
  }

  /** A change that is a step of its own. */
  apply(edit: EditSpec): void {
    this.step(() => this.steps.apply(edit));
  }

  place(index: number, placement: Placement): void {
    const layer = this.edit.overlays[index];
    if (layer) this.put(index, { ...layer, ...placement });
  }

  /** The overlay that this kind's editor works on: the chosen one, or else the top one. Past the last, it is new. */
  indexOf(kind: Kind): number {
    const chosen = this.selection.get(kind);
    const kinds = this.edit.overlays.map((layer) => layer.kind);
    if (chosen === 'new' || !kinds.includes(kind)) return kinds.length;
    return chosen !== undefined && kinds[chosen] === kind ? chosen : kinds.lastIndexOf(kind);
  }

  /** Chooses an overlay by its place, or by its kind one that is about to be added. */
  select(selection: number | Kind): void {
    if (typeof selection !== 'number') return void this.selection.set(selection, 'new');
    const layer = this.edit.overlays[selection];
    if (layer) this.selection.set(layer.kind, selection);
  }

  /** Replaces or adds an overlay, as a step of its own, and chooses it. */
  put(index: number, layer: OverlayLayer): void {
    this.apply(withOverlay(this.edit, index, layer));
    this.select(index);
  }

  remove(index: number): void {
    this.apply(withoutOverlay(this.edit, index));
  }

  undo(): void {
    this.step(this.steps.undo);
  }

  redo(): void {
    this.step(this.steps.redo);
  }

  /** Resolves, after any save that is under way, to whether the newest edit is on disk. */
  save(): Promise<boolean> {
    clearTimeout(this.timer);
    this.timer = undefined;
    this.saving = this.saving.then(this.write);
    return this.saving;
  }

  /** When overlays come or go, each choice follows its overlay. If that has gone, no other is chosen in its place. */
  private step(change: () => void): void {
    const before = this.edit.overlays;
    const kinds = new Set([...before.map(({ kind }) => kind), ...this.selection.keys()]);
    const chosen = [...kinds].map((kind) => ({ kind, layer: before[this.indexOf(kind)] }));
    change();
    void this.save();
    const after = this.edit.overlays;
    if (after.length === before.length) return;
    for (const { kind, layer } of chosen) {
      const index = after.findIndex((each) => (layer ? each === layer : each.kind === kind && !before.includes(each)));
      this.selection.set(kind, index < 0 ? 'new' : index);
    }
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
