import {
  moved,
  sizeOfAspect,
  withOverlay,
  withOverlaysIn,
  type EditSpec,
  type MediaInfo,
  type OverlayLayer,
  type Placement,
  type Size,
} from '@video-stamp/model';
import { makeAutoObservable, runInAction } from 'mobx';
import type { BatchItem, ItemChoices } from '../data/batches.types';
import type { Project, Projects, ProjectSource, Show } from '../data/projects.types';
import { BatchStore } from './batch/BatchStore';
import { SlidePlayhead } from './slides/SlidePlayhead';
import { Steps } from './Steps';

type Kind = OverlayLayer['kind'];

/** All that undo covers. */
type State = Pick<Project, 'edit' | 'show'> & { choices: readonly ItemChoices[] };

type StoredBatch = {
  items: readonly BatchItem[];
  save(projectId: string, edit: EditSpec, changed: ReadonlyMap<string, ItemChoices>): Promise<void>;
};

/** While a move goes on, the edit is saved this often rather than at every frame. */
export const SAVE_EVERY_MS = 250;

/** One project's edit, with undo and redo. It saves each change as it is made. */
export class EditorStore {
  saveFailed = false;
  /** Only a slideshow has one. Its editors share it, so each shows the same slide. */
  readonly slidePlayhead: SlidePlayhead | undefined;
  /** Only a batch has one. `edit`, `source` and `info` are then those of the file that it shows. */
  readonly batch: BatchStore | undefined;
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
    private readonly storedBatch?: StoredBatch,
  ) {
    const { edit, show } = project;
    const opened = storedBatch?.items.filter(({ source }) => source) ?? [];
    this.saved = { edit, show, choices: opened.map(({ leftOut, adjustments }) => ({ leftOut, adjustments })) };
    this.steps = new Steps(this.saved);
    this.batch =
      storedBatch &&
      new BatchStore(storedBatch.items, {
        present: () => this.steps.present,
        apply: (next) => this.step(() => this.steps.apply(next)),
        settle: () => this.settle(),
      });
    this.slidePlayhead = show && new SlidePlayhead(() => this.steps.present.show ?? show);
    makeAutoObservable<this, 'steps' | 'shares' | 'saved' | 'saving' | 'timer' | 'storage' | 'storedBatch'>(
      this,
      {
        steps: false,
        shares: false,
        slidePlayhead: false,
        project: false,
        storage: false,
        storedBatch: false,
        batch: false,
        saved: false,
        saving: false,
        timer: false,
      },
      { autoBind: true },
    );
  }

  get source(): ProjectSource {
    return this.batch?.file.source ?? this.project.sources[0];
  }

  /** For a slideshow, that of the slide at the playhead, with the size of the frame around it. */
  get info(): MediaInfo {
    if (!this.slidePlayhead) return this.source.info;
    const { slide, show } = this.slidePlayhead;
    return { ...slide.source.info, ...sizeOfAspect(show.settings.aspect) };
  }

  get edit(): EditSpec {
    return this.batch?.editAt(this.batch.index) ?? this.steps.present.edit;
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
    const { past, present, open } = this.steps.history;
    // Counted from where the move began, so that a value that it passed through is left on no file.
    this.move(this.batch?.edited((open && past[past.length - 1]) || present, edit) ?? { edit });
  }

  adjustShow(show: Show): void {
    this.move({ show });
  }

  settle(): void {
    this.step(this.steps.settle);
  }

  /** A change that is a step of its own. */
  apply(edit: EditSpec): void {
    this.step(() => this.steps.apply(this.batch?.edited(this.steps.present, edit) ?? { ...this.steps.present, edit }));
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
    this.arrange([...this.edit.overlays.keys()].filter((each) => each !== index));
  }

  /** Moves an overlay towards the top by so many places. */
  raise(index: number, places: number): void {
    this.arrange(moved([...this.edit.overlays.keys()], index, index + places));
  }

  undo(): void {
    this.travel(this.steps.undo);
  }

  redo(): void {
    this.travel(this.steps.redo);
  }

  /** Resolves, after any save that is under way, to whether the newest edit is on disk. */
  save(): Promise<boolean> {
    clearTimeout(this.timer);
    this.timer = undefined;
    this.saving = this.saving.then(this.write);
    return this.saving;
  }

  private arrange(order: readonly number[]): void {
    const { present } = this.steps;
    this.step(() =>
      this.steps.apply(this.batch?.arranged(order) ?? { ...present, edit: withOverlaysIn(present.edit, order) }),
    );
  }

  private travel(change: () => void): void {
    const before = this.steps.present;
    this.step(change);
    this.batch?.follow(before);
  }

  private move(change: Partial<State>): void {
    this.steps.adjust({ ...this.steps.present, ...change });
    this.timer ??= setTimeout(() => void this.save(), SAVE_EVERY_MS);
  }

  /** When overlays come, go or change places, each choice follows its overlay. If that has gone, no other is chosen in its place. */
  private step(change: () => void): void {
    const before = this.steps.present.edit.overlays;
    const kinds = new Set([...before.map(({ kind }) => kind), ...this.selection.keys()]);
    const chosen = [...kinds].map((kind) => ({ kind, layer: before[this.indexOf(kind)] }));
    change();
    // In a task of its own, so that the change is drawn first.
    clearTimeout(this.timer);
    this.timer = setTimeout(() => void this.save());
    const after = this.steps.present.edit.overlays;
    const reordered = after.some((layer, index) => layer !== before[index] && before.includes(layer));
    if (after.length === before.length && !reordered) return;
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
      const changed = this.batch?.changedSince(this.saveFailed ? null : this.saved);
      if (changed) await this.storedBatch?.save(id, edit, changed);
      else await (show ? this.storage.saveShow(id, edit, show) : this.storage.saveEdit(id, edit));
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
