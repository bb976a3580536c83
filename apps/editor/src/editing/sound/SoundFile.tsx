import Music from 'lucide-react-native/icons/music';
import { observer } from 'mobx-react-lite';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Button } from '../../components/Button';
import { Icon } from '../../components/Icon';
import { Text } from '../../components/Text';
import { problemText } from '../../i18n';
import { engine } from '../../platform/engine';
import { nameOf } from '../../platform/pathParts';
import { space } from '../../theme/tokens';
import { useLargeText } from '../../theme/useLargeText';
import { useLatestAnswer } from '../useLatestAnswer';

type Props = {
  path: string;
  /** Says what becomes of a sound of this length. */
  describe(durationMs: number): string;
  onChange(): void;
};

/** The chosen sound, and the way to another. */
export const SoundFile = observer(function SoundFile({ path, describe, onChange }: Props): ReactElement {
  const { t } = useTranslation('video');
  const large = useLargeText();
  const { answer, problem } = useLatestAnswer(engine.inspectSound, { uri: path });
  return (
    <View style={large ? styles.stacked : styles.row}>
      {!large && <Icon icon={Music} tone="muted" />}
      <View style={!large && styles.words}>
        <Text numberOfLines={1} ellipsizeMode="middle">
          {nameOf(path)}
        </Text>
        <Text variant="caption" tone={problem ? 'danger' : 'muted'}>
          {problem ? problemText(problem) : answer && describe(answer.result.durationMs)}
        </Text>
      </View>
      <Button compact label={t('sound.change')} onPress={onChange} />
    </View>
  );
});

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: space.md },
  stacked: { gap: space.sm },
  words: { flex: 1 },
});
