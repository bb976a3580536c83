import { useNavigation } from '@react-navigation/native';
import { format } from 'date-fns/format';
import Eye from 'lucide-react-native/icons/eye';
import Trash from 'lucide-react-native/icons/trash';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, StyleSheet, View } from 'react-native';
import { IconButton } from '../../components/IconButton';
import { projectName, resultKind } from '../../components/projects/describe';
import { ProjectPicture } from '../../components/projects/ProjectPicture';
import { useThumbnail } from '../../components/projects/thumbnails';
import { useOpenProject } from '../../components/projects/useOpenProject';
import { Text } from '../../components/Text';
import type { Project } from '../../data/projects.types';
import { problemText } from '../../i18n';
import { space } from '../../theme/tokens';
import { usePalette } from '../../theme/usePalette';
import { findTool } from '../../tools';

const STATUS_TONES = { draft: 'muted', exporting: 'accentText', done: 'good', failed: 'danger' } as const;

export function ProjectRow({ project, onDelete }: { project: Project; onDelete(): void }): ReactElement {
  const { t } = useTranslation(['projects', 'tools']);
  const navigation = useNavigation();
  const open = useOpenProject();
  const palette = usePalette();
  const [{ uri }] = project.sources;
  const name = projectName(project);
  const thumbnail = useThumbnail(uri);
  const tool = findTool(project.type);
  const { status } = project.state;
  const missing = thumbnail.status === 'failed' && thumbnail.problem.code === 'source-missing';
  const statusText = missing ? problemText(thumbnail.problem) : t(`status.${status}`);

  return (
    <View role="listitem" style={[styles.row, { borderColor: palette.hairline }]}>
      <Pressable
        role="button"
        aria-label={t('open', { name })}
        accessibilityHint={statusText}
        onPress={() => open(project)}
        style={({ pressed }) => [styles.main, pressed && { backgroundColor: palette.pressed }]}
      >
        <View style={styles.picture}>
          <ProjectPicture thumbnail={thumbnail} kind={resultKind(project)} />
        </View>
        <View style={styles.words}>
          <Text numberOfLines={1} ellipsizeMode="middle">
            {name}
          </Text>
          <Text variant="caption" tone="muted" numberOfLines={1}>
            {t('edited', { when: format(project.updatedAt, 'd MMM, HH:mm') })}
          </Text>
          <Text variant="caption" tone="muted">
            {tool && `${t(`tools:${tool.id}.name`)} · `}
            <Text variant="caption" tone={missing ? 'danger' : STATUS_TONES[status]}>
              {statusText}
            </Text>
          </Text>
        </View>
      </Pressable>
      <View style={styles.actions}>
        {status === 'done' && (
          <IconButton
            icon={Eye}
            tone="muted"
            label={t('view', { name })}
            onPress={() => navigation.navigate('Viewer', { projectId: project.id })}
          />
        )}
        <IconButton icon={Trash} tone="muted" label={t('remove.label', { name })} onPress={onDelete} />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', marginHorizontal: space.lg, borderTopWidth: 1 },
  main: { flex: 1, flexDirection: 'row', alignItems: 'center', gap: space.md, paddingVertical: space.md },
  picture: { width: 68 },
  words: { flex: 1, gap: 2 },
  actions: { flexDirection: 'row', marginRight: -space.md },
});
