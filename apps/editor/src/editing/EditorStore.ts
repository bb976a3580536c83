import {
  sizeOfAspect,
  withOverlay,
  withoutOverlay,
  type EditSpec,
  type MediaInfo,
  type OverlayLayer,
  type Placement,
  type Size,
} from '@video-stamp/model';
import { makeAutoObservable, runInAction } from 'mobx';
import type { Project, Projects, Show } from '../data/projects.types';
import { SlidePlayhead } from './slides/SlidePlayhead';
import { Steps } from './Steps';

type Kind = OverlayLayer['kind'];

/** All that undo covers. */
type State = Pick<Project, 'edit' | 'show'>;

/** While a move goes on, the edit is saved this often rather than at every frame. */
export const SAVE_EVERY_MS = 250;

/** One project's edit, with undo and redo. It saves each change as it is made. */
export class EditorStore {
  saveFailed = false;
  /** Only a slideshow has one. Its editors share it, so each shows the same slide. */
  readonly slidePlayhead: SlidePlayhead | undefined;
  /** For each kind, the overlay that was last chosen, or that one is about to be added. */
  private readonly selection = new Map<Kind, number | 'new'>();
  /** Each overlay's box as it was last drawn, in fractions of the frame. */
  private readonly shares = new Map<number, Size>();
  private readonly steps: Steps<State>;
  private saved: State;
  private saving = Promise.resolve(true);
  private timer: ReturnType<typeof setTimeout> | undefined = undefined;

  constructor(
    readonly project: Project,
    private readonly storage: Pick<Projects, 'saveEdit' | 'saveShow'>,
  ) {
    const { edit, show } = project;
    this.saved = { edit, show };
    this.steps = new Steps(this.saved);
    this.slidePlayhead = show && new SlidePlayhead(() => this.steps.present.show ?? show);
    makeAutoObservable<this, 'steps' | 'shares' | 'saved' | 'saving' | 'timer' | 'storage'>(
      this,
      {
        steps: false,
        shares: false,
        slidePlayhead: false,
        project: false,
        storage: false,
        saved: false,
        saving: false,
        timer: false,
      },
      { autoBind: true },
    );
  }

  /** For a slideshow, that of the slide at the playhead, with the size of the frame around it. */
  get info(): MediaInfo {
    if (!this.slidePlayhead) return this.project.sources[0].info;
    const { slide, show } = this.slidePlayhead;
    return { ...slide.source.info, ...sizeOfAspect(show.settings.aspect) };
  }

  get edit(): EditSpec {
    return this.steps.present.edit;
  }

  /** Whether a move, such as a slider's, has not been settled yet. */
  get moving(): boolean {
    return this.steps.history.open;
  }

  get canUndo(): boolean {
    return this.steps.canUndo;
  }

  get canRedo(): boolean {
    return this.steps.canRedo;
  }

  /** A change within a move, such as a slider's. All of them until `settle` are one step to undo. */
  adjust(edit: EditSpec): void {
    this.move({ edit });
  }

  adjustShow(show: Show): void {
    this.move({ show });
  }

  settle(): void {
    this.step(this.steps.settle);
  }

  /** A change that is a step of its own. */
  apply(edit: EditSpec): void {
    this.step(() => this.steps.apply({ ...this.steps.present, edit }));
  }

  applyShow(show: Show): void {
    this.step(() => this.steps.apply({ ...this.steps.present, show }));
  }

  place(index: number, placement: Placement): void {
    const layer = this.edit.overlays[index];
    if (layer) this.put(index, { ...layer, ...placement });
  }

  measure(index: number, share: Size): void {
    this.shares.set(index, share);
  }

  /** The size of an overlay's box on `frame`. It is nothing until the overlay has been drawn. */
  boxOf(index: number, frame: Size): Size {
    const { width = 0, height = 0 } = this.shares.get(index) ?? {};
    return { width: width * frame.width, height: height * frame.height };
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

  private move(change: Partial<State>): void {
    this.steps.adjust({ ...this.steps.present, ...change });
    this.timer ??= setTimeout(() => void this.save(), SAVE_EVERY_MS);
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
    const state = this.steps.present;
    const { edit, show } = state;
    // A failed write may have got part of the way, so after one even an unchanged edit is written.
    if (state === this.saved && !this.saveFailed) return true;
    try {
      const { id } = this.project;
      await (show ? this.storage.saveShow(id, edit, show) : this.storage.saveEdit(id, edit));
      this.saved = state;
      runInAction(() => (this.saveFailed = false));
      return true;
    } catch (error) {
      console.warn('An edit could not be saved', error);
      runInAction(() => (this.saveFailed = true));
      return false;
    }
  }
}
