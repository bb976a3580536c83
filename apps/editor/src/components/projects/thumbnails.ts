import { toProblem, type Problem, type SourceMs } from '@video-stamp/model';
import { useEffect, useState } from 'react';
import { engine } from '../../platform/engine';

export type Thumbnail =
  { status: 'loading' } | { status: 'ready'; uri: string } | { status: 'failed'; problem: Problem };

const WITHIN = { width: 320, height: 320 };
const MOST_KEPT = 200;

const kept = new Map<string, Thumbnail>();
let queue = Promise.resolve();

async function draw(path: string): Promise<Thumbnail> {
  try {
    const { uri } = await engine.frame({ uri: path, atMs: 0 as SourceMs, within: WITHIN });
    const thumbnail = { status: 'ready', uri } as const;
    kept.set(path, thumbnail);
    const [oldest] = kept.keys();
    if (oldest && kept.size > MOST_KEPT) kept.delete(oldest);
    return thumbnail;
  } catch (error) {
    return { status: 'failed', problem: toProblem(error) };
  }
}

/** Thumbnails are drawn one at a time, because a phone has few decoders and a photo takes much memory to decode. */
export function useThumbnail(path: string): Thumbnail {
  const [thumbnail, setThumbnail] = useState<Thumbnail>(kept.get(path) ?? { status: 'loading' });
  useEffect(() => {
    let wanted = true;
    queue = queue.then(async () => {
      if (wanted) setThumbnail(kept.get(path) ?? (await draw(path)));
    });
    return () => {
      wanted = false;
    };
  }, [path]);
  return thumbnail;
}
