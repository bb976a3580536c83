import { SECOND_MS, toOutputMs, type SoundPlan } from '@video-stamp/model';
import { observer } from 'mobx-react-lite';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { SoundTrack } from '../sound/SoundTrack';
import type { Playhead } from './Playhead';
import { Scrubber } from './Scrubber';
import { StageNote } from './StageNote';

type Props = { playhead: Playhead; sound: SoundPlan };

/** Plays and scrubs the edit. Its times are the export's. */
export const Transport = observer(function Transport({ playhead, sound }: Props): ReactElement {
  const { t } = useTranslation('editor');
  const { outputMs, stretch, playing, usesPlayer } = playhead;
  return (
    <View>
      {sound.kind === 'replaced' && (
        <SoundTrack key={sound.uri} path={sound.uri} playing={playing} atMs={outputMs} loop />
      )}
      {sound.kind === 'own' && !usesPlayer && <StageNote text={t('stage.silent')} />}
      <Scrubber
        playhead={playhead}
        outputMs={outputMs}
        lengthMs={toOutputMs(stretch.end, stretch)}
        min={stretch.start}
        max={stretch.end}
        keyStep={SECOND_MS * stretch.speed}
      />
    </View>
  );
});
