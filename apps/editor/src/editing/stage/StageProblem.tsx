import type { Problem } from '@video-stamp/model';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Banner } from '../../components/Banner';
import { problemText } from '../../i18n';
import { space } from '../../theme/tokens';

/** Lies over the picture when the engine could not draw a part of it. */
export function StageProblem({ problem, onRetry }: { problem: Problem; onRetry(): void }): ReactElement {
  const { t } = useTranslation();
  return (
    <View style={[StyleSheet.absoluteFill, styles.centre]}>
      <View style={styles.banner}>
        <Banner kind="error" text={problemText(problem)} action={{ label: t('retry'), onPress: onRetry }} />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  centre: { alignItems: 'center', justifyContent: 'center', pointerEvents: 'box-none' },
  // A tall picture is too narrow for a sentence, so this may reach past it.
  banner: { width: 6 * space.xxl },
});
