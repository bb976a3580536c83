import type { Pose } from '@video-stamp/model';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View, type ViewStyle } from 'react-native';
import { onPixel } from './pixels';

export const poseStyle = ({ centre, size, rotationDeg }: Pose): ViewStyle => ({
  position: 'absolute',
  left: onPixel(centre.x - size.width / 2),
  top: onPixel(centre.y - size.height / 2),
  width: size.width,
  height: size.height,
  transform: [{ rotate: `${rotationDeg}deg` }],
});

export type PosedProps = {
  label: string;
  pose: Pose;
  /** Fills the box. */
  children: ReactNode;
  /** Covers the whole frame, and is shown in place of `children` while the box is at rest. */
  pattern?: ReactNode;
};

/** A box at rest, cut off at the edges of the frame, which is its parent. */
export const Posed = ({ label, pose, children, pattern }: PosedProps): ReactElement => (
  <View style={styles.sheet}>
    {pattern}
    <View accessible role="img" aria-label={label} style={poseStyle(pose)}>
      {!pattern && children}
    </View>
  </View>
);

const styles = StyleSheet.create({
  sheet: { position: 'absolute', inset: 0, overflow: 'hidden', pointerEvents: 'none' },
});
