import type { ReactElement } from 'react';
import { StyleSheet, Text as NativeText, type TextProps } from 'react-native';
import { typography, type Palette } from '../theme/tokens';
import { usePalette } from '../theme/usePalette';

type Props = TextProps & { variant?: keyof typeof typography; tone?: keyof Palette };

export function Text({ variant = 'body', tone = 'text', style, ...rest }: Props): ReactElement {
  const palette = usePalette();
  return <NativeText {...rest} style={[typography[variant], styles.digits, { color: palette[tone] }, style]} />;
}

const styles = StyleSheet.create({ digits: { fontVariant: ['tabular-nums'] } });
