import { useNavigation } from '@react-navigation/native';
import { LANGUAGES, STAMP_ZONES, toProblem, type Language, type Problem } from '@video-stamp/model';
import { observer } from 'mobx-react-lite';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View } from 'react-native';
import app from '../../../app.json';
import { Toggle } from '../../components/controls/Toggle';
import { PageTitle } from '../../components/PageTitle';
import { Screen } from '../../components/Screen';
import { TabProblem } from '../../components/TabProblem';
import type { Settings } from '../../data/settings';
import { settingsStore } from '../../stores/settings';
import { useDeviceLanguage } from '../../stores/useDeviceLanguage';
import { space } from '../../theme/tokens';
import { ChoiceRow } from './ChoiceRow';
import { FormatRow } from './FormatRow';
import { Group } from './Group';
import { PlanRow } from './PlanRow';
import { SelfTestRow } from './SelfTestRow';
import { SettingRow } from './SettingRow';

/** Each in its own words, so that anyone can find theirs. */
const LANGUAGE_NAMES: Record<Language, string> = {
  en: 'English',
  es: 'Español',
  de: 'Deutsch',
  fr: 'Français',
  ja: '日本語',
};

export const SettingsScreen = observer(function SettingsScreen(): ReactElement {
  const { t } = useTranslation(['settings', 'common']);
  const navigation = useNavigation();
  const deviceLanguage = useDeviceLanguage();
  const [problem, setProblem] = useState<Problem | null>(null);
  const { values } = settingsStore;

  function change(patch: Partial<Settings>): void {
    setProblem(null);
    settingsStore.change(patch).catch((error: unknown) => setProblem(toProblem(error)));
  }

  return (
    <Screen tab>
      <PageTitle>{t('common:tabs.Settings')}</PageTitle>
      <TabProblem problem={problem} />
      <ScrollView contentContainerStyle={styles.groups}>
        <PlanRow />
        <Group title={t('groups.stamps')}>
          <FormatRow
            format={values.defaultFormat}
            zone={values.defaultZone}
            onChange={(defaultFormat) => change({ defaultFormat })}
          />
          <ChoiceRow
            name={t('zone')}
            value={values.defaultZone}
            onChange={(defaultZone) => change({ defaultZone })}
            options={STAMP_ZONES.map((value) => ({
              value,
              label: t(`common:zone.${value}`),
              hint: t(`zoneHint.${value}`),
            }))}
          />
        </Group>
        <Group title={t('groups.app')}>
          <ChoiceRow
            name={t('language')}
            value={values.language}
            onChange={(language) => change({ language })}
            options={[
              { value: 'device', label: t('deviceLanguage'), hint: LANGUAGE_NAMES[deviceLanguage] },
              ...LANGUAGES.map((value) => ({ value, label: LANGUAGE_NAMES[value] })),
            ]}
          />
          <View style={styles.toggle}>
            <Toggle
              label={t('cache')}
              hint={t('cacheHint')}
              value={values.removeExportedOriginals}
              onChange={(removeExportedOriginals) => change({ removeExportedOriginals })}
            />
          </View>
        </Group>
        <Group title={t('groups.about')}>
          <SettingRow name={t('version')} value={app.expo.version} />
          <SelfTestRow />
          <SettingRow name={t('licences.name')} onPress={() => navigation.navigate('Licences')} />
        </Group>
      </ScrollView>
    </Screen>
  );
});

const styles = StyleSheet.create({
  groups: { paddingHorizontal: space.lg, paddingBottom: space.xl },
  toggle: { paddingVertical: space.md },
});
