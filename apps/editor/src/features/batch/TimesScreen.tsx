import { observer } from 'mobx-react-lite';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList, StyleSheet, View } from 'react-native';
import { Button } from '../../components/Button';
import { Header } from '../../components/Header';
import { Screen } from '../../components/Screen';
import { Text } from '../../components/Text';
import type { BatchStore } from '../../editing/batch/BatchStore';
import type { EditorStore } from '../../editing/EditorStore';
import { OpenProject } from '../../editing/OpenProject';
import { Unsaved } from '../../editing/Unsaved';
import type { ScreenProps } from '../../navigation';
import { space } from '../../theme/tokens';
import { TimeRow } from './TimeRow';
import { TimeSheet } from './TimeSheet';

type Props = { editor: EditorStore; batch: BatchStore; onDone(): void };

const Times = observer(function Times({ editor, batch, onDone }: Props): ReactElement {
  const { t } = useTranslation('batch');
  // Fixed, so that a row stays where it is once it has been dealt with.
  const [listed] = useState(() => [...batch.files.keys()].filter((index) => batch.doubtAt(index)));
  const [setting, setSetting] = useState<number | null>(null);
  const { doubtful, included } = batch;
  const missing = doubtful.filter((index) => batch.doubtAt(index) === 'missing');
  const estimates = doubtful.length - missing.length;

  const way = (label: string, without: number[], primary: boolean): ReactElement => (
    <Button
      variant={primary ? 'primary' : 'secondary'}
      label={label}
      disabled={without.length === included.length}
      onPress={() => {
        batch.setLeftOut(without, true);
        void editor.save().then((saved) => saved && onDone());
      }}
    />
  );

  return (
    <Screen>
      <Header title={t('times.title')} />
      <View style={styles.fill}>
        <FlatList
          role="list"
          data={listed}
          keyExtractor={String}
          windowSize={3}
          contentContainerStyle={styles.list}
          ListHeaderComponent={
            <Text tone="muted" style={styles.text}>
              {t('times.text', { count: listed.length })}
            </Text>
          }
          renderItem={({ item }) => <TimeRow batch={batch} index={item} onSet={() => setSetting(item)} />}
        />
        <Unsaved editor={editor} />
      </View>
      <View style={styles.ways}>
        {estimates > 0 && missing.length > 0 && (
          <Text variant="caption" tone="muted" style={styles.note}>
            {t('times.missingGo', { count: missing.length })}
          </Text>
        )}
        {estimates > 0 && way(t('times.accept', { count: estimates }), missing, true)}
        {doubtful.length > 0
          ? way(t('times.leaveAll', { count: doubtful.length }), doubtful, estimates === 0)
          : way(t('times.proceed'), [], true)}
      </View>
      {setting !== null && <TimeSheet batch={batch} index={setting} onClose={() => setSetting(null)} />}
    </Screen>
  );
});

/** Before a batch is exported, the files whose time is missing or estimated. */
export function TimesScreen({ route, navigation }: ScreenProps<'BatchTimes'>): ReactElement {
  const { projectId } = route.params;
  const onDone = (): void => navigation.replace('Export', { projectId });
  return (
    <OpenProject key={projectId} projectId={projectId}>
      {(editor) =>
        editor.batch ? (
          <Times editor={editor} batch={editor.batch} onDone={onDone} />
        ) : (
          <Screen>
            <Header />
          </Screen>
        )
      }
    </OpenProject>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  list: { paddingHorizontal: space.lg },
  text: { paddingBottom: space.md },
  ways: { gap: space.sm, paddingHorizontal: space.lg, paddingVertical: space.md },
  note: { textAlign: 'center' },
});
