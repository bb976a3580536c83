import { useIsFocused } from '@react-navigation/native';
import { keptFrames, type EditSpec, type MediaInfo } from '@video-stamp/model';
import { useEffect, useLayoutEffect, useState } from 'react';
import { useReducedMotion } from 'react-native-reanimated';
import { GifPlayhead } from './GifPlayhead';

/** For a GIF, `given` or a playhead of its own. It follows the edit, and plays whenever its screen comes to the top. */
export function useGifPlayhead(info: MediaInfo, edit: EditSpec, given?: GifPlayhead): GifPlayhead | undefined {
  const [playhead] = useState(() => given ?? (info.kind === 'gif' ? new GifPlayhead(info) : undefined));
  const { start, end } = playhead ? keptFrames(playhead.info.delaysMs.length, edit) : { start: 0, end: 0 };
  useLayoutEffect(() => playhead?.keep(start, end), [playhead, start, end]);

  const [focused, calm] = [useIsFocused(), useReducedMotion()];
  useEffect(() => {
    if (focused && !calm) playhead?.play();
    return playhead?.pause;
  }, [playhead, focused, calm]);
  return playhead;
}
