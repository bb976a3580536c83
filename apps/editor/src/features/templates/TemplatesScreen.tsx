import { useNavigation } from '@react-navigation/native';
import type { Template } from '@video-stamp/model';
import FileDown from 'lucide-react-native/icons/file-down';
import Plus from 'lucide-react-native/icons/plus';
import Stamp from 'lucide-react-native/icons/stamp';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList, StyleSheet, useWindowDimensions, View } from 'react-native';
import { Banner } from '../../components/Banner';
import { Button } from '../../components/Button';
import { EmptyState } from '../../components/EmptyState';
import { IconButton } from '../../components/IconButton';
import { PageTitle } from '../../components/PageTitle';
import { BlankPrint } from '../../components/Print';
import { Screen } from '../../components/Screen';
import { UpgradePrompt } from '../../components/UpgradePrompt';
import { useTemplates } from '../../stores/useTemplates';
import { CONTENT_WIDTH, space } from '../../theme/tokens';
import { useLargeText } from '../../theme/useLargeText';
import { TemplateOptions } from './TemplateOptions';
import { TemplateTile, TILE_MARGIN } from './TemplateTile';
import { useTemplateActions } from './useTemplateActions';

export function TemplatesScreen(): ReactElement {
  const { t } = useTranslation(['templates', 'common']);
  const navigation = useNavigation();
  const all = useTemplates();
  const actions = useTemplateActions(all ?? []);
  const [chosen, setChosen] = useState<Template | null>(null);
  const columns = (useWindowDimensions().width < CONTENT_WIDTH ? 2 : 3) - (useLargeText() ? 1 : 0);
  const design = (): void => navigation.navigate('Designer');
  const { outcome, busy } = actions;

  return (
    <Screen tab>
      <View style={styles.head}>
        <PageTitle>{t('common:tabs.Templates')}</PageTitle>
        {Boolean(all?.length) && (
          <View style={styles.tools}>
            <IconButton icon={FileDown} label={t('import')} onPress={actions.import} />
            <Button compact variant="primary" icon={Plus} label={t('new')} onPress={design} />
          </View>
        )}
      </View>
      {all?.length === 0 ? (
        <EmptyState picture={<BlankPrint icon={Stamp} />} title={t('empty.title')} text={t('empty.text')}>
          <Button variant="primary" label={t('empty.design')} onPress={design} />
          <Button variant="quiet" icon={FileDown} label={t('import')} onPress={actions.import} />
        </EmptyState>
      ) : (
        <FlatList
          key={columns}
          role="list"
          data={all}
          numColumns={columns}
          windowSize={5}
          contentContainerStyle={styles.grid}
          keyExtractor={({ id }) => id}
          renderItem={({ item }) => (
            <TemplateTile
              template={item}
              columns={columns}
              onEdit={() => navigation.navigate('Designer', { templateId: item.id })}
              onMore={() => setChosen(item)}
            />
          )}
        />
      )}
      {(outcome || busy) && (
        <View style={styles.outcome}>
          {outcome ? (
            <Banner {...outcome} action={{ label: t('dismiss'), onPress: actions.dismiss }} />
          ) : (
            <Banner kind="busy" text={t('working')} />
          )}
        </View>
      )}
      {actions.needsPro && <UpgradePrompt reason="templates" onClose={actions.dismiss} />}
      {chosen && (
        <TemplateOptions
          template={chosen}
          onAct={(action) => actions[action](chosen)}
          onClose={() => setChosen(null)}
        />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  head: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', justifyContent: 'space-between' },
  tools: { flexDirection: 'row', gap: space.xs, marginLeft: 'auto', marginRight: space.lg, marginVertical: space.sm },
  grid: { paddingHorizontal: space.lg - TILE_MARGIN, paddingBottom: space.md },
  outcome: { paddingHorizontal: space.lg, paddingVertical: space.md },
});
