import { memo, useId, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import Svg, { Path, Pattern, Rect } from 'react-native-svg';
import { markGround } from '../theme/tokens';

/** Fills its parent with squares, which show where a picture over them is clear. */
export const Squares = memo(function Squares(): ReactElement {
  const id = `squares${useId().replace(/\W/g, '')}`;
  return (
    <Svg width="100%" height="100%" style={styles.fill}>
      <Pattern id={id} width={16} height={16} patternUnits="userSpaceOnUse">
        <Path d="M0 0h8v16h8v-8h-16z" fill={markGround[1]} />
      </Pattern>
      <Rect width="100%" height="100%" fill={`url(#${id})`} />
    </Svg>
  );
});

const styles = StyleSheet.create({
  fill: { position: 'absolute', inset: 0, pointerEvents: 'none', backgroundColor: markGround[0] },
});
