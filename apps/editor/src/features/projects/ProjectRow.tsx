import { useNavigation } from '@react-navigation/native';
import Eye from 'lucide-react-native/icons/eye';
import Trash from 'lucide-react-native/icons/trash';
import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, StyleSheet, View } from 'react-native';
import { IconButton } from '../../components/IconButton';
import { hasResult, projectName, resultKind, resultRoute } from '../../components/projects/describe';
import { ProjectPicture } from '../../components/projects/ProjectPicture';
import { useProjectThumbnail } from '../../components/projects/thumbnails';
import { useOpenProject } from '../../components/projects/useOpenProject';
import { Text } from '../../components/Text';
import type { Project } from '../../data/projects.types';
import { whenText } from '../../i18n/dates';
import { space } from '../../theme/tokens';
import { useLargeText } from '../../theme/useLargeText';
import { usePalette } from '../../theme/usePalette';
import { findTool } from '../../tools';
import { useStatus } from './useStatus';

const STATUS_TONES = {
  draft: 'muted',
  exporting: 'accentText',
  done: 'good',
  removed: 'good',
  failed: 'danger',
  missing: 'danger',
} as const;

type Props = { project: Project; onDelete(project: Project): void };

export const ProjectRow = memo(function ProjectRow({ project, onDelete }: Props): ReactElement {
  const { t } = useTranslation(['projects', 'tools']);
  const navigation = useNavigation();
  const open = useOpenProject();
  const palette = usePalette();
  const name = projectName(project);
  const thumbnail = useProjectThumbnail(project);
  const tool = findTool(project.type);
  const status = useStatus(project);
  const large = useLargeText();
  const statusText = t(`status.${status}`);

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
          <ProjectPicture thumbnail={thumbnail} kind={resultKind(project)} count={project.batchSize} />
        </View>
        <View style={styles.words}>
          <Text numberOfLines={1} ellipsizeMode="middle">
            {name}
          </Text>
          <Text variant="caption" tone="muted">
            {t('edited', { when: whenText(project.updatedAt) })}
          </Text>
          <Text variant="caption" tone="muted">
            {tool && `${t(`tools:${tool.id}.name`)} · `}
            <Text variant="caption" tone={STATUS_TONES[status]}>
              {statusText}
            </Text>
          </Text>
        </View>
      </Pressable>
      <View style={[styles.actions, !large && styles.beside]}>
        {hasResult(project) && (
          <IconButton
            icon={Eye}
            tone="muted"
            label={t('view', { name })}
            onPress={() => navigation.navigate(resultRoute(project), { projectId: project.id })}
          />
        )}
        <IconButton icon={Trash} tone="muted" label={t('remove.label', { name })} onPress={() => onDelete(project)} />
      </View>
    </View>
  );
});

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', marginHorizontal: space.lg, borderTopWidth: 1 },
  main: { flex: 1, flexDirection: 'row', alignItems: 'center', gap: space.md, paddingVertical: space.md },
  picture: { width: 68 },
  words: { flex: 1, gap: 2 },
  actions: { marginRight: -space.md },
  beside: { flexDirection: 'row' },
});
