import { planSound, stretchOf, type EditSpec, type MediaInfo } from '@video-stamp/model';
import { useLayoutEffect, useState } from 'react';
import { Playhead } from './Playhead';

export const playheadFor = (info: MediaInfo): Playhead =>
  info.kind === 'video' ? new Playhead(info.durationMs, !info.playersDiffer) : new Playhead(0, false);

/** A playhead that plays a clip as this edit exports it. An editor whose tools move the playhead gives its own. */
export function usePlayhead(info: MediaInfo, edit: EditSpec, given?: Playhead): Playhead {
  const [playhead] = useState(() => given ?? playheadFor(info));
  useLayoutEffect(() => {
    if (info.kind !== 'video') return;
    playhead.keepTo(stretchOf(info, edit));
    playhead.keepSound(planSound(info, edit).kind === 'own');
  }, [playhead, info, edit]);
  return playhead;
}
