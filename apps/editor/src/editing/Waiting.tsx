import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, StyleSheet } from 'react-native';
import { onStage } from '../theme/tokens';
import { usePalette } from '../theme/usePalette';

/** Fills its parent while something is on its way. `staged` says that it lies on the stage. */
export function Waiting({ staged }: { staged?: boolean }): ReactElement {
  const { t } = useTranslation();
  const { muted } = usePalette();
  return (
    <ActivityIndicator
      aria-label={t('loading')}
      color={staged ? onStage.muted : muted}
      style={staged ? styles.over : styles.fill}
    />
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  over: { position: 'absolute', inset: 0, pointerEvents: 'none' },
});
