import Eraser from 'lucide-react-native/icons/eraser';
import Layers from 'lucide-react-native/icons/layers';
import Maximize from 'lucide-react-native/icons/maximize';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Icon } from '../../components/Icon';
import { Text } from '../../components/Text';
import { space } from '../../theme/tokens';

const BENEFITS = [
  ['resolution', Maximize],
  ['mark', Eraser],
  ['templates', Layers],
] as const;

export function Benefits(): ReactElement {
  const { t } = useTranslation('upgrade');
  return (
    <View role="list" style={styles.list}>
      {BENEFITS.map(([name, icon]) => (
        <View key={name} role="listitem" style={styles.row}>
          <Icon icon={icon} size="sm" tone="accentText" />
          <Text style={styles.text}>{t(`benefits.${name}`)}</Text>
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  list: { gap: space.sm },
  row: { flexDirection: 'row', alignItems: 'center', gap: space.md },
  text: { flex: 1 },
});
