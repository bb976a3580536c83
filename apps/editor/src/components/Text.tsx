import type { ReactElement } from 'react';
import { StyleSheet, Text as NativeText, type TextProps } from 'react-native';
import { typeSize } from '../theme/textScale';
import { maxTextScale, typography, type Palette } from '../theme/tokens';
import { usePalette } from '../theme/usePalette';

type Props = TextProps & { variant?: keyof typeof typography; tone?: keyof Palette };

export function Text({ variant = 'body', tone = 'text', style, ...rest }: Props): ReactElement {
  const palette = usePalette();
  const type = typography[variant];
  const most = rest.maxFontSizeMultiplier ?? maxTextScale[variant];
  const own = {
    fontSize: typeSize(type.fontSize, most),
    lineHeight: typeSize(type.lineHeight, most),
    color: palette[tone],
  };
  return <NativeText {...rest} maxFontSizeMultiplier={most} style={[type, styles.text, own, style]} />;
}

// Without the least width, a browser lets a long word push its neighbours out, where a phone breaks the word.
const styles = StyleSheet.create({ text: { minWidth: 0, fontVariant: ['tabular-nums'] } });
