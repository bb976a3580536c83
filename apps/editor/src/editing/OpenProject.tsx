import { useNavigation } from '@react-navigation/native';
import { toProblem, type Problem } from '@video-stamp/model';
import ImageOff from 'lucide-react-native/icons/image-off';
import { useEffect, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, StyleSheet } from 'react-native';
import { Button } from '../components/Button';
import { EmptyState } from '../components/EmptyState';
import { Header } from '../components/Header';
import { Icon } from '../components/Icon';
import { Screen } from '../components/Screen';
import { projects } from '../data/projects';
import { problemText } from '../i18n';
import { files } from '../platform/files';
import { usePalette } from '../theme/usePalette';
import { EditorStore } from './EditorStore';

type Opening =
  | { status: 'loading' }
  | { status: 'open'; editor: EditorStore }
  | { status: 'gone' | 'missing' }
  | { status: 'failed'; problem: Problem };

async function open(projectId: string): Promise<Opening> {
  try {
    const project = await projects.find(projectId);
    if (!project) return { status: 'gone' };
    const present = await Promise.all(project.sources.map(({ uri }) => files.exists(uri)));
    return present.every(Boolean)
      ? { status: 'open', editor: new EditorStore(project, projects) }
      : { status: 'missing' };
  } catch (error) {
    return { status: 'failed', problem: toProblem(error) };
  }
}

type Props = { projectId: string; children(editor: EditorStore): ReactElement };

/** Opens a project for an editor, and stands in for that editor while it loads or if it cannot. Key it by the id. */
export function OpenProject({ projectId, children }: Props): ReactElement {
  const { t } = useTranslation(['editor', 'common']);
  const { muted } = usePalette();
  const navigation = useNavigation();
  const [opening, setOpening] = useState<Opening>({ status: 'loading' });

  useEffect(() => {
    void open(projectId).then(setOpening);
  }, [projectId]);

  if (opening.status === 'open') return children(opening.editor);
  return (
    <Screen>
      <Header />
      {opening.status === 'loading' ? (
        <ActivityIndicator aria-label={t('common:loading')} color={muted} style={styles.fill} />
      ) : (
        <EmptyState
          picture={<Icon icon={ImageOff} size="lg" tone="accentText" />}
          title={t(`${opening.status}.title`)}
          text={opening.status === 'failed' ? problemText(opening.problem) : t(`${opening.status}.text`)}
        >
          <Button
            variant="primary"
            label={t('home')}
            onPress={() => navigation.navigate('Tabs', { screen: 'Home' }, { pop: true })}
          />
        </EmptyState>
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({ fill: { flex: 1 } });
