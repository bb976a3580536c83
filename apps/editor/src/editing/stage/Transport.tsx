import { SECOND_MS } from '@video-stamp/model';
import Pause from 'lucide-react-native/icons/pause';
import Play from 'lucide-react-native/icons/play';
import { observer } from 'mobx-react-lite';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { SliderTrack } from '../../components/controls/SliderTrack';
import { IconButton } from '../../components/IconButton';
import { Text } from '../../components/Text';
import { onStage, space } from '../../theme/tokens';
import type { Playhead } from './Playhead';

type Props = { playhead: Playhead; hasSound: boolean };

function minutesAndSeconds(ms: number): string {
  const seconds = Math.floor(ms / SECOND_MS);
  return `${Math.floor(seconds / 60)}:${String(seconds % 60).padStart(2, '0')}`;
}

export const Transport = observer(function Transport({ playhead, hasSound }: Props): ReactElement {
  const { t } = useTranslation('editor');
  const { atMs, durationMs, playing, usesPlayer } = playhead;
  const times = { at: minutesAndSeconds(atMs), length: minutesAndSeconds(durationMs) };
  return (
    <View>
      {hasSound && !usesPlayer && (
        <Text variant="caption" style={[styles.note, styles.muted]}>
          {t('stage.silent')}
        </Text>
      )}
      <View style={styles.row}>
        <IconButton
          staged
          icon={playing ? Pause : Play}
          label={playing ? t('stage.pause') : t('stage.play')}
          onPress={playing ? playhead.pause : playhead.play}
        />
        <SliderTrack
          staged
          label={t('stage.playhead')}
          value={atMs}
          valueText={t('stage.playheadValue', times)}
          min={0}
          max={durationMs}
          keyStep={SECOND_MS}
          onChange={playhead.seek}
        />
        <Text aria-hidden variant="caption" style={styles.muted}>
          {t('stage.playheadReadout', times)}
        </Text>
      </View>
    </View>
  );
});

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: space.xs, paddingLeft: space.sm, paddingRight: space.lg },
  note: { textAlign: 'center', paddingHorizontal: space.lg, paddingTop: space.xs },
  muted: { color: onStage.muted },
});
