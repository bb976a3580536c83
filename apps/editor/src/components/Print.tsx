import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View, type ViewProps } from 'react-native';
import { onStage, radius, space } from '../theme/tokens';
import { usePalette } from '../theme/usePalette';
import { DateBack } from './DateBack';
import { Icon, type Glyph } from './Icon';

/** A patch of the stage with the corners of a print. */
export function Print({ style, ...rest }: ViewProps): ReactElement {
  const { stage, hairline } = usePalette();
  return <View {...rest} style={[styles.print, { backgroundColor: stage, borderColor: hairline }, style]} />;
}

const DIGITS_HEIGHT = 14;

/** The picture of an empty state: a print with nothing on it, whose date was never set. */
export function BlankPrint({ icon, children }: { icon?: Glyph; children?: ReactNode }): ReactElement {
  return (
    <Print style={styles.blank}>
      {icon && <Icon icon={icon} size="xl" color={onStage.muted} />}
      {children}
      <View style={styles.corner}>
        <DateBack text="'-- -- --" height={DIGITS_HEIGHT} />
      </View>
    </Print>
  );
}

const styles = StyleSheet.create({
  print: { borderRadius: radius.picture, borderWidth: 1, overflow: 'hidden' },
  blank: { width: 192, height: 136, alignItems: 'center', justifyContent: 'center', paddingBottom: space.md },
  corner: { position: 'absolute', right: space.md, bottom: space.md },
});
