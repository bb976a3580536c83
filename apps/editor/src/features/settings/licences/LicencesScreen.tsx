import { notices, type LicenceNotice } from 'licence-notices';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { SectionList, StyleSheet } from 'react-native';
import { Header } from '../../../components/Header';
import { Screen } from '../../../components/Screen';
import { space } from '../../../theme/tokens';
import { GroupTitle, Ruled } from '../Group';
import { SettingRow } from '../SettingRow';
import { LicenceSheet } from './LicenceSheet';

const SECTIONS = (['codecs', 'fonts', 'libraries'] as const).map((key) => ({
  key,
  data: notices.filter(({ group }) => group === key),
}));

/** A space of no width lets a long name wrap after its scope. */
const breakable = (name: string): string => name.replace('/', '/\u200b');

export function LicencesScreen(): ReactElement {
  const { t } = useTranslation('settings');
  const [open, setOpen] = useState<LicenceNotice | null>(null);
  return (
    <Screen>
      <Header title={t('licences.title')} />
      <SectionList
        sections={SECTIONS}
        keyExtractor={({ name }) => name}
        initialNumToRender={24}
        stickySectionHeadersEnabled={false}
        contentContainerStyle={styles.list}
        renderSectionHeader={({ section }) => <GroupTitle>{t(`licences.${section.key}`)}</GroupTitle>}
        renderItem={({ item }) => (
          <Ruled>
            <SettingRow name={breakable(item.name)} value={item.licence} onPress={() => setOpen(item)} />
          </Ruled>
        )}
      />
      {open && <LicenceSheet notice={open} onClose={() => setOpen(null)} />}
    </Screen>
  );
}

const styles = StyleSheet.create({ list: { paddingHorizontal: space.lg, paddingBottom: space.xl } });
