import { storeThumbnail } from '../components/projects/thumbnails';
import { projects } from '../data/projects';
import { settingsStore } from '../stores/settings';

const holders = new Map<string, number>();
const removals = new Map<string, Promise<void>>();

/** Acts on "remove exported originals". It spares a project that is open, whose preview needs them. */
function removeOriginals(id: string): Promise<void> {
  const allowed = (): boolean => settingsStore.values.removeExportedOriginals && !holders.has(id);
  const remove = async (): Promise<void> => {
    const project = allowed() ? await projects.find(id) : null;
    if (project?.state.status !== 'done') return;
    await storeThumbnail(project);
    if (allowed()) await projects.removeOriginals(id);
  };
  const removal = (removals.get(id) ?? Promise.resolve()).then(remove).catch(console.warn);
  removals.set(id, removal);
  return removal;
}

export async function removeAllExportedOriginals(): Promise<void> {
  for (const id of await projects.exportedWithOriginals()) await removeOriginals(id);
}

/** For a screen that uses a project's files, which stay as they are from `ready` until `release`. */
export function holdProject(id: string): { ready: Promise<void>; release(): void } {
  const count = (change: number): void => void holders.set(id, (holders.get(id) ?? 0) + change);
  count(1);
  projects.noteOpened(id).catch(console.warn);
  return {
    ready: removals.get(id) ?? Promise.resolve(),
    release() {
      count(-1);
      if (holders.get(id) === 0) holders.delete(id);
      void removeOriginals(id);
    },
  };
}
