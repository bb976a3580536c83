import { SECOND_MS } from '@video-stamp/model';
import Pause from 'lucide-react-native/icons/pause';
import Play from 'lucide-react-native/icons/play';
import { observer } from 'mobx-react-lite';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { SliderTrack, type SliderProps } from '../../components/controls/SliderTrack';
import { IconButton } from '../../components/IconButton';
import { Text } from '../../components/Text';
import { onStage, space } from '../../theme/tokens';

type Props = Pick<SliderProps, 'min' | 'max' | 'keyStep'> & {
  playhead: { atMs: number; playing: boolean; play(): void; pause(): void; seek(atMs: number): void };
  /** Where the playhead is in the export, and how long that lasts. */
  outputMs: number;
  lengthMs: number;
};

function minutesAndSeconds(ms: number): string {
  const seconds = Math.floor(ms / SECOND_MS);
  return `${Math.floor(seconds / 60)}:${String(seconds % 60).padStart(2, '0')}`;
}

/** Play or pause, a track to drag, and the time. */
export const Scrubber = observer(function Scrubber({ playhead, outputMs, lengthMs, ...range }: Props): ReactElement {
  const { t } = useTranslation('editor');
  const { atMs, playing } = playhead;
  const times = { at: minutesAndSeconds(outputMs), length: minutesAndSeconds(lengthMs) };
  return (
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
        {...range}
        onChange={playhead.seek}
      />
      <Text aria-hidden variant="caption" style={styles.muted}>
        {t('stage.playheadReadout', times)}
      </Text>
    </View>
  );
});

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: space.xs, paddingLeft: space.sm, paddingRight: space.lg },
  muted: { color: onStage.muted },
});
