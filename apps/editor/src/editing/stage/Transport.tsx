import { SECOND_MS, toOutputMs, type SoundPlan } from '@video-stamp/model';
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
import { SoundTrack } from '../sound/SoundTrack';
import type { Playhead } from './Playhead';
import { StageNote } from './StageNote';

type Props = { playhead: Playhead; sound: SoundPlan };

function minutesAndSeconds(ms: number): string {
  const seconds = Math.floor(ms / SECOND_MS);
  return `${Math.floor(seconds / 60)}:${String(seconds % 60).padStart(2, '0')}`;
}

/** Plays and scrubs the edit. Its times are the export's. */
export const Transport = observer(function Transport({ playhead, sound }: Props): ReactElement {
  const { t } = useTranslation('editor');
  const { atMs, outputMs, stretch, playing, usesPlayer } = playhead;
  const times = { at: minutesAndSeconds(outputMs), length: minutesAndSeconds(toOutputMs(stretch.end, stretch)) };
  return (
    <View>
      {sound.kind === 'replaced' && (
        <SoundTrack key={sound.uri} path={sound.uri} playing={playing} atMs={outputMs} loop />
      )}
      {sound.kind === 'own' && !usesPlayer && <StageNote text={t('stage.silent')} />}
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
          min={stretch.start}
          max={stretch.end}
          keyStep={SECOND_MS * stretch.speed}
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
  muted: { color: onStage.muted },
});
