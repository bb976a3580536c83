import { useNavigation } from '@react-navigation/native';
import type { RenderResult } from '@video-stamp/model';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import CircleDashed from 'lucide-react-native/icons/circle-dashed';
import Eye from 'lucide-react-native/icons/eye';
import Share from 'lucide-react-native/icons/share';
import { observer } from 'mobx-react-lite';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Banner } from '../../components/Banner';
import { Button } from '../../components/Button';
import { Icon } from '../../components/Icon';
import { Text } from '../../components/Text';
import { gallery } from '../../platform/gallery';
import { nameOf } from '../../platform/pathParts';
import { settingsStore } from '../../stores/settings';
import { space } from '../../theme/tokens';
import type { Delivery } from './Delivery';
import { DeliveryTrouble } from './DeliveryTrouble';
import { Panel } from './Panel';
import { Notices } from './Warnings';
import { sizeText } from './words';

const NOT_SAVED = { icon: CircleAlert, tone: 'accentText', title: 'notSaved' } as const;
const OUTCOMES = {
  saving: { icon: CircleDashed, tone: 'muted', title: 'saving' },
  saved: { icon: CircleCheck, tone: 'good', title: `saved.${gallery.destination}` },
  denied: NOT_SAVED,
  unsaved: NOT_SAVED,
} as const;

type Props = { projectId: string; result: RenderResult; delivery: Delivery };

export const DonePanel = observer(function DonePanel({ projectId, result, delivery }: Props): ReactElement {
  const { t } = useTranslation(['exporting', 'projects']);
  const navigation = useNavigation();
  const outcome = OUTCOMES[delivery.status];
  const unsaved = outcome === NOT_SAVED;
  const finish = (): void => navigation.navigate('Tabs', undefined, { pop: true, merge: true });
  const actions = (
    <>
      <View style={styles.pair}>
        {delivery.canShare && (
          <Button icon={Share} label={t('share')} onPress={() => void delivery.share()} style={styles.half} />
        )}
        <Button
          icon={Eye}
          label={t('open')}
          onPress={() => navigation.navigate('Viewer', { projectId })}
          style={styles.half}
        />
      </View>
      <View style={styles.pair}>
        <Button variant={unsaved ? 'secondary' : 'primary'} label={t('done')} onPress={finish} style={styles.half} />
        {unsaved && (
          <Button variant="primary" label={t('saveAgain')} onPress={() => void delivery.save()} style={styles.half} />
        )}
      </View>
    </>
  );
  return (
    <Panel actions={actions}>
      <View role="status" style={styles.outcome}>
        <Icon icon={outcome.icon} size="xl" tone={outcome.tone} />
        <Text variant="title">{t(outcome.title)}</Text>
        <Text variant="caption" tone="muted" style={styles.summary}>
          {t('summary', { name: nameOf(result.outputUri), size: sizeText(t, result.bytes) })}
        </Text>
      </View>
      <DeliveryTrouble delivery={delivery} />
      <Notices notices={result.notices} />
      {settingsStore.values.removeExportedOriginals && <Banner kind="info" text={t('projects:willRemove')} />}
    </Panel>
  );
});

const styles = StyleSheet.create({
  outcome: { alignItems: 'center', gap: space.xs },
  summary: { maxWidth: '100%', textAlign: 'center' },
  pair: { flexDirection: 'row', gap: space.sm },
  half: { flex: 1 },
});
