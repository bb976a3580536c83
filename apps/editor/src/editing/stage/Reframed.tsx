import { reframe, turnSize, type Framing, type Size } from '@video-stamp/model';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

const UPRIGHT: Framing = { rotation: 0 };

type Props = { from?: Framing; to: Framing; frame: Size; children: ReactNode };

/** Turns and clips a picture that is framed as `from`, so that it fills `frame` as `to` would. */
export function Reframed({ from = UPRIGHT, to, frame, children }: Props): ReactElement {
  const { box, rotation } = reframe(from, to, frame);
  const size = turnSize(box, rotation);
  const corner = { left: box.x + (box.width - size.width) / 2, top: box.y + (box.height - size.height) / 2 };
  return (
    <View style={styles.window}>
      <View style={[styles.picture, size, corner, { transform: [{ rotate: `${rotation}deg` }] }]}>{children}</View>
    </View>
  );
}

const styles = StyleSheet.create({
  window: { position: 'absolute', inset: 0, overflow: 'hidden', pointerEvents: 'none' },
  picture: { position: 'absolute' },
});
