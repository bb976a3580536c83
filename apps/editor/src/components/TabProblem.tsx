import type { Problem } from '@video-stamp/model';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { problemText } from '../i18n';
import { space } from '../theme/tokens';
import { Banner } from './Banner';

/** Why a change failed, under a tab's heading. */
export const TabProblem = ({ problem }: { problem: Problem | null }): ReactElement | null =>
  problem && (
    <View style={styles.problem}>
      <Banner kind="error" text={problemText(problem)} />
    </View>
  );

const styles = StyleSheet.create({ problem: { paddingHorizontal: space.lg, paddingBottom: space.md } });
