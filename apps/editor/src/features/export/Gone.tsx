import { useNavigation } from '@react-navigation/native';
import Film from 'lucide-react-native/icons/film';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/Button';
import { EmptyState } from '../../components/EmptyState';
import { BlankPrint } from '../../components/Print';

/** For an address that has outlived its project or its export. */
export function Gone(words: { title: string; text?: string }): ReactElement {
  const { t } = useTranslation('exporting');
  const navigation = useNavigation();
  const toProjects = (): void => navigation.navigate('Tabs', { screen: 'Projects' }, { pop: true });
  return (
    <EmptyState picture={<BlankPrint icon={Film} />} {...words}>
      <Button variant="primary" label={t('toProjects')} onPress={toProjects} />
    </EmptyState>
  );
}
