import { SPEEDS } from '@video-stamp/model';
import { observer } from 'mobx-react-lite';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Choice } from '../../components/controls/Choice';
import { Text } from '../../components/Text';
import { Note } from '../../editing/Note';
import { Panel } from '../../editing/Panel';
import { decimalText, noticeText } from '../../i18n';
import { lengthText } from '../../i18n/times';
import { TARGET } from '../../theme/tokens';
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
      <Choice
        label={t('tools.speed')}
        options={SPEEDS.map((value) => ({ value, label: t('speed.times', { speed: decimalText(value) }) }))}
        value={stretch.speed}
        onChange={(speed) => video.change({ speed })}
      />
      <View style={styles.note}>
        {notice && <Note tone="accentText" text={noticeText(notice)} />}
        {sound.kind !== 'none' && <Note text={t(sound.kind === 'own' ? 'speed.pitchKept' : 'speed.ownPace')} />}
      </View>
    </Panel>
  );
});

const styles = StyleSheet.create({
  result: { alignItems: 'center' },

  // It keeps its room when empty, so that the speeds stay under the finger.
  note: { minHeight: TARGET / 2 },
});
