import { EMPTY_EDIT, MAX_BATCH_FILES, SLIDE_COUNT, toProblem, type Problem } from '@video-stamp/model';
import { action, makeObservable, observableRef } from 'mobx';
import type { AdoptionProgress } from '../../editing/adoptFiles';
import type { Adoption } from '../../editing/slides/adoptPhotos';
import { picker } from '../../platform/picker';
import type { PickedFile, PickRequest } from '../../platform/picker.types';
import { settingsStore } from '../../stores/settings';
import type { Tool } from '../../tools';
import { importBatch } from './importBatch';
import { importFile, type EditFor } from './importFile';
import { PhotoBatch } from './PhotoBatch';

export type ImportState =
  | { status: 'choosing' }
  | { status: 'denied' }
  | { status: 'copying' | 'reading'; name: string }
  | { status: 'gathering'; progress: AdoptionProgress }
  | { status: 'review'; adoption: Adoption }
  | { status: 'failed'; problem: Problem; name?: string };

export class ImportStore {
  state: ImportState = { status: 'choosing' };
  /** For a tool that takes many photos. */
  readonly batch: PhotoBatch | null;
  private attempt = new AbortController();

  constructor(
    private readonly tool: Tool,
    private readonly onImported: (projectId: string) => void,
  ) {
    this.batch = tool.id === 'slideshow' ? new PhotoBatch() : null;
    makeObservable<ImportStore, 'show'>(this, { state: observableRef, show: action });
  }

  /** A photo library cannot be asked for GIFs alone. */
  get onlyGifs(): boolean {
    return this.tool.kinds.every((kind) => kind === 'gif');
  }

  /** Whether several files make a batch. */
  get takesMany(): boolean {
    return this.tool.id === 'timestamp' || this.tool.id === 'watermark';
  }

  fromLibrary(): Promise<void> {
    return this.take(async (request, signal) => {
      const granted = (await picker.requestAccess()) === 'granted';
      if (!granted || this.state.status !== 'review') this.show({ status: granted ? 'choosing' : 'denied' }, signal);
      return granted && !signal.aborted ? picker.fromLibrary(request) : [];
    });
  }

  fromFiles(): Promise<void> {
    return this.take((request) => picker.fromFiles(request));
  }

  fromHand(files: PickedFile[]): Promise<void> {
    return this.take(async () => files);
  }

  /** Makes a slideshow of the photos so far. */
  async proceed(): Promise<void> {
    const { signal } = this.attempt;
    try {
      const project = await this.batch?.create(EMPTY_EDIT);
      if (project && !signal.aborted) this.onImported(project.id);
    } catch (error) {
      this.show({ status: 'failed', problem: toProblem(error) }, signal);
    }
  }

  stop(): void {
    this.attempt.abort();
    // What this misses is cleared at the next start.
    this.batch?.discard().catch(console.warn);
  }

  private async take(pick: (request: PickRequest, signal: AbortSignal) => Promise<PickedFile[]>): Promise<void> {
    this.attempt.abort();
    const { signal } = (this.attempt = new AbortController());
    let picked: PickedFile | undefined;
    try {
      const { batch } = this;
      if (batch)
        return await this.gather(batch, await pick({ kinds: this.tool.kinds, limit: batch.room }, signal), signal);
      const { id: type, kinds } = this.tool;
      const editFor: EditFor = (picture, id) => this.tool.firstEdit(settingsStore.values, picture, id);
      const all = await pick({ kinds, limit: this.takesMany ? MAX_BATCH_FILES : 1 }, signal);
      if (this.takesMany && all.length > 1) {
        const onProgress = (progress: AdoptionProgress): void => this.show({ status: 'gathering', progress }, signal);
        const { id } = await importBatch(all, { type, editFor, signal, onProgress });
        return signal.aborted ? undefined : this.onImported(id);
      }
      [picked] = all;
      if (!picked) return;
      const { name } = picked;
      this.show({ status: 'copying', name }, signal);
      const project = await importFile(picked, {
        type,
        kinds,
        editFor,
        signal,
        onCopied: () => this.show({ status: 'reading', name }, signal),
      });
      if (!signal.aborted) this.onImported(project.id);
    } catch (error) {
      this.show({ status: 'failed', problem: toProblem(error), name: picked?.name }, signal);
    }
  }

  private async gather(batch: PhotoBatch, picked: PickedFile[], signal: AbortSignal): Promise<void> {
    if (picked.length === 0) return;
    const adoption = await batch.take(picked, signal, (progress) =>
      this.show({ status: 'gathering', progress }, signal),
    );
    if (signal.aborted) return;
    const { slides, leftOut, surplus } = adoption;
    if (slides.length >= SLIDE_COUNT.min && leftOut.length + surplus === 0) await this.proceed();
    else this.show({ status: 'review', adoption }, signal);
  }

  private show(state: ImportState, signal: AbortSignal): void {
    if (!signal.aborted) this.state = state;
  }
}
