import { adjust, redo, settle, startHistory, undo, type History } from '@video-stamp/model';
import { compareStructural, makeAutoObservable, observableRef } from 'mobx';

/** A state that can be observed, with undo and redo. */
export class Steps<State> {
  history: History<State>;

  constructor(first: State) {
    this.history = startHistory(first);
    makeAutoObservable(this, { history: observableRef }, { autoBind: true });
  }

  get present(): State {
    return this.history.present;
  }

  get canUndo(): boolean {
    return this.history.past.length > 0;
  }

  get canRedo(): boolean {
    return this.history.future.length > 0;
  }

  /** A change within a move, such as a slider's. All of them until `settle` are one step to undo. */
  adjust(next: State): void {
    if (!compareStructural(next, this.present)) this.history = adjust(this.history, next);
  }

  settle(): void {
    this.history = settle(this.history);
  }

  /** A change that is a step of its own. */
  apply(next: State): void {
    this.settle();
    this.adjust(next);
    this.settle();
  }

  /** A change that belongs to the last step, even if that has ended. */
  amend(present: State): void {
    this.history = { ...this.history, present };
  }

  /** Goes back to an earlier `history`, as if nothing had been done since. */
  rewind(history: History<State>): void {
    this.history = history;
  }

  undo(): void {
    this.history = undo(this.history);
  }

  redo(): void {
    this.history = redo(this.history);
  }
}
