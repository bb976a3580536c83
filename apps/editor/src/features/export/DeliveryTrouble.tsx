import type { Problem } from '@video-stamp/model';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Banner } from '../../components/Banner';
import { problemText } from '../../i18n';
import { picker } from '../../platform/picker';

export function DeliveryTrouble({
  problem,
  denied,
}: {
  problem: Problem | null;
  denied: boolean;
}): ReactElement | null {
  const { t } = useTranslation(['exporting', 'common']);
  if (problem) return <Banner kind="error" text={problemText(problem)} />;
  if (!denied) return null;
  const action = { label: t('common:openSettings'), onPress: () => void picker.openSettings() };
  return <Banner kind="warning" text={t('denied')} action={action} />;
}
