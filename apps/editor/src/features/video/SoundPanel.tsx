import { AUDIO_MODES, type AudioMode, type SoundPlan } from '@video-stamp/model';
import Volume from 'lucide-react-native/icons/volume-2';
import VolumeOff from 'lucide-react-native/icons/volume-x';
import { observer } from 'mobx-react-lite';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Banner } from '../../components/Banner';
import { Choice } from '../../components/controls/Choice';
import { Icon, type Glyph } from '../../components/Icon';
import { Panel } from '../../editing/Panel';
import { SoundFile } from '../../editing/sound/SoundFile';
import type { SoundPicker } from '../../editing/sound/useSoundPicker';
import { noticeText, problemText } from '../../i18n';
import { lengthText } from '../../i18n/times';
import { space, TARGET } from '../../theme/tokens';
import { Note } from '../../editing/Note';
import type { VideoStore } from './VideoStore';

type Props = { video: VideoStore; picker: SoundPicker };

/** A difference in length that is too small to hear. */
const SAME_LENGTH_MS = 50;

export const soundIcon = ({ kind }: SoundPlan): Glyph => (kind === 'none' ? VolumeOff : Volume);

const Outcome = observer(function Outcome({ video, picker }: Props): ReactElement {
  const { t } = useTranslation('video');
  const { sound, lengthMs } = video;
  if (picker.checking) return <Note text={t('sound.checking')} />;
  if (sound.kind === 'own') return <Note text={t('sound.kept')} />;
  if (sound.kind === 'none') {
    if (sound.notices[0]) return <Note tone="accentText" text={noticeText(sound.notices[0])} />;
    return <Note text={t(video.editor.edit.audioMode === 'keep' ? 'sound.none' : 'sound.muted')} />;
  }
  const describe = (soundMs: number): string => {
    const fate = Math.abs(soundMs - lengthMs) < SAME_LENGTH_MS ? 'fits' : soundMs < lengthMs ? 'loops' : 'cut';
    return t(`sound.${fate}`, { length: lengthText(soundMs) });
  };
  return <SoundFile path={sound.uri} describe={describe} onChange={picker.pick} />;
});

export const SoundPanel = observer(function SoundPanel({ video, picker }: Props): ReactElement {
  const { t } = useTranslation('video');
  const { audioMode, audioUri } = video.editor.edit;
  const choose = (mode: AudioMode): void => {
    picker.dismiss();
    // The edit says `replace` only once there is a file, so that it can always be exported.
    if (mode === 'replace' && audioUri === undefined) picker.pick();
    else video.change({ audioMode: mode });
  };
  return (
    <Panel>
      <Choice
        label={t('tools.sound')}
        options={AUDIO_MODES.map((value) => ({ value, label: t(`sound.modes.${value}`) }))}
        value={audioMode}
        onChange={choose}
      />
      <View style={styles.outcome}>
        {picker.problem && <Banner kind="error" text={problemText(picker.problem)} />}
        {!picker.problem && video.sound.kind !== 'replaced' && (
          <View style={styles.icon}>
            <Icon icon={soundIcon(video.sound)} size="xl" tone="muted" />
          </View>
        )}
        <Outcome video={video} picker={picker} />
      </View>
    </Panel>
  );
});

const styles = StyleSheet.create({
  outcome: { minHeight: 2 * TARGET, justifyContent: 'center', gap: space.sm },
  icon: { alignItems: 'center' },
});
