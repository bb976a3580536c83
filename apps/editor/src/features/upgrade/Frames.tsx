import type { ReactElement } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { DateBack } from '../../components/DateBack';
import { Print } from '../../components/Print';
import { onStage, radius, space } from '../../theme/tokens';

const SHARE_OF_WINDOW = 0.19;
/** In a lower window, the form needs the room. */
const LEAST_WINDOW = 760;
const FRAMES = [
  { lines: '720', size: '36%', digits: 11, line: onStage.outline, opacity: 0.5 },
  { lines: '1080', size: '64%', digits: 15, line: onStage.muted, opacity: 0.75 },
  { lines: '2160', size: '100%', digits: 26, line: onStage.accent, opacity: 1 },
] as const;

/** Three frames, one inside the next, like the marks on an enlarger's easel. */
export function Frames(): ReactElement | null {
  const { height } = useWindowDimensions();
  if (height < LEAST_WINDOW) return null;
  return (
    <Print aria-hidden style={[styles.print, { height: height * SHARE_OF_WINDOW }]}>
      <View style={styles.easel}>
        {FRAMES.map(({ lines, size, digits, line, opacity }) => (
          <View key={lines} style={[styles.frame, { width: size, height: size, borderColor: line }]}>
            <View style={{ opacity }}>
              <DateBack text={lines} height={digits} />
            </View>
          </View>
        ))}
      </View>
    </Print>
  );
}

const styles = StyleSheet.create({
  print: { padding: space.md },
  easel: { flex: 1 },
  frame: {
    position: 'absolute',
    alignItems: 'flex-end',
    justifyContent: 'flex-end',
    padding: space.sm,
    borderWidth: 1,
    borderRadius: radius.picture,
  },
});
