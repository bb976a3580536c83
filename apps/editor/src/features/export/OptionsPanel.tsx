import { mayExportAt, needsAppMark, QUALITIES, stampsOf, type Resolution } from '@video-stamp/model';
import { observer } from 'mobx-react-lite';
import { useState, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Banner } from '../../components/Banner';
import { Button } from '../../components/Button';
import { Choice } from '../../components/controls/Choice';
import { Toggle } from '../../components/controls/Toggle';
import { Text } from '../../components/Text';
import { UpgradePrompt, type UpgradeReason } from '../../components/UpgradePrompt';
import { lengthText } from '../../i18n/times';
import { entitlementStore } from '../../stores/entitlement';
import { space } from '../../theme/tokens';
import type { ExportStore } from './ExportStore';
import { formatOf } from './forecast';
import { Panel } from './Panel';
import { Warnings } from './Warnings';
import { sizeText } from './words';

function Group({ name, result, children }: { name: string; result: string; children?: ReactNode }): ReactElement {
  return (
    <View style={styles.group}>
      <View style={styles.heading}>
        <Text variant="eyebrow" tone="muted">
          {name}
        </Text>
        <Text variant="label" aria-live="polite">
          {result}
        </Text>
      </View>
      {children}
    </View>
  );
}

export const OptionsPanel = observer(function OptionsPanel({ store }: { store: ExportStore }): ReactElement {
  const { t } = useTranslation(['exporting', 'slideshow', 'limits']);
  const [prompt, setPrompt] = useState<UpgradeReason | null>(null);
  const { project, options } = store;
  const { plan, bytes, resolutions, hasLocation } = store.forecast;
  const format = formatOf(project);
  const lossless = format === 'png' || format === 'gif';
  const start = t(store.state.status === 'failed' ? 'retry' : 'start');
  const unkept = stampsOf(project.edit).some(({ style }) => style.showCoordinates)
    ? 'locationPrinted'
    : 'locationDropped';
  const isLocked = (resolution: Resolution): boolean => !mayExportAt(entitlementStore.value, resolution);
  const chooseResolution = (resolution: Resolution): void => {
    store.choose({ resolution });
    if (isLocked(resolution)) setPrompt('resolution');
  };
  return (
    <Panel
      actions={<Button variant="primary" label={start} disabled={store.lacksTime} onPress={() => void store.start()} />}
    >
      <Warnings store={store} />
      {plan.kind === 'video' && (
        <Group
          name={t('length.label')}
          result={t(`length.${plan.sound.kind}`, { length: lengthText(plan.durationMs) })}
        />
      )}
      {plan.kind === 'slideshow' && (
        <Group
          name={t('length.label')}
          result={t(`slideshow:length.${project.show?.settings.musicUri ? 'music' : 'silent'}`, {
            length: lengthText(plan.durationMs),
          })}
        />
      )}
      <Group name={t('resolution.label')} result={t('pixels', plan.size)}>
        {resolutions.length > 1 && (
          <Choice
            label={t('resolution.label')}
            options={resolutions.map((value) => ({
              value,
              label: t(`resolution.${value}`),
              tag: isLocked(value) ? t('limits:pro') : undefined,
            }))}
            value={options.resolution}
            onChange={chooseResolution}
          />
        )}
      </Group>
      <Group
        name={t(lossless ? 'quality.lossless' : 'quality.label')}
        result={t('estimate', { format: format.toUpperCase(), size: sizeText(t, bytes) })}
      >
        {!lossless && (
          <Choice
            label={t('quality.label')}
            options={QUALITIES.map((value) => ({ value, label: t(`quality.${value}`) }))}
            value={options.quality}
            onChange={(quality) => store.choose({ quality })}
          />
        )}
      </Group>
      {hasLocation && (
        <Toggle
          label={t('keepLocation')}
          hint={t(options.keepLocation ? 'locationKept' : unkept)}
          value={options.keepLocation}
          onChange={(keepLocation) => store.choose({ keepLocation })}
        />
      )}
      {needsAppMark(entitlementStore.value) && (
        <Banner
          kind="info"
          text={t('limits:marked')}
          action={{ label: t('limits:removeMark'), onPress: () => setPrompt('mark') }}
        />
      )}
      {prompt && <UpgradePrompt reason={prompt} onClose={() => setPrompt(null)} />}
    </Panel>
  );
});

const styles = StyleSheet.create({
  group: { gap: space.sm },
  heading: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'baseline', justifyContent: 'space-between' },
});
