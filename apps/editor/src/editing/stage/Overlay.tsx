import type { Sprite } from '@video-stamp/engine/client';
import { place, placementOfPose, type Point, type Size, type TimestampLayer } from '@video-stamp/model';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Bitmap } from '../Bitmap';
import type { LayerHandling } from './handling';
import { Posed } from './Posed';
import { Transformable } from './Transformable';

type Props = {
  label: string;
  sprite: Sprite;
  /** Points to each pixel of the sprite. */
  scale: number;
  layer: TimestampLayer;
  frame: Size;
  kept?: Point;
  handling?: LayerHandling;
};

/** A sprite where the export will put it. */
export function Overlay({ label, sprite, scale, layer, frame, kept, handling }: Props): ReactElement {
  const bleed = sprite.bleed * scale;
  const whole = { width: sprite.width * scale, height: sprite.height * scale };
  const size = { width: whole.width - 2 * bleed, height: whole.height - 2 * bleed };
  const { x, y } = place(layer, size, frame, kept);
  const pose = { centre: { x: x + size.width / 2, y: y + size.height / 2 }, size, rotationDeg: 0 };

  const children = (
    <View style={[styles.loose, whole, { left: -bleed, top: -bleed, opacity: layer.opacity }]}>
      <Bitmap uri={sprite.uri} />
    </View>
  );
  const posed = { label, pose, children };
  if (!handling) return <Posed {...posed} />;
  return (
    <Transformable
      {...posed}
      {...handling}
      anchored
      frame={frame}
      kept={kept}
      onChange={(end) => handling.onChange({ ...layer, ...placementOfPose(end, frame) })}
    />
  );
}

const styles = StyleSheet.create({ loose: { position: 'absolute', pointerEvents: 'none' } });
