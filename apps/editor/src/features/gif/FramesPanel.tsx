import { keptFrames, playedDelay, SECOND_MS, withFrameEdge, type SourceMs } from '@video-stamp/model';
import { observer } from 'mobx-react-lite';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Button } from '../../components/Button';
import { Text } from '../../components/Text';
import type { EditorStore } from '../../editing/EditorStore';
import { Panel } from '../../editing/Panel';
import type { GifPlayhead } from '../../editing/stage/GifPlayhead';
import type { Edge, Range } from '../../editing/trim/range';
import { TrimRange } from '../../editing/trim/TrimRange';
import { decimalText } from '../../i18n';

type Props = { editor: EditorStore; playhead: GifPlayhead };

/** Chooses the frames to keep. The stage shows the end that is being moved. */
export const FramesPanel = observer(function FramesPanel({ editor, playhead }: Props): ReactElement {
  const { t } = useTranslation('gif');
  const { info } = playhead;
  const total = info.delaysMs.length;
  const kept = (): Range => keptFrames(total, editor.edit);
  const { start, end } = kept();
  const playedMs = info.delaysMs.slice(start, end).reduce((sum, delay) => sum + playedDelay(delay), 0);

  const move = (edge: Edge, to: number): void => {
    editor.adjust(withFrameEdge(editor.edit, total, edge, to));
    playhead.seek(edge === 'start' ? kept().start : kept().end - 1);
  };
  const step = (edge: Edge, by: number): void => {
    move(edge, kept()[edge] + by);
    editor.settle();
  };

  return (
    <Panel>
      <TrimRange
        film={{
          source: editor.source,
          framing: editor.edit,
          frameAt: (share) => ({ atMs: 0 as SourceMs, frameIndex: Math.floor(share * total) }),
        }}
        previewBusy={false}
        length={total}
        least={1}
        range={{ start, end }}
        words={{
          start: { label: t('start'), valueText: String(start + 1) },
          end: { label: t('end'), valueText: String(end) },
        }}
        at={() => playhead.index + 0.5}
        onMove={move}
        onSettle={editor.settle}
        onStep={step}
        onSeek={playhead.seek}
      />
      <View style={styles.summary}>
        <Text variant="label" tone="muted" style={styles.words}>
          {t('kept', { count: end - start, total, seconds: decimalText((playedMs / SECOND_MS).toFixed(2)) })}
        </Text>
        <Button
          compact
          variant="quiet"
          label={t('keepAll')}
          disabled={!editor.edit.frames}
          onPress={() => editor.apply({ ...editor.edit, frames: undefined })}
        />
      </View>
    </Panel>
  );
});

const styles = StyleSheet.create({ summary: { flexDirection: 'row', alignItems: 'center' }, words: { flex: 1 } });
