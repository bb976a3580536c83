import { useNavigation } from '@react-navigation/native';
import { toProblem, type Problem } from '@video-stamp/model';
import { useEffect, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Dialog } from '../../components/Dialog';
import { Text } from '../../components/Text';
import { problemText } from '../../i18n';
import { incoming } from '../../platform/incoming';
import type { PickedFile } from '../../platform/picker.types';
import { startImport } from '../../stores/startImport';
import { DropOverlay } from './DropOverlay';
import { ToolChoice } from './ToolChoice';

/** Takes files that are shared or dropped, on any screen. Import opens over that screen, whose work stays. */
export function IncomingFiles(): ReactElement | null {
  const { t } = useTranslation('incoming');
  const navigation = useNavigation();
  const [stage, setStage] = useState<'hovering' | 'receiving' | null>(null);
  const [files, setFiles] = useState<PickedFile[]>([]);
  const [fault, setFault] = useState<Problem | 'empty' | null>(null);

  useEffect(
    () =>
      incoming.listen({
        onApproach: setStage,
        onFiles(more) {
          setStage(null);
          setFault(more.length === 0 ? 'empty' : null);
          setFiles((before) => [...before, ...more]);
        },
        onError(error) {
          setStage(null);
          setFault(toProblem(error));
        },
      }),
    [],
  );

  if (stage) return <DropOverlay stage={stage} />;
  if (fault) {
    return (
      <Dialog title={t('failed')} onClose={() => setFault(null)} closeLabel={t('close')}>
        <Text tone="muted">{fault === 'empty' ? t('empty') : problemText(fault)}</Text>
      </Dialog>
    );
  }
  if (files.length === 0) return null;
  return (
    <ToolChoice
      files={files}
      onChoose={(tool) => {
        setFiles([]);
        startImport(navigation, tool, files);
      }}
      onCancel={() => {
        setFiles([]);
        // What this misses is cleared at the next start.
        incoming.discard(files).catch(console.warn);
      }}
    />
  );
}
