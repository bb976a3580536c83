import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/Button';
import { Dialog } from '../../components/Dialog';
import { Text } from '../../components/Text';
import type { ToolId } from '../../navigation';
import type { PickedFile } from '../../platform/picker.types';
import { TOOLS } from '../../tools';

const OFFERED = TOOLS.filter(({ id }) => id === 'timestamp' || id === 'watermark');
const NAMES_SHOWN = 3;

type Props = { files: readonly PickedFile[]; onChoose(tool: ToolId): void; onCancel(): void };

export function ToolChoice({ files, onChoose, onCancel }: Props): ReactElement {
  const { t } = useTranslation(['incoming', 'tools']);
  const names = files.slice(0, NAMES_SHOWN).map(({ name }) => name);
  return (
    <Dialog title={t('choose', { count: files.length })} onClose={onCancel}>
      <Text tone="muted" numberOfLines={2}>
        {[...names, ...(files.length > NAMES_SHOWN ? ['…'] : [])].join(', ')}
      </Text>
      {OFFERED.map(({ id, icon }) => (
        <Button
          key={id}
          label={t(`tools:${id}.name`)}
          icon={icon}
          variant={id === 'timestamp' ? 'primary' : 'secondary'}
          onPress={() => onChoose(id)}
        />
      ))}
    </Dialog>
  );
}
