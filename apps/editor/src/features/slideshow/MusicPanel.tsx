import { latestMusicOffset, SECOND_MS } from '@video-stamp/model';
import Music from 'lucide-react-native/icons/music';
import Trash from 'lucide-react-native/icons/trash';
import { observer } from 'mobx-react-lite';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Banner } from '../../components/Banner';
import { Button } from '../../components/Button';
import { Slider } from '../../components/controls/Slider';
import { Toggle } from '../../components/controls/Toggle';
import { IconButton } from '../../components/IconButton';
import { Text } from '../../components/Text';
import { Panel } from '../../editing/Panel';
import { SoundFile } from '../../editing/sound/SoundFile';
import type { SoundPicker } from '../../editing/sound/useSoundPicker';
import { useLatestAnswer } from '../../editing/useLatestAnswer';
import { problemText } from '../../i18n';
import { lengthText } from '../../i18n/times';
import { engine } from '../../platform/engine';
import { space } from '../../theme/tokens';
import type { SlideshowStore } from './SlideshowStore';

type Props = { store: SlideshowStore; picker: SoundPicker };

const Chosen = observer(function Chosen({ store, picker, path }: Props & { path: string }): ReactElement {
  const { t } = useTranslation('slideshow');
  const { musicOffsetMs, musicLoop, fadeOut } = store.settings;
  const { lengthMs } = store.playhead;
  const latest = latestMusicOffset(useLatestAnswer(engine.inspectSound, { uri: path }).answer?.result.durationMs ?? 0);
  const describe = (musicMs: number): string => {
    const fate = musicMs - musicOffsetMs >= lengthMs ? 'cut' : musicLoop ? 'loops' : 'short';
    return t(`music.${fate}`, { length: lengthText(musicMs - musicOffsetMs) });
  };
  return (
    <View>
      <View style={styles.file}>
        <View style={styles.fill}>
          <SoundFile path={path} describe={describe} onChange={picker.pick} />
        </View>
        <IconButton
          icon={Trash}
          tone="muted"
          label={t('music.remove')}
          onPress={() => store.set({ musicUri: undefined, musicOffsetMs: 0 })}
        />
      </View>
      {latest > 0 && (
        <Slider
          label={t('music.start')}
          value={musicOffsetMs}
          valueText={lengthText(musicOffsetMs)}
          min={0}
          max={latest}
          step={SECOND_MS / 2}
          keyStep={SECOND_MS}
          onChange={(offsetMs) => store.adjust({ musicOffsetMs: offsetMs })}
          onSettle={store.editor.settle}
        />
      )}
      <Toggle label={t('music.loop')} value={musicLoop} onChange={(on) => store.set({ musicLoop: on })} />
      <Toggle label={t('music.fade')} value={fadeOut} onChange={(on) => store.set({ fadeOut: on })} />
    </View>
  );
});

export const MusicPanel = observer(function MusicPanel({ store, picker }: Props): ReactElement {
  const { t } = useTranslation(['slideshow', 'video']);
  const { musicUri } = store.settings;
  return (
    <Panel>
      {picker.problem && (
        <Banner
          kind="error"
          text={problemText(picker.problem)}
          action={{ label: t('dismiss'), onPress: picker.dismiss }}
        />
      )}
      {musicUri === undefined || picker.checking ? (
        <View style={styles.none}>
          <Text role="status" tone="muted" style={styles.centred}>
            {t(picker.checking ? 'video:sound.checking' : 'music.none')}
          </Text>
          <Button icon={Music} label={t('music.choose')} busy={picker.checking} onPress={picker.pick} />
        </View>
      ) : (
        <Chosen key={musicUri} store={store} picker={picker} path={musicUri} />
      )}
    </Panel>
  );
});

const styles = StyleSheet.create({
  fill: { flex: 1 },
  file: { flexDirection: 'row', alignItems: 'center', marginRight: -space.md, paddingBottom: space.xs },
  centred: { textAlign: 'center' },
  none: { alignItems: 'center', gap: space.lg },
});
