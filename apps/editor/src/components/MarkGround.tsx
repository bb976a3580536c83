import ImageOff from 'lucide-react-native/icons/image-off';
import { Image } from 'expo-image';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { onStage, radius } from '../theme/tokens';
import { Icon } from './Icon';
import { Squares } from './Squares';

/** Fills its parent with a picture of a mark, on squares that show where the mark is clear. */
export function MarkGround({ uri, failed }: { uri?: string; failed: boolean }): ReactElement {
  return (
    <View aria-hidden style={styles.ground}>
      <Squares />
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
  },
  mark: { width: '78%', height: '72%' },
});
