import {
  justBefore,
  moveTrim,
  planSound,
  snapTrim,
  stretchOf,
  toOutputMs,
  toProblem,
  type EditSpec,
  type OutputMs,
  type Problem,
  type SoundPlan,
  type SourceMs,
  type Span,
  type Stretch,
  type VideoInfo,
} from '@video-stamp/model';
import { makeAutoObservable, observableRef } from 'mobx';
import type { EditorStore } from '../../editing/EditorStore';
import type { Playhead } from '../../editing/stage/Playhead';
import type { Edge } from '../../editing/trim/range';
import { engine } from '../../platform/engine';
import { saveThumbnail } from './saveThumbnail';

export type VideoNews =
  { kind: 'saving' } | { kind: 'saved'; atMs: SourceMs } | { kind: 'denied' } | { kind: 'failed'; problem: Problem };

/** A clip's trim, speed and sound. Only the engine knows where frames start, so exact moves wait their turn for it. */
export class VideoStore {
  /** What became of the last thumbnail or exact move. */
  news: VideoNews | null = null;
  private dragging = false;
  private queue = Promise.resolve();

  constructor(
    readonly editor: EditorStore,
    readonly info: VideoInfo,
    readonly playhead: Playhead,
  ) {
    makeAutoObservable<this, 'queue'>(
      this,
      { news: observableRef, editor: false, info: false, playhead: false, queue: false },
      { autoBind: true },
    );
  }

  get stretch(): Stretch {
    return stretchOf(this.info, this.editor.edit);
  }

  get lengthMs(): OutputMs {
    return toOutputMs(this.stretch.end, this.stretch);
  }

  get sound(): SoundPlan {
    return planSound(this.info, this.editor.edit);
  }

  change(patch: Partial<Pick<EditSpec, 'speed' | 'audioMode' | 'audioUri'>>): void {
    this.editor.apply({ ...this.editor.edit, ...patch });
  }

  drag(edge: Edge, to: number): void {
    this.news = null;
    this.dragging = true;
    this.editor.adjust(moveTrim(this.info, this.editor.edit, edge, to));
    this.show(edge);
  }

  /** Ends a drag on the nearest frame. The drag and this are one step to undo. */
  drop(edge: Edge): void {
    const { editor, playhead } = this;
    const [at, shown] = [this.stretch[edge], playhead.atMs];
    this.dragging = false;
    this.inTurn(async () => {
      const { start, end } = await this.frameAt(at);
      // The user may have moved on meanwhile, and what they did since stands.
      if (this.stretch[edge] !== at) return;
      editor.adjust(snapTrim(this.info, editor.edit, edge, [start, end]));
      if (!this.dragging) editor.settle();
      if (playhead.atMs === shown && !playhead.playing) this.show(edge);
    });
  }

  step(edge: Edge, by: 1 | -1): void {
    this.inTurn(async () => {
      const from = this.stretch[edge];
      const to = await this.boundaryFrom(from, by);
      if (this.stretch[edge] !== from) return;
      this.editor.apply(snapTrim(this.info, this.editor.edit, edge, [to]));
      this.show(edge);
    });
  }

  stepPlayhead(by: 1 | -1): void {
    this.playhead.pause();
    this.inTurn(async () => {
      const { start, end } = await this.frameAt(this.playhead.atMs);
      this.playhead.seek(by > 0 ? end : await this.boundaryFrom(start, by));
    });
  }

  extractThumbnail(): void {
    const { playhead, editor } = this;
    // A player stops a little late, so it is sent back to the frame that is saved.
    playhead.seek(playhead.shownMs);
    const [{ atMs }, { edit }] = [playhead, editor];
    this.inTurn(async () => {
      this.tell({ kind: 'saving' });
      const { start } = await this.frameAt(atMs);
      if (playhead.atMs === atMs && !playhead.playing) playhead.seek(start);
      const outcome = await saveThumbnail(editor.source, edit, start);
      this.tell(outcome === 'saved' ? { kind: 'saved', atMs: start } : { kind: 'denied' });
    });
  }

  private show(edge: Edge): void {
    this.playhead.keepTo(this.stretch);
    this.playhead.seek(this.stretch[edge]);
  }

  private frameAt(atMs: SourceMs): Promise<Span> {
    return engine.frameSpan({ uri: this.editor.source.uri, atMs });
  }

  private async boundaryFrom(at: SourceMs, by: 1 | -1): Promise<SourceMs> {
    return by > 0 ? (await this.frameAt(at)).end : (await this.frameAt(justBefore(at))).start;
  }

  private inTurn(task: () => Promise<void>): void {
    this.news = null;
    this.queue = this.queue.then(task).catch((error: unknown) => {
      this.editor.settle();
      this.tell({ kind: 'failed', problem: toProblem(error) });
    });
  }

  private tell(news: VideoNews): void {
    this.news = news;
  }
}
