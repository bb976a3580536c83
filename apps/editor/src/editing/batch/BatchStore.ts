import {
  batchCounters,
  changeItem,
  itemEdit,
  tidyAdjustments,
  timeDoubt,
  withLayerPatchesIn,
  withOverlaysIn,
  type Counter,
  type EditSpec,
  type ItemAdjustments,
  type Scope,
  type TimeDoubt,
} from '@video-stamp/model';
import { compareStructural, makeAutoObservable } from 'mobx';
import { isOpened } from '../../data/batches';
import type { BatchItem, ItemChoices, OpenedItem } from '../../data/batches.types';

/** What undo covers in a batch: the shared edit, and the choices for each file that opened, in order. */
type BatchState = { edit: EditSpec; choices: readonly ItemChoices[] };

type History = { present(): BatchState; apply(next: BatchState): void; settle(): void };

/** The same object if nothing differs, which is how a save tells the rows to write. */
function withChange(choices: ItemChoices, change: Partial<ItemChoices>): ItemChoices {
  const next = { ...choices, ...change };
  return compareStructural(next, choices) ? choices : next;
}

/** Which file of a batch is shown, and whom a change is for. */
export class BatchStore {
  index = 0;
  scope: Scope = 'all';
  /** Read their choices through `choicesAt`, since these are as they were stored. */
  readonly files: readonly OpenedItem[];
  readonly unopened: readonly BatchItem[];

  constructor(
    items: readonly BatchItem[],
    private readonly history: History,
  ) {
    this.files = items.filter(isOpened);
    this.unopened = items.filter((item) => !isOpened(item));
    makeAutoObservable<this, 'history'>(
      this,
      { files: false, unopened: false, history: false, choicesAt: false, editAt: false, doubtAt: false },
      { autoBind: true },
    );
  }

  get shared(): EditSpec {
    return this.history.present().edit;
  }

  get file(): OpenedItem {
    return this.files[this.index]!;
  }

  get choices(): ItemChoices {
    return this.choicesAt(this.index);
  }

  /** The places of the files that will be exported. */
  get included(): number[] {
    return this.history.present().choices.flatMap(({ leftOut }, index) => (leftOut ? [] : [index]));
  }

  /** The shown file's number among them. One that is left out has none. */
  get counter(): Counter | undefined {
    return batchCounters(this.history.present().choices.map(({ leftOut }) => !leftOut))[this.index];
  }

  /** The places of those whose time is missing or estimated. */
  get doubtful(): number[] {
    return this.included.filter((index) => this.doubtAt(index));
  }

  choicesAt(index: number): ItemChoices {
    return this.history.present().choices[index]!;
  }

  editAt(index: number): EditSpec {
    return itemEdit(this.shared, this.choicesAt(index).adjustments, this.files[index]!.source.info);
  }

  doubtAt(index: number): TimeDoubt | null {
    return timeDoubt(this.editAt(index), this.files[index]!.source.info.capture);
  }

  show(index: number): void {
    this.history.settle();
    if (this.files[index]) this.index = index;
  }

  setScope(scope: Scope): void {
    this.history.settle();
    this.scope = scope;
  }

  setLeftOut(indices: readonly number[], leftOut: boolean): void {
    this.choose(indices, { leftOut });
  }

  /** Also brings the file back, if it was left out. */
  setTime(index: number, customEpochMs: number): void {
    const time = { source: 'custom', customEpochMs } as const;
    this.choose([index], { leftOut: false, adjustments: { ...this.choicesAt(index).adjustments, time } });
  }

  /** Has the shown file follow the shared edit in these parts again. */
  share(...parts: (keyof ItemAdjustments)[]): void {
    const dropped = Object.fromEntries(parts.map((part) => [part, undefined]));
    this.choose([this.index], { adjustments: tidyAdjustments({ ...this.choices.adjustments, ...dropped }) });
  }

  /** `from`, changed so that the shown file has the edit `next`. */
  edited(from: BatchState, next: EditSpec): BatchState {
    // An added overlay is on every file, so what is done to it next should be too.
    if (next.overlays.length > from.edit.overlays.length) this.scope = 'all';
    const before = { shared: from.edit, own: from.choices[this.index]!.adjustments };
    const { shared, own } = changeItem(before, this.file.source.info, next, this.scope);
    const choices = from.choices.map((each, at) => (at === this.index ? withChange(each, { adjustments: own }) : each));
    return { edit: shared, choices };
  }

  /** With the shared overlays that `order` lists by their places. */
  arranged(order: readonly number[]): BatchState {
    const { edit, choices } = this.history.present();
    return {
      edit: withOverlaysIn(edit, order),
      choices: choices.map((each) => withChange(each, { adjustments: withLayerPatchesIn(each.adjustments, order) })),
    };
  }

  /** After undo or redo, turns to the file that changed, if only one did. */
  follow(before: BatchState): void {
    const changed = [...this.changedSince(before).keys()];
    if (changed.length === 1) this.index = this.files.findIndex(({ id }) => id === changed[0]);
  }

  /** By item id. Without `before`, it is every file. */
  changedSince(before: BatchState | null): Map<string, ItemChoices> {
    const { choices } = this.history.present();
    return new Map(choices.flatMap((each, at) => (each === before?.choices[at] ? [] : [[this.files[at]!.id, each]])));
  }

  private choose(indices: readonly number[], change: Partial<ItemChoices>): void {
    const { edit, choices } = this.history.present();
    const chosen = new Set(indices);
    this.history.apply({
      edit,
      choices: choices.map((each, at) => (chosen.has(at) ? withChange(each, change) : each)),
    });
  }
}
