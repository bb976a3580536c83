import { toProblem, type Problem } from '@video-stamp/model';
import { action, makeObservable, observableRef } from 'mobx';
import { picker } from '../../platform/picker';
import type { PickedFile, PickRequest } from '../../platform/picker.types';
import { settingsStore } from '../../stores/settings';
import type { Tool } from '../../tools';
import { importFile } from './importFile';

export type ImportState =
  | { status: 'choosing' }
  | { status: 'denied' }
  | { status: 'copying' | 'reading'; name: string }
  | { status: 'failed'; problem: Problem; name?: string };

export class ImportStore {
  state: ImportState = { status: 'choosing' };
  private attempt = new AbortController();

  constructor(
    private readonly tool: Tool,
    private readonly onImported: (projectId: string) => void,
  ) {
    makeObservable<ImportStore, 'show'>(this, { state: observableRef, show: action });
  }

  /** A photo library cannot be asked for GIFs alone. */
  get onlyGifs(): boolean {
    return this.tool.kinds.every((kind) => kind === 'gif');
  }

  fromLibrary(): Promise<void> {
    return this.take(async (request, signal) => {
      const granted = (await picker.requestAccess()) === 'granted';
      this.show({ status: granted ? 'choosing' : 'denied' }, signal);
      return granted && !signal.aborted ? picker.fromLibrary(request) : [];
    });
  }

  fromFiles(): Promise<void> {
    return this.take((request) => picker.fromFiles(request));
  }

  stop(): void {
    this.attempt.abort();
  }

  private async take(pick: (request: PickRequest, signal: AbortSignal) => Promise<PickedFile[]>): Promise<void> {
    this.stop();
    const { signal } = (this.attempt = new AbortController());
    let picked: PickedFile | undefined;
    try {
      [picked] = await pick({ kinds: this.tool.kinds, limit: 1 }, signal);
      if (!picked) return;
      const { name } = picked;
      this.show({ status: 'copying', name }, signal);
      const project = await importFile(picked, {
        type: this.tool.id,
        kinds: this.tool.kinds,
        edit: this.tool.firstEdit(settingsStore.values),
        signal,
        onCopied: () => this.show({ status: 'reading', name }, signal),
      });
      if (!signal.aborted) this.onImported(project.id);
    } catch (error) {
      this.show({ status: 'failed', problem: toProblem(error), name: picked?.name }, signal);
    }
  }

  private show(state: ImportState, signal: AbortSignal): void {
    if (!signal.aborted) this.state = state;
  }
}
