import Stamp from 'lucide-react-native/icons/stamp';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { EmptyState } from '../../components/EmptyState';
import { PageTitle } from '../../components/PageTitle';
import { BlankPrint } from '../../components/Print';
import { Screen } from '../../components/Screen';

export function TemplatesScreen(): ReactElement {
  const { t } = useTranslation(['templates', 'common']);
  return (
    <Screen tab>
      <PageTitle>{t('common:tabs.Templates')}</PageTitle>
      <EmptyState picture={<BlankPrint icon={Stamp} />} title={t('empty.title')} text={t('empty.text')} />
    </Screen>
  );
}
