import type { ReactElement } from 'react';
import { ActivityIndicator, View } from 'react-native';
import type { Palette } from '../theme/tokens';
import { usePalette } from '../theme/usePalette';

type Props = { size?: 'small' | 'large'; tone?: keyof Palette; color?: string };

/** A decoration, like an icon. The words beside it say what is being waited for. */
export function Spinner({ size, tone = 'muted', color }: Props): ReactElement {
  const palette = usePalette();
  return (
    <View aria-hidden>
      <ActivityIndicator size={size} color={color ?? palette[tone]} />
    </View>
  );
}
