import { useNavigation } from '@react-navigation/native';
import type { RenderResult } from '@video-stamp/model';
import Eye from 'lucide-react-native/icons/eye';
import Share from 'lucide-react-native/icons/share';
import { observer } from 'mobx-react-lite';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Banner } from '../../components/Banner';
import { Button } from '../../components/Button';
import { nameOf } from '../../platform/pathParts';
import { settingsStore } from '../../stores/settings';
import type { Delivery } from './Delivery';
import { DeliveryTrouble } from './DeliveryTrouble';
import { Outcome } from './Outcome';
import { Actions, Panel } from './Panel';
import { useFinish } from './useFinish';
import { Notices } from './Warnings';
import { sizeText } from './words';

type Props = { projectId: string; result: RenderResult; delivery: Delivery };

export const DonePanel = observer(function DonePanel({ projectId, result, delivery }: Props): ReactElement {
  const { t } = useTranslation(['exporting', 'projects']);
  const navigation = useNavigation();
  const status = delivery.status === 'denied' ? 'unsaved' : delivery.status;
  const unsaved = status === 'unsaved';
  const finish = useFinish();
  const actions = (
    <Actions>
      {delivery.canShare && <Button icon={Share} label={t('share')} onPress={() => void delivery.share()} />}
      <Button icon={Eye} label={t('open')} onPress={() => navigation.navigate('Viewer', { projectId })} />
      <Button variant={unsaved ? 'secondary' : 'primary'} label={t('done')} onPress={finish} />
      {unsaved && <Button variant="primary" label={t('saveAgain')} onPress={() => void delivery.save()} />}
    </Actions>
  );
  return (
    <Panel actions={actions}>
      <Outcome
        status={status}
        summary={t('summary', { name: nameOf(result.outputUri), size: sizeText(t, result.bytes) })}
      />
      <DeliveryTrouble problem={delivery.problem} denied={delivery.status === 'denied'} />
      <Notices notices={result.notices} />
      {settingsStore.values.removeExportedOriginals && <Banner kind="info" text={t('projects:willRemove')} />}
    </Panel>
  );
});
