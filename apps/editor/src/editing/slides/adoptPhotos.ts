import { checkKind, SLIDE_MS, type MediaInfo, type Problem } from '@video-stamp/model';
import { randomUUID } from 'expo-crypto';
import { slidesFolder } from '../../data/paths';
import type { Slide } from '../../data/projects.types';
import type { PickedFile } from '../../platform/picker.types';
import { adoptFiles, type AdoptionOptions } from '../adoptFiles';

export type LeftOut = { name: string; problem: Problem };

/** `surplus` counts the files that there was no room for. */
export type Adoption = { slides: Slide[]; leftOut: LeftOut[]; surplus: number };

type Options = Omit<AdoptionOptions, 'folder' | 'check'> & { projectId: string };

const check = (info: MediaInfo): void => checkKind(info, ['image']);

/** Copies photos into a project as slides, in order, until `room` is filled. */
export async function adoptPhotos(picked: PickedFile[], { projectId, ...options }: Options): Promise<Adoption> {
  const taken = await adoptFiles(picked, { ...options, folder: slidesFolder(projectId), check });
  return {
    slides: taken.flatMap(({ source }) => (source ? [{ id: randomUUID(), source, durationMs: SLIDE_MS.usual }] : [])),
    leftOut: taken.flatMap(({ name, problem }) => (problem ? [{ name, problem }] : [])),
    surplus: picked.length - taken.length,
  };
}
