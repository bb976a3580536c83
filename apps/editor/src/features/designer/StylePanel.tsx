import ImageUp from 'lucide-react-native/icons/image-up';
import { observer } from 'mobx-react-lite';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/Button';
import { Text } from '../../components/Text';
import { TextStyleControls } from '../../editing/design/TextStyleControls';
import { Panel } from '../../editing/Panel';
import type { DesignerStore } from './DesignerStore';
import { NoLayers } from './NoLayers';

type Props = { designer: DesignerStore; pickImage(use: (uri: string) => void): void };

export const StylePanel = observer(function StylePanel({ designer, pickImage }: Props): ReactElement {
  const { t } = useTranslation('designer');
  if (!designer.chosen) return <NoLayers />;
  const { id, layer } = designer.chosen;
  if (layer.kind === 'text') {
    return (
      <Panel>
        <TextStyleControls
          style={layer.style}
          onChange={(style) => designer.adjustContent(id, { ...layer, style })}
          onSettle={designer.settle}
        />
      </Panel>
    );
  }
  const replace = (uri: string): void => designer.replaceImage(id, uri);
  return (
    <Panel>
      <Text tone="muted">{t('layers.imageHasNoStyle')}</Text>
      <Button icon={ImageUp} label={t('layers.replace')} onPress={() => pickImage(replace)} />
    </Panel>
  );
});
