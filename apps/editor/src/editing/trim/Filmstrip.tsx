import type { FrameRequest } from '@video-stamp/engine/client';
import { clamp, EMPTY_EDIT, frameOf, type Framing } from '@video-stamp/model';
import { useEffect, useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import type { ProjectSource } from '../../data/projects.types';
import { engine } from '../../platform/engine';
import { Bitmap } from '../Bitmap';
import { toDevicePixels } from '../stage/pixels';
import { STRIP } from './range';

export type Film = {
  source: ProjectSource;
  framing: Framing;
  /** Which frame lies this far along, from 0 to 1. One that is up to `slack` earlier still lies in the same cell. */
  frameAt(share: number, slack: number): Pick<FrameRequest, 'atMs' | 'slackMs' | 'frameIndex'>;
};

type Props = Film & {
  width: number;
  /** While set, no frame is asked for, which leaves the engine to the preview. */
  waits: boolean;
};

const CELL = { min: 32, max: 64 };

/** The last strip's pictures by request, so that it is whole at once when its tool is chosen again. */
const drawn = new Map<string, string>();

/** Frames side by side. They are asked for one at a time and in order, which is how the engine decodes fastest. */
export function Filmstrip({ source, framing, frameAt, width, waits }: Props): ReactElement {
  const edit = { ...EMPTY_EDIT, rotation: framing.rotation, crop: framing.crop };
  const picture = frameOf(source.info, edit);
  const aspect = picture.width / picture.height;
  const count = Math.max(1, Math.round(width / clamp(STRIP.height * aspect, CELL.min, CELL.max)));
  const height = Math.max(STRIP.height, width / count / aspect);
  const cover = { width: height * aspect, height };
  const within = toDevicePixels(cover);
  const keys = Array.from({ length: count }, (_, i) =>
    JSON.stringify({ uri: source.uri, ...frameAt((i + 0.5) / count, 0.5 / count), within, edit }),
  );

  const [pictures, setPictures] = useState<ReadonlyMap<string, string | null>>(() => new Map(drawn));
  const next = keys.find((key) => !pictures.has(key));
  useEffect(() => {
    if (next === undefined || waits) return;
    const job = new AbortController();
    const show = (uri: string | null): void => {
      if (!job.signal.aborted) setPictures((before) => new Map(before).set(next, uri));
    };
    // A frame that fails leaves a gap. The stage reports what is wrong with the file.
    engine.frame(JSON.parse(next) as FrameRequest, { signal: job.signal }).then(
      ({ uri }) => show(uri),
      () => show(null),
    );
    return () => job.abort();
  }, [next, waits]);
  useEffect(() => {
    drawn.clear();
    for (const [key, uri] of pictures) if (uri && keys.includes(key)) drawn.set(key, uri);
  });

  return (
    <View aria-hidden style={styles.strip}>
      {keys.map((key, index) => {
        const uri = pictures.get(key);
        return (
          <View key={index} style={styles.cell}>
            <View style={cover}>{uri ? <Bitmap uri={uri} /> : null}</View>
          </View>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  strip: { flexDirection: 'row', height: STRIP.height, gap: StyleSheet.hairlineWidth },
  cell: { flex: 1, overflow: 'hidden', alignItems: 'center', justifyContent: 'center' },
});
