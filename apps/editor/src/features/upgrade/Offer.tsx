import RotateCw from 'lucide-react-native/icons/rotate-cw';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, StyleSheet, View } from 'react-native';
import { IconButton } from '../../components/IconButton';
import { Text } from '../../components/Text';
import { space } from '../../theme/tokens';
import { usePalette } from '../../theme/usePalette';
import { priceText } from './priceText';
import type { ProductState } from './useProduct';

export function Offer({ price, onReload }: { price: ProductState; onReload(): void }): ReactElement {
  const { t, i18n } = useTranslation(['upgrade', 'common']);
  const { muted } = usePalette();
  return (
    <View style={styles.offer}>
      <View style={styles.name}>
        <Text role="heading" variant="title">
          {t('name')}
        </Text>
        <Text variant="caption" tone="muted">
          {t(price.status === 'failed' ? 'priceUnknown' : 'once')}
        </Text>
      </View>
      {price.status === 'known' && <Text variant="display">{priceText(price.product, i18n.language)}</Text>}
      {price.status === 'loading' && <ActivityIndicator aria-label={t('common:loading')} color={muted} />}
      {price.status === 'failed' && <IconButton icon={RotateCw} label={t('loadPrice')} onPress={onReload} />}
    </View>
  );
}

const styles = StyleSheet.create({
  offer: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: space.md },
  name: { flexGrow: 1, flexShrink: 1 },
});
