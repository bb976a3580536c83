import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

/** The way out of an export that cannot go on. */
export function useToProjects(): { label: string; onPress: () => void } {
  const { t } = useTranslation('exporting');
  const navigation = useNavigation();
  return { label: t('toProjects'), onPress: () => navigation.navigate('Tabs', { screen: 'Projects' }, { pop: true }) };
}
