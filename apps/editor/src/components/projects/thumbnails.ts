import type { FrameRequest } from '@video-stamp/engine/client';
import { pictureEditOf, toProblem, type Problem, type SourceMs } from '@video-stamp/model';
import { useEffect, useState } from 'react';
import type { Project } from '../../data/projects.types';
import { thumbnails } from '../../data/thumbnails';
import { engine } from '../../platform/engine';

export type Thumbnail =
  { status: 'loading' } | { status: 'ready'; uri: string } | { status: 'failed'; problem: Problem };

type Subject = Omit<FrameRequest, 'within'>;

const WITHIN = { width: 320, height: 320 };
const MOST_KEPT = 200;

const kept = new Map<string, Thumbnail>();
let queue: Promise<unknown> = Promise.resolve();

/** One at a time, because a phone has few decoders and a photo takes much memory to decode. */
function draw(key: string, signal: AbortSignal): Promise<string | null> {
  const drawing = queue.then(async () =>
    signal.aborted ? null : (await engine.frame({ ...(JSON.parse(key) as Subject), within: WITHIN })).uri,
  );
  queue = drawing.catch(() => undefined);
  return drawing;
}

async function load(key: string, projectId: string | undefined, signal: AbortSignal): Promise<Thumbnail> {
  const stored = projectId ? await thumbnails.find(projectId) : null;
  try {
    const uri = stored?.key === key ? stored.uri : await draw(key, signal);
    if (!uri) return { status: 'loading' };
    if (projectId && stored?.key !== key) void thumbnails.keep(projectId, { key, uri });
    const thumbnail = { status: 'ready', uri } as const;
    kept.set(key, thumbnail);
    const [oldest] = kept.keys();
    if (oldest && kept.size > MOST_KEPT) kept.delete(oldest);
    return thumbnail;
  } catch (error) {
    // An older picture still tells the user which file to look for.
    return stored ? { status: 'ready', uri: stored.uri } : { status: 'failed', problem: toProblem(error) };
  }
}

function usePicture(subject: Subject, projectId?: string): Thumbnail {
  const key = JSON.stringify(subject);
  const [loaded, setLoaded] = useState<Thumbnail>(kept.get(key) ?? { status: 'loading' });
  useEffect(() => {
    const wanted = new AbortController();
    void Promise.resolve(kept.get(key) ?? load(key, projectId, wanted.signal)).then((thumbnail) => {
      if (!wanted.signal.aborted) setLoaded(thumbnail);
    });
    return () => wanted.abort();
  }, [key, projectId]);
  return loaded;
}

export const useThumbnail = (uri: string): Thumbnail => usePicture({ uri, atMs: 0 as SourceMs });

const subjectOf = ({ sources: [{ uri }], edit }: Project): Subject => ({
  uri,
  atMs: edit.trimStartMs as SourceMs,
  frameIndex: edit.frames && edit.frames.first - 1,
  edit: { ...pictureEditOf(edit), overlays: [] },
});

/** The first frame that the edit keeps, with its framing, colours and blurs. It is stored with the project. */
export const useProjectThumbnail = (project: Project): Thumbnail => usePicture(subjectOf(project), project.id);

/** Has a thumbnail stored while the original is still there to draw it from. */
export const storeThumbnail = (project: Project): Promise<unknown> =>
  load(JSON.stringify(subjectOf(project)), project.id, new AbortController().signal);
