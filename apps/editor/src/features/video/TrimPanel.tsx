import { SECOND_MS, SHORTEST_TRIM_MS, type SourceMs } from '@video-stamp/model';
import { observer } from 'mobx-react-lite';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Button } from '../../components/Button';
import { Halves } from '../../components/controls/Halves';
import { Panel } from '../../editing/Panel';
import { Stepper } from '../../editing/trim/Stepper';
import { TrimRange } from '../../editing/trim/TrimRange';
import { pointText } from '../../i18n/times';
import { space } from '../../theme/tokens';
import { TrimStatus } from './TrimStatus';
import type { VideoStore } from './VideoStore';

type Props = { video: VideoStore };

/** A screen recording's frames can last for seconds on average, and still be short where something moves. */
const LONGEST_STEP_MS = 100;

const FrameStepper = observer(function FrameStepper({ video }: Props): ReactElement {
  const { t } = useTranslation('video');
  const { atMs, atEnd, stretch } = video.playhead;
  return (
    <Stepper
      label={t('trim.frame')}
      valueText={pointText(atMs)}
      canGoBack={atMs > stretch.start}
      canGoOn={!atEnd}
      onStep={video.stepPlayhead}
    />
  );
});

export const TrimPanel = observer(function TrimPanel({ video }: Props): ReactElement {
  const { t } = useTranslation('video');
  const { info, stretch, playhead } = video;
  // A trim no longer than this cannot lose another frame.
  const least = SHORTEST_TRIM_MS - 1 + Math.min(SECOND_MS / info.frameRate, LONGEST_STEP_MS);
  return (
    <Panel>
      <TrimStatus video={video} least={least} />
      <TrimRange
        film={{
          source: video.editor.source,
          framing: video.editor.edit,
          frameAt: (share, slack) => ({
            atMs: (share * info.durationMs) as SourceMs,
            slackMs: slack * info.durationMs,
          }),
        }}
        previewBusy={playhead.playing && !playhead.usesPlayer}
        length={info.durationMs}
        least={least}
        range={stretch}
        words={{
          start: { label: t('trim.start'), valueText: pointText(stretch.start) },
          end: { label: t('trim.end'), valueText: pointText(stretch.end) },
        }}
        at={() => playhead.atMs}
        onMove={video.drag}
        onSettle={video.drop}
        onStep={video.step}
        onSeek={playhead.seek}
      />
      <Halves>
        <FrameStepper video={video} />

        <Button
          compact
          label={t('thumbnail.extract')}
          busy={video.news?.kind === 'saving'}
          onPress={video.extractThumbnail}
          style={styles.extract}
        />
      </Halves>
    </Panel>
  );
});

const styles = StyleSheet.create({
  extract: { paddingHorizontal: space.sm },
});
