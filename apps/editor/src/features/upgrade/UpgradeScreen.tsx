import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Header } from '../../components/Header';
import { Screen } from '../../components/Screen';
import { Benefits } from './Benefits';

export function UpgradeScreen(): ReactElement {
  const { t } = useTranslation('upgrade');
  return (
    <Screen>
      <Header title={t('title')} />
      <Benefits />
    </Screen>
  );
}
