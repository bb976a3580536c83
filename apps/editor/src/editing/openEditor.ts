import { toProblem, type Problem } from '@video-stamp/model';
import { batches } from '../data/batches';
import { missingOf, type Missing } from '../data/missing';
import { projects } from '../data/projects';
import type { Project } from '../data/projects.types';
import { EditorStore } from './EditorStore';
import { holdProject } from './holdProject';

export type Opening =
  | { status: 'loading' }
  | { status: 'open'; editor: EditorStore }
  | { status: 'missing'; project: Project; missing: Missing }
  | { status: 'gone' }
  | { status: 'failed'; problem: Problem };

async function open(projectId: string, despiteMissing = false): Promise<Opening> {
  try {
    const project = await projects.find(projectId);
    if (!project) return { status: 'gone' };
    const missing = await missingOf(project);
    const stored = project.batchSize ? { items: await batches.items(projectId), save: batches.saveEdit } : undefined;
    return despiteMissing || (missing.sources.length === 0 && !missing.sound)
      ? { status: 'open', editor: new EditorStore(project, projects, stored) }
      : { status: 'missing', project, missing };
  } catch (error) {
    return { status: 'failed', problem: toProblem(error) };
  }
}

const held = new Map<string, { opening: Promise<Opening>; holders: number }>();

export type HeldEditor = {
  opening: Promise<Opening>;
  /** Tries again, after files were found or given up. */
  reopen(despiteMissing: boolean): Promise<Opening>;
  release(): void;
};

/** Editors that are stacked over one project get one store, which lasts until the last of them lets go. */
export function holdEditor(projectId: string): HeldEditor {
  const project = holdProject(projectId);
  const entry = held.get(projectId) ?? { opening: project.ready.then(() => open(projectId)), holders: 0 };
  held.set(projectId, entry);
  entry.holders += 1;
  return {
    opening: entry.opening,
    reopen: (despiteMissing) => (entry.opening = open(projectId, despiteMissing)),
    release() {
      entry.holders -= 1;
      if (entry.holders === 0) held.delete(projectId);
      project.release();
    },
  };
}
