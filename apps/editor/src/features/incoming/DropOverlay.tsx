import ImagePlus from 'lucide-react-native/icons/image-plus';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Icon } from '../../components/Icon';
import { Spinner } from '../../components/Spinner';
import { Text } from '../../components/Text';
import { radius, space } from '../../theme/tokens';
import { usePalette } from '../../theme/usePalette';

export function DropOverlay({ stage }: { stage: 'hovering' | 'receiving' }): ReactElement {
  const { t } = useTranslation('incoming');
  const palette = usePalette();
  return (
    <View style={[StyleSheet.absoluteFill, styles.scrim, { backgroundColor: palette.scrim }]}>
      <View role="status" style={[styles.target, { backgroundColor: palette.ground, borderColor: palette.accentText }]}>
        {stage === 'hovering' ? (
          <Icon icon={ImagePlus} size="xl" tone="accentText" />
        ) : (
          <Spinner size="large" tone="accentText" />
        )}
        <Text variant="title" style={styles.text}>
          {t(stage)}
        </Text>
        <Text tone="muted" style={styles.text}>
          {t('private')}
        </Text>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  // The drag's events must keep going to what lies beneath, or its entries and exits would not pair up.
  scrim: { alignItems: 'center', justifyContent: 'center', padding: space.lg, pointerEvents: 'none' },
  target: {
    width: '100%',
    maxWidth: 400,
    alignItems: 'center',
    gap: space.sm,
    paddingVertical: space.xxl,
    paddingHorizontal: space.lg,
    borderRadius: radius.panel,
    borderWidth: 2,
    borderStyle: 'dashed',
  },
  text: { textAlign: 'center' },
});
