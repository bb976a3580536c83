import { toProblem, type Problem } from '@video-stamp/model';
import { projects } from '../data/projects';
import { files } from '../platform/files';
import { EditorStore } from './EditorStore';

export type Opening =
  | { status: 'loading' }
  | { status: 'open'; editor: EditorStore }
  | { status: 'gone' | 'missing' }
  | { status: 'failed'; problem: Problem };

async function open(projectId: string): Promise<Opening> {
  try {
    const project = await projects.find(projectId);
    if (!project) return { status: 'gone' };
    const present = await Promise.all(project.sources.map(({ uri }) => files.exists(uri)));
    // A slideshow opens with some photos missing, so that they can be removed.
    return present.some(Boolean)
      ? { status: 'open', editor: new EditorStore(project, projects) }
      : { status: 'missing' };
  } catch (error) {
    return { status: 'failed', problem: toProblem(error) };
  }
}

const held = new Map<string, { opening: Promise<Opening>; holders: number }>();

/** Editors that are stacked over one project get one store, which lasts until the last of them lets go. */
export function holdEditor(projectId: string): { opening: Promise<Opening>; release(): void } {
  const entry = held.get(projectId) ?? { opening: open(projectId), holders: 0 };
  held.set(projectId, entry);
  entry.holders += 1;
  return {
    opening: entry.opening,
    release() {
      entry.holders -= 1;
      if (entry.holders === 0) held.delete(projectId);
    },
  };
}
