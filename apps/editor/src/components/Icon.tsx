import type { LucideIcon } from 'lucide-react-native';
import { memo, type ReactElement } from 'react';
import { View } from 'react-native';
import { iconSize, type Palette } from '../theme/tokens';
import { usePalette } from '../theme/usePalette';

/** Import each from `lucide-react-native/icons/<name>`: Metro would bundle every icon behind the package's index. */
export type Glyph = LucideIcon;

type Props = { icon: Glyph; size?: keyof typeof iconSize; tone?: keyof Palette; color?: string };

/** A decoration, hidden from screen readers. The control around it carries the label. */
export const Icon = memo(function Icon({ icon: Drawing, size = 'md', tone = 'text', color }: Props): ReactElement {
  const palette = usePalette();
  return (
    <View aria-hidden>
      <Drawing size={iconSize[size]} color={color ?? palette[tone]} strokeWidth={1.5} absoluteStrokeWidth />
    </View>
  );
});
