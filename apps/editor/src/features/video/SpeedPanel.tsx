import { SPEEDS } from '@video-stamp/model';
import { observer } from 'mobx-react-lite';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Option } from '../../components/controls/Option';
import { Text } from '../../components/Text';
import { Panel } from '../../editing/Panel';
import { decimalText, noticeText } from '../../i18n';
import { lengthText } from '../../i18n/times';
import { space, TARGET } from '../../theme/tokens';
import { Note } from '../../editing/Note';
import type { VideoStore } from './VideoStore';

export const SpeedPanel = observer(function SpeedPanel({ video }: { video: VideoStore }): ReactElement {
  const { t } = useTranslation('video');
  const { sound, stretch } = video;
  const notice = sound.kind === 'none' && sound.notices[0];
  return (
    <Panel>
      <View accessible aria-live="polite" style={styles.result}>
        <Text variant="eyebrow" tone="muted">
          {t('speed.result')}
        </Text>
        <Text variant="display">{lengthText(video.lengthMs)}</Text>
      </View>
      <View role="radiogroup" aria-label={t('tools.speed')} style={styles.speeds}>
        {SPEEDS.map((speed) => {
          const [label, chosen] = [t('speed.times', { speed: decimalText(speed) }), speed === stretch.speed];
          return (
            <Option
              key={speed}
              label={label}
              chosen={chosen}
              onChoose={() => video.change({ speed })}
              style={styles.speed}
            >
              <Text variant="label" tone={chosen ? 'accentText' : 'text'}>
                {label}
              </Text>
            </Option>
          );
        })}
      </View>
      <View style={styles.note}>
        {notice && <Note tone="accentText" text={noticeText(notice)} />}
        {sound.kind !== 'none' && <Note text={t(sound.kind === 'own' ? 'speed.pitchKept' : 'speed.ownPace')} />}
      </View>
    </Panel>
  );
});

const styles = StyleSheet.create({
  result: { alignItems: 'center' },
  speeds: { flexDirection: 'row', flexWrap: 'wrap', gap: space.xs },
  speed: { flexGrow: 1, paddingHorizontal: space.xs },
  // It keeps its room when empty, so that the speeds stay under the finger.
  note: { minHeight: TARGET / 2 },
});
