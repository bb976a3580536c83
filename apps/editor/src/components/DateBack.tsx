import type { ReactElement } from 'react';
import { View } from 'react-native';
import Svg, { Path } from 'react-native-svg';
import { onStage } from '../theme/tokens';
import { DIGIT_HEIGHT, sevenSegment } from './sevenSegment';

const UNLIT_OPACITY = 0.08;

/** The digits that a film camera burned into its prints. Lay it on the stage, and label whatever holds it. */
export function DateBack({ text, height }: { text: string; height: number }): ReactElement {
  const { lit, unlit, width } = sevenSegment(text);
  return (
    <View aria-hidden>
      <Svg width={(width / DIGIT_HEIGHT) * height} height={height} viewBox={`0 0 ${width} ${DIGIT_HEIGHT}`}>
        <Path d={unlit} fill={onStage.accent} opacity={UNLIT_OPACITY} />
        <Path d={lit} fill={onStage.accent} />
      </Svg>
    </View>
  );
}
