import type { Sprite } from '@video-stamp/engine/client';
import { place, placementOfPose, type Placement, type Size } from '@video-stamp/model';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Bitmap } from '../Bitmap';
import { Posed } from './Posed';
import { Transformable } from './Transformable';

type Props = {
  label: string;
  sprite: Sprite;
  /** Points to each pixel of the sprite. */
  scale: number;
  layer: Placement & { opacity: number };
  frame: Size;
  onPlace?(placement: Placement): void;
};

/** A sprite where the export will put it. */
export function Overlay({ label, sprite, scale, layer, frame, onPlace }: Props): ReactElement {
  const bleed = sprite.bleed * scale;
  const whole = { width: sprite.width * scale, height: sprite.height * scale };
  const size = { width: whole.width - 2 * bleed, height: whole.height - 2 * bleed };
  const { x, y } = place(layer, size, frame);
  const pose = { centre: { x: x + size.width / 2, y: y + size.height / 2 }, size, rotationDeg: 0 };

  const children = (
    <View style={[styles.loose, whole, { left: -bleed, top: -bleed, opacity: layer.opacity }]}>
      <Bitmap uri={sprite.uri} />
    </View>
  );
  const posed = { label, pose, children };
  if (!onPlace) return <Posed {...posed} />;
  return <Transformable {...posed} anchored frame={frame} onChange={(end) => onPlace(placementOfPose(end, frame))} />;
}

const styles = StyleSheet.create({ loose: { position: 'absolute', pointerEvents: 'none' } });
