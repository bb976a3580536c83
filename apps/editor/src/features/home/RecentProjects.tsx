import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, StyleSheet, View } from 'react-native';
import { Button } from '../../components/Button';
import { projectName, resultKind } from '../../components/projects/describe';
import { ProjectPicture } from '../../components/projects/ProjectPicture';
import { useProjectThumbnail } from '../../components/projects/thumbnails';
import { useOpenProject } from '../../components/projects/useOpenProject';
import { Text } from '../../components/Text';
import type { ListedProject, Project } from '../../data/projects.types';
import { DISABLED_OPACITY, radius, space } from '../../theme/tokens';
import { usePalette } from '../../theme/usePalette';

const FRAMES = 4;

function Frame({ project }: { project: Project }): ReactElement {
  const { t } = useTranslation('projects');
  const open = useOpenProject();
  const name = projectName(project);
  const thumbnail = useProjectThumbnail(project);
  return (
    <Pressable
      role="button"
      aria-label={t('open', { name })}
      onPress={() => open(project)}
      style={({ pressed }) => [styles.frame, pressed && styles.pressed]}
    >
      <ProjectPicture thumbnail={thumbnail} kind={resultKind(project)} count={project.batchSize} />
    </Pressable>
  );
}

/** A strip of film, whose frames fill as projects are made. */
export function RecentProjects({ all }: { all: readonly ListedProject[] }): ReactElement {
  const { t } = useTranslation('home');
  const navigation = useNavigation();
  const { raised } = usePalette();
  return (
    <View>
      <View style={styles.heading}>
        <Text role="heading" variant="eyebrow" tone="muted">
          {t('recent')}
        </Text>
        <Button
          compact
          variant="quiet"
          label={t('seeAll')}
          onPress={() => navigation.navigate('Tabs', { screen: 'Projects' })}
          style={styles.seeAll}
        />
      </View>
      <View style={styles.strip}>
        {Array.from({ length: FRAMES }, (_, index) => all[index]?.read()).map((project, index) =>
          project ? (
            <Frame key={project.id} project={project} />
          ) : (
            <View key={index} style={[styles.frame, { backgroundColor: raised }]} />
          ),
        )}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  heading: { flexDirection: 'row', alignItems: 'center', justifyContent: 'space-between' },
  seeAll: { paddingHorizontal: space.md, marginRight: -space.md },
  strip: { flexDirection: 'row', gap: space.sm },
  frame: { flex: 1, borderRadius: radius.picture },
  pressed: { opacity: DISABLED_OPACITY },
});
