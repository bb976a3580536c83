import { toProblem, type Problem } from '@video-stamp/model';
import { reaction } from 'mobx';
import { drafts } from '../../data/drafts';
import { SAVE_EVERY_MS } from '../../editing/EditorStore';
import type { DesignerStore } from './DesignerStore';

/** Keeps a designer's unsaved changes on disk, so that they outlive the app. */
export class DraftKeeper {
  private isOver = false;

  constructor(
    private readonly designer: DesignerStore,
    private readonly onProblem: (problem: Problem) => void,
  ) {}

  /** Keeps each change from now on. Returns how to stop. */
  watch(): () => void {
    const keep = (): void => void this.keep();
    const stop = reaction(() => this.designer.sketch, keep, { delay: SAVE_EVERY_MS });
    return () => {
      stop();
      keep();
    };
  }

  async keep(): Promise<void> {
    const { template, design, placement, hasChanges } = this.designer;
    const draft = design && hasChanges && !this.isOver ? { design, placement } : null;
    await drafts.set(template?.id, draft).catch((error: unknown) => this.onProblem(toProblem(error)));
  }

  /** The design was saved or given up. */
  drop(): Promise<void> {
    this.isOver = true;
    return this.keep();
  }
}
