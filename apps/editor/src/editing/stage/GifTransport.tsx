import Pause from 'lucide-react-native/icons/pause';
import Play from 'lucide-react-native/icons/play';
import { observer } from 'mobx-react-lite';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { IconButton } from '../../components/IconButton';
import { Text } from '../../components/Text';
import { onStage, space } from '../../theme/tokens';
import type { GifPlayhead } from './GifPlayhead';

export const GifTransport = observer(function GifTransport({ playhead }: { playhead: GifPlayhead }): ReactElement {
  const { t } = useTranslation(['gif', 'editor']);
  const { index, playing, info, start, end } = playhead;
  return (
    <View style={styles.row}>
      <IconButton
        staged
        icon={playing ? Pause : Play}
        label={t(playing ? 'editor:stage.pause' : 'editor:stage.play')}
        disabled={end - start < 2}
        onPress={playing ? playhead.pause : playhead.play}
      />
      <Text variant="caption" style={styles.muted}>
        {t('position', { number: index + 1, total: info.delaysMs.length })}
      </Text>
    </View>
  );
});

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    paddingLeft: space.sm,
    paddingRight: space.lg,
  },
  muted: { color: onStage.muted },
});
