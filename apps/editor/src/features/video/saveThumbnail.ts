import { DEFAULT_EXPORT, EMPTY_EDIT, OUTPUT_TYPES, type EditSpec, type SourceMs } from '@video-stamp/model';
import { toJobSource } from '../../data/jobSource';
import { thumbnailPath } from '../../data/paths';
import type { ProjectSource } from '../../data/projects.types';
import { engine } from '../../platform/engine';
import { gallery } from '../../platform/gallery';
import { selfTestStore } from '../../stores/selfTest';

/** Saves one frame to the gallery: turned and cropped, at full size, with its own time and no overlays. */
export async function saveThumbnail(
  source: ProjectSource,
  { rotation, crop, clock }: EditSpec,
  atMs: SourceMs,
): Promise<'saved' | 'denied'> {
  const job = selfTestStore.withPaths({
    sources: [toJobSource(source)],
    output: { uri: thumbnailPath(source.name, atMs), format: 'jpg' },
    edit: { ...EMPTY_EDIT, rotation, crop, clock, trimStartMs: atMs },
    export: DEFAULT_EXPORT,
    allowModified: true,
  });
  const { outputUri } = await engine.render(job);
  return gallery.save({ path: outputUri, mimeType: OUTPUT_TYPES.jpg });
}
