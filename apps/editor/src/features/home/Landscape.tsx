import type { Size } from '@video-stamp/model';
import { memo, useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Circle, Path } from 'react-native-svg';
import { onStage } from '../../theme/tokens';
import { usePalette } from '../../theme/usePalette';

/** The foot of the print that is left dark for the date. */
const FOOT = 96;
const RIDGES = 14;
const STEPS = 72;

const hill = (x: number, centre: number, spread: number): number => Math.exp(-(((x - centre) / spread) ** 2));

/** How high the land stands, from 0 to about 1, at `x` across and `near` towards the viewer (both from 0 to 1). */
const land = (x: number, near: number): number =>
  (1 - near) ** 1.3 *
  (0.9 * hill(x, 0.27 + 0.16 * Math.sin(near * 5), 0.2) +
    0.5 * hill(x, 0.95 - 0.3 * near, 0.18) +
    0.06 * Math.sin(x * 19 + near * 9) +
    0.025 * Math.sin(x * 43 + near * 23));

function Drawing({ width, height }: Size): ReactElement {
  const { stage } = usePalette();
  const depth = height - FOOT;
  const horizon = depth * 0.64;
  const relief = Math.min(depth * 0.46, width * 0.5);
  const ridges = Math.min(RIDGES, Math.round(depth / 18));
  const ridge = (near: number): string => {
    const points = Array.from({ length: STEPS + 1 }, (_, step) => {
      const y = horizon + (depth - horizon) * near - relief * land(step / STEPS, near);
      return `${((step / STEPS) * width).toFixed(1)} ${y.toFixed(1)}`;
    });
    return `M-2 ${height + 2}V${horizon}L${points.join('L')}H${width + 2}V${height + 2}Z`;
  };
  return (
    <Svg width={width} height={height}>
      <Circle
        cx={width * 0.68}
        cy={horizon - relief * 0.36}
        r={Math.min(relief * 0.46, width * 0.16)}
        stroke={onStage.accent}
        strokeWidth={1.5}
        fill="none"
      />
      {Array.from({ length: ridges }, (_, index) => index / ridges).map((near) => (
        <Path key={near} d={ridge(near)} fill={stage} stroke={onStage.muted} strokeOpacity={1 - near * 0.9} />
      ))}
    </Svg>
  );
}

/** Hills at sundown in thin lines, drawn to fit whatever shape the print has. */
export const Landscape = memo(function Landscape(): ReactElement {
  const [size, setSize] = useState<Size | null>(null);
  return (
    <View aria-hidden style={StyleSheet.absoluteFill} onLayout={({ nativeEvent }) => setSize(nativeEvent.layout)}>
      {size && size.height > FOOT && <Drawing width={size.width} height={size.height} />}
    </View>
  );
});
