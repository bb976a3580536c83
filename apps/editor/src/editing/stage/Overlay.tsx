import type { Sprite } from '@video-stamp/engine/client';
import { place, type Placement, type Size } from '@video-stamp/model';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Bitmap } from '../Bitmap';
import { Draggable } from './Draggable';
import { onPixel } from './pixels';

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
  const box = { width: whole.width - 2 * bleed, height: whole.height - 2 * bleed };
  const exact = place(layer, box, frame);
  const corner = { x: onPixel(exact.x), y: onPixel(exact.y) };

  const picture = (
    <View style={[styles.loose, whole, { left: -bleed, top: -bleed, opacity: layer.opacity }]}>
      <Bitmap uri={sprite.uri} />
    </View>
  );
  const resting = (
    <View accessible role="img" aria-label={label} style={[styles.loose, box, { left: corner.x, top: corner.y }]}>
      {picture}
    </View>
  );
  if (!onPlace) return resting;
  return <Draggable corner={corner} box={box} frame={frame} resting={resting} carried={picture} onDrop={onPlace} />;
}

const styles = StyleSheet.create({ loose: { position: 'absolute', pointerEvents: 'none' } });
