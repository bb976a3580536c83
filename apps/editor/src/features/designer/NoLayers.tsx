import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Text } from '../../components/Text';
import { space } from '../../theme/tokens';

export function NoLayers(): ReactElement {
  const { t } = useTranslation('designer');
  return (
    <View style={styles.centre}>
      <Text tone="muted" style={styles.text}>
        {t('layers.none')}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  centre: { flexGrow: 1, justifyContent: 'center', paddingHorizontal: space.xxl },
  text: { textAlign: 'center' },
});
