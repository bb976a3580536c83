import { useNavigation } from '@react-navigation/native';
import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { space } from '../theme/tokens';
import { IconButton } from './IconButton';
import { Text } from './Text';

/** The top of a stacked screen: back, a title, then the screen's own actions. */
export function Header({ title, children }: { title?: string; children?: ReactNode }): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <View style={styles.header}>
      <IconButton icon={ChevronLeft} label={t('back')} onPress={() => navigation.goBack()} />
      <View style={styles.title}>
        {title !== undefined && (
          <Text role="heading" variant="title" numberOfLines={1}>
            {title}
          </Text>
        )}
      </View>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  header: { flexDirection: 'row', alignItems: 'center', gap: space.xs, padding: space.sm, paddingRight: space.md },
  title: { flex: 1 },
});
