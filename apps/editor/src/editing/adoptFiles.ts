import { toProblem, type MediaInfo } from '@video-stamp/model';
import { newPathIn } from '../data/paths';
import type { ItemFile } from '../data/projects.types';
import { engine } from '../platform/engine';
import { files } from '../platform/files';
import type { PickedFile } from '../platform/picker.types';
import { withSecondChance } from './withSecondChance';

export type AdoptionProgress = { name: string; number: number; total: number };

export type AdoptionOptions = {
  folder: string;
  /** It stops once this many have been opened. */
  room: number;
  /** Throws to refuse a file. */
  check?(info: MediaInfo): void;
  signal: AbortSignal;
  onProgress(progress: AdoptionProgress): void;
};

/** Small files take far less, and drawing the screen for each would cost more than reading them. */
const PROGRESS_EVERY_MS = 250;

/** Copies and reads files in order and one at a time, so memory stays flat. One that fails costs only itself. */
export async function adoptFiles(
  picked: PickedFile[],
  { folder, room, check, signal, onProgress }: AdoptionOptions,
): Promise<ItemFile[]> {
  const taken: ItemFile[] = [];
  let failures = 0;
  let tellAtMs = 0;
  let timer: ReturnType<typeof setTimeout> | undefined;
  for (const file of picked) {
    if (taken.length - failures >= room || signal.aborted) break;
    const { name } = file;
    const tell = (): void => {
      tellAtMs = performance.now() + PROGRESS_EVERY_MS;
      onProgress({ name, number: taken.length + 1, total: Math.min(picked.length, room + failures) });
    };
    const waitMs = tellAtMs - performance.now();
    if (waitMs > 0) timer = setTimeout(tell, waitMs);
    else tell();
    const source = { ...file, uri: newPathIn(folder, name) };
    try {
      await files.adopt(file, source.uri);
      const info = await withSecondChance(() => engine.inspect(source, { signal }));
      check?.(info);
      taken.push({ name, source: { ...source, info } });
    } catch (error) {
      clearTimeout(timer);
      failures += 1;
      taken.push({ name, source: null, problem: toProblem(error) });
      await files.remove(source.uri);
    }
    clearTimeout(timer);
  }
  return taken;
}
