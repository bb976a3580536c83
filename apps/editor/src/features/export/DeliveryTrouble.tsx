import { observer } from 'mobx-react-lite';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Banner } from '../../components/Banner';
import { problemText } from '../../i18n';
import { picker } from '../../platform/picker';
import type { Delivery } from './Delivery';

export const DeliveryTrouble = observer(function DeliveryTrouble({
  delivery,
}: {
  delivery: Delivery;
}): ReactElement | null {
  const { t } = useTranslation(['exporting', 'common']);
  if (delivery.problem) return <Banner kind="error" text={problemText(delivery.problem)} />;
  if (delivery.status !== 'denied') return null;
  const action = { label: t('common:openSettings'), onPress: () => void picker.openSettings() };
  return <Banner kind="warning" text={t('denied')} action={action} />;
});
