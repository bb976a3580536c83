import {
  checkKind,
  editForOtherFile,
  pairFiles,
  ProblemError,
  toProblem,
  withFileTimes,
  type MediaKind,
  type Pair,
  type Problem,
} from '@video-stamp/model';
import { makeAutoObservable, observableRef } from 'mobx';
import type { Missing } from '../../data/missing';
import { newPathIn, originalsFolder } from '../../data/paths';
import { projects } from '../../data/projects';
import type { Project, ProjectSource } from '../../data/projects.types';
import { engine } from '../../platform/engine';
import { files } from '../../platform/files';
import { nameOf } from '../../platform/pathParts';
import { picker } from '../../platform/picker';
import type { PickedFile } from '../../platform/picker.types';
import { adoptSound } from '../sound/useSoundPicker';

type Pairs = Pair<ProjectSource>[];

export type SearchState =
  | { status: 'waiting' | 'reading' | 'unmatched' }
  | { status: 'asking'; pairs: Pairs }
  | { status: 'failed'; problem: Problem };

/** Finds a project's missing files again. A file always comes with the time that is read from it now. */
export class Search {
  state: SearchState = { status: 'waiting' };
  /** Copies that the project does not own. */
  private copies: string[] = [];

  constructor(
    private readonly project: Project,
    private readonly missing: Missing,
    private readonly onFound: () => void,
  ) {
    makeAutoObservable<this, 'project' | 'missing' | 'onFound' | 'copies'>(
      this,
      { state: observableRef, project: false, missing: false, onFound: false, copies: false },
      { autoBind: true },
    );
  }

  private get kinds(): MediaKind[] {
    return [...new Set(this.missing.sources.map(({ info }) => info.kind))];
  }

  findSources(from: 'fromLibrary' | 'fromFiles'): Promise<void> {
    return this.attempt(async () => {
      const { sources } = this.missing;
      if (from === 'fromLibrary' && (await picker.requestAccess()) === 'denied')
        throw new ProblemError('photos-denied');
      const picked = await picker[from]({ kinds: this.kinds, limit: sources.length });
      if (picked.length === 0) return { status: 'waiting' };
      const pairs = pairFiles(sources, await this.read(picked));
      if (pairs.length === 0) return { status: 'unmatched' };
      return pairs.every(({ same }) => same) ? this.use(pairs) : { status: 'asking', pairs };
    });
  }

  /** Answers whether files that differ from the lost ones are to be used. */
  answer(pairs: Pairs, yes: boolean): Promise<void> {
    this.state = { status: 'reading' };
    return this.attempt(() => this.use(pairs.filter(({ same }) => same || yes)));
  }

  findSound(): Promise<void> {
    return this.attempt(async () => {
      const picked = await picker.sound();
      if (!picked) return { status: 'waiting' };
      this.show({ status: 'reading' });
      const { id, edit, show } = this.project;
      const uri = await adoptSound(picked, id);
      // The start that was chosen in one song may lie past the end of another.
      const start = nameOf(uri) === nameOf(this.missing.sound ?? '') ? {} : { musicOffsetMs: 0 };
      await (show
        ? projects.saveShow(id, edit, { ...show, settings: { ...show.settings, musicUri: uri, ...start } })
        : projects.saveEdit(id, { ...edit, audioUri: uri }));
      this.onFound();
      return { status: 'reading' };
    });
  }

  /** Among several files, one that cannot be used costs only itself. */
  private async read(picked: PickedFile[]): Promise<ProjectSource[]> {
    this.show({ status: 'reading' });
    const { kinds } = this;
    const [found, errors]: [ProjectSource[], unknown[]] = [[], []];
    for (const file of picked) {
      const source = { ...file, uri: newPathIn(originalsFolder(this.project.id), file.name) };
      this.copies.push(source.uri);
      try {
        await files.adopt(file, source.uri);
        const info = await engine.inspect(source);
        checkKind(info, kinds);
        found.push({ ...source, info });
      } catch (error) {
        errors.push(error);
      }
    }
    if (found.length === 0) throw errors[0];
    return found;
  }

  private async use(pairs: Pairs): Promise<SearchState> {
    if (pairs.length === 0) return { status: 'waiting' };
    const { id, edit, show, batchSize } = this.project;
    const same = pairs.every((pair) => pair.same);
    const found = new Map(pairs.map((pair) => [pair.lost.uri, pair.found]));
    // A save that fails may yet go through with the next. If it does not, start-up clears these.
    this.copies = this.copies.filter((uri) => !pairs.some((pair) => pair.found.uri === uri));
    // The edit of a slideshow or a batch is that of all its files. Only a batch keeps its typed times elsewhere.
    const forOthers = batchSize ? edit : show ? withFileTimes(edit) : editForOtherFile(edit);
    await projects.replaceSources(id, found, same ? undefined : forOthers);
    this.onFound();
    return { status: 'reading' };
  }

  private async attempt(step: () => Promise<SearchState>): Promise<void> {
    const state = await step().catch((error: unknown): SearchState => ({
      status: 'failed',
      problem: toProblem(error),
    }));
    if (state.status !== 'asking') await Promise.allSettled(this.copies.splice(0).map((uri) => files.remove(uri)));
    this.show(state);
  }

  private show(state: SearchState): void {
    this.state = state;
  }
}
