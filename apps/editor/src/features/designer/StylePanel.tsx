import type { SketchLayer } from '@video-stamp/model';
import ImageUp from 'lucide-react-native/icons/image-up';
import { observer } from 'mobx-react-lite';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/Button';
import { TextStyleControls } from '../../editing/design/TextStyleControls';
import { Note } from '../../editing/Note';
import { Panel } from '../../editing/Panel';
import type { DesignerStore } from './DesignerStore';

type Props = { designer: DesignerStore; chosen: SketchLayer; pickImage(use: (uri: string) => void): void };

export const StylePanel = observer(function StylePanel({ designer, chosen, pickImage }: Props): ReactElement {
  const { t } = useTranslation('designer');
  const { id, layer } = chosen;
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
      <Note text={t('layers.imageHasNoStyle')} />
      <Button icon={ImageUp} label={t('layers.replace')} onPress={() => pickImage(replace)} />
    </Panel>
  );
});
