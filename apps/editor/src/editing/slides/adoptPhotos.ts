import { ProblemError, SLIDE_MS, toProblem, type Problem } from '@video-stamp/model';
import { randomUUID } from 'expo-crypto';
import { newPathIn, slidesFolder } from '../../data/paths';
import type { Slide } from '../../data/projects.types';
import { engine } from '../../platform/engine';
import { files } from '../../platform/files';
import type { PickedFile } from '../../platform/picker.types';

export type LeftOut = { name: string; problem: Problem };

/** `surplus` counts the files that there was no room for. */
export type Adoption = { slides: Slide[]; leftOut: LeftOut[]; surplus: number };

export type AdoptionProgress = { name: string; number: number; total: number };

type Options = { projectId: string; room: number; signal: AbortSignal; onProgress(progress: AdoptionProgress): void };

/** Copies photos into a project as slides, in order, until `room` is filled. One that fails costs only itself. */
export async function adoptPhotos(
  picked: PickedFile[],
  { projectId, room, signal, onProgress }: Options,
): Promise<Adoption> {
  const [slides, leftOut]: [Slide[], LeftOut[]] = [[], []];
  for (const [index, file] of picked.entries()) {
    if (slides.length >= room || signal.aborted) break;
    const { name } = file;
    onProgress({ name, number: index + 1, total: Math.min(picked.length, room + leftOut.length) });
    const source = { ...file, uri: newPathIn(slidesFolder(projectId), name) };
    try {
      await files.adopt(file, source.uri);
      const info = await engine.inspect(source, { signal });
      if (info.kind !== 'image') throw new ProblemError('not-a-photo');
      slides.push({ id: randomUUID(), source: { ...source, info }, durationMs: SLIDE_MS.usual });
    } catch (error) {
      leftOut.push({ name, problem: toProblem(error) });
      await files.remove(source.uri);
    }
  }
  return { slides, leftOut, surplus: picked.length - slides.length - leftOut.length };
}
