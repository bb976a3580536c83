import {
  deviceZone,
  formatMoment,
  instant,
  isPreset,
  PRESET_FORMATS,
  STAMP_ZONES,
  toProblem,
  type Problem,
} from '@video-stamp/model';
import { observer } from 'mobx-react-lite';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View } from 'react-native';
import { Banner } from '../../components/Banner';
import { PatternSheet } from '../../components/controls/PatternSheet';
import { PageTitle } from '../../components/PageTitle';
import { Screen } from '../../components/Screen';
import type { Settings } from '../../data/settings';
import { problemText } from '../../i18n';
import { settingsStore } from '../../stores/settings';
import { space } from '../../theme/tokens';
import { RuledChoice } from './RuledChoice';

const OWN = 'own';

export const SettingsScreen = observer(function SettingsScreen(): ReactElement {
  const { t } = useTranslation(['settings', 'common', 'timestamp']);
  const [example] = useState(() => instant(Date.now()));
  const [problem, setProblem] = useState<Problem | null>(null);
  const { defaultFormat, defaultZone } = settingsStore.values;
  /** The pattern being written. It is saved when its sheet closes. */
  const [draft, setDraft] = useState<string | null>(null);
  const isOwn = !isPreset(defaultFormat);
  const sampleOf = (format: string): string => formatMoment(example, format, defaultZone, deviceZone);

  function change(patch: Partial<Settings>): void {
    setProblem(null);
    settingsStore.change(patch).catch((error: unknown) => setProblem(toProblem(error)));
  }

  return (
    <Screen tab>
      <PageTitle>{t('common:tabs.Settings')}</PageTitle>
      {problem && (
        <View style={styles.problem}>
          <Banner kind="error" text={problemText(problem)} />
        </View>
      )}
      <ScrollView contentContainerStyle={styles.groups}>
        <RuledChoice
          label={t('format')}
          value={isOwn ? OWN : defaultFormat}
          onChange={(format) => (format === OWN ? setDraft(defaultFormat) : change({ defaultFormat: format }))}
          options={[
            ...PRESET_FORMATS.map((value) => ({ value, label: sampleOf(value), hint: value })),
            {
              value: OWN,
              label: isOwn ? sampleOf(defaultFormat) : t('timestamp:pattern.title'),
              hint: isOwn ? defaultFormat : t('patternHint'),
            },
          ]}
        />
        <RuledChoice
          label={t('zone')}
          value={defaultZone}
          onChange={(zone) => change({ defaultZone: zone })}
          options={STAMP_ZONES.map((value) => ({
            value,
            label: t(`common:zone.${value}`),
            hint: t(`zoneHint.${value}`),
          }))}
        />
      </ScrollView>
      {draft !== null && (
        <PatternSheet
          format={defaultFormat}
          example={example}
          zone={defaultZone}
          onChange={setDraft}
          onClose={() => {
            change({ defaultFormat: draft });
            setDraft(null);
          }}
        />
      )}
    </Screen>
  );
});

const styles = StyleSheet.create({
  problem: { paddingHorizontal: space.lg, paddingBottom: space.md },
  groups: { gap: space.xl, paddingTop: space.sm, paddingBottom: space.xl },
});
