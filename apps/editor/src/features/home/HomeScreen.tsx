import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View } from 'react-native';
import { PageTitle } from '../../components/PageTitle';
import { useProjects } from '../../components/projects/useProjects';
import { Screen } from '../../components/Screen';
import { Text } from '../../components/Text';
import { space } from '../../theme/tokens';
import { TOOLS } from '../../tools';
import { ClockPrint } from './ClockPrint';
import { RecentProjects } from './RecentProjects';
import { ToolTile } from './ToolTile';

export function HomeScreen(): ReactElement {
  const { t } = useTranslation(['home', 'common']);
  const all = useProjects();
  return (
    <Screen tab>
      <ScrollView contentContainerStyle={styles.page}>
        <PageTitle>{t('common:appName')}</PageTitle>
        {all && (
          <View style={styles.body}>
            <ClockPrint />
            <View role="group" aria-label={t('tools')} style={styles.tools}>
              {TOOLS.map((tool, index) => (
                <ToolTile key={tool.id} tool={tool} large={index < 2} main={index === 0} />
              ))}
            </View>
            {all.length > 0 ? (
              <RecentProjects all={all} />
            ) : (
              <Text variant="caption" tone="muted" style={styles.promise}>
                {t('promise')}
              </Text>
            )}
          </View>
        )}
      </ScrollView>
    </Screen>
  );
}

const styles = StyleSheet.create({
  page: { flexGrow: 1 },
  body: { flexGrow: 1, paddingHorizontal: space.lg, paddingBottom: space.lg, gap: space.sm },
  tools: { flexDirection: 'row', flexWrap: 'wrap', columnGap: space.lg },
  promise: { textAlign: 'center', paddingTop: space.md },
});
