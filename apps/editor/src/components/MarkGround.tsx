import ImageOff from 'lucide-react-native/icons/image-off';
import { Image } from 'expo-image';
import { useId, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Path, Pattern, Rect } from 'react-native-svg';
import { markGround, onStage, radius } from '../theme/tokens';
import { Icon } from './Icon';

/** Fills its parent with a picture of a mark, on squares that show where the mark is clear. */
export function MarkGround({ uri, failed }: { uri?: string; failed: boolean }): ReactElement {
  const id = `squares${useId().replace(/\W/g, '')}`;
  return (
    <View aria-hidden style={styles.ground}>
      <Svg width="100%" height="100%" style={StyleSheet.absoluteFill}>
        <Pattern id={id} width={16} height={16} patternUnits="userSpaceOnUse">
          <Path d="M0 0h8v16h8v-8h-16z" fill={markGround[1]} />
        </Pattern>
        <Rect width="100%" height="100%" fill={`url(#${id})`} />
      </Svg>
      {uri && <Image source={{ uri }} cachePolicy="none" contentFit="contain" style={styles.mark} />}
      {failed && <Icon icon={ImageOff} color={onStage.text} />}
    </View>
  );
}

const styles = StyleSheet.create({
  ground: {
    position: 'absolute',
    inset: 0,
    alignItems: 'center',
    justifyContent: 'center',
    overflow: 'hidden',
    pointerEvents: 'none',
    borderRadius: radius.picture,
    backgroundColor: markGround[0],
  },
  mark: { width: '78%', height: '72%' },
});
