import { observer } from 'mobx-react-lite';
import { useEffect, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/Button';
import { Header } from '../../components/Header';
import { Screen } from '../../components/Screen';
import { entitlementStore } from '../../stores/entitlement';
import { purchases } from '../../stores/purchases';
import { useLargeText } from '../../theme/useLargeText';
import { Checkout } from './Checkout';
import { Receipt } from './Receipt';
import { RestoreDialog } from './RestoreDialog';

export const UpgradeScreen = observer(function UpgradeScreen(): ReactElement {
  const { t } = useTranslation('upgrade');
  const [restoring, setRestoring] = useState(false);
  // Enlarged, Restore fills the header, and the offer's own heading names the screen.
  const title = useLargeText() ? undefined : t('title');
  useEffect(() => void purchases.settle(), []);

  const { value: entitlement, unsaved } = entitlementStore;
  if (entitlement.isPro) {
    return (
      <Screen>
        <Header title={t('receipt.title')} />
        <Receipt entitlement={entitlement} unsaved={unsaved} />
      </Screen>
    );
  }
  return (
    <Screen>
      <Header title={title}>
        <Button compact variant="quiet" label={t('restore.open')} onPress={() => setRestoring(true)} />
      </Header>
      <Checkout />
      {restoring && <RestoreDialog onClose={() => setRestoring(false)} />}
    </Screen>
  );
});
