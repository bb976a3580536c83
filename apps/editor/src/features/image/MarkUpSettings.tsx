import Pencil from 'lucide-react-native/icons/pencil';
import { observer } from 'mobx-react-lite';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { TEXT_INKS } from '../../components/controls/inks';
import { Swatches } from '../../components/controls/Swatches';
import { IconButton } from '../../components/IconButton';
import { MarkSliders } from '../../editing/design/MarkSliders';
import { TextStyleControls } from '../../editing/design/TextStyleControls';
import { Note } from '../../editing/Note';
import { PositionPanel } from '../../editing/position/PositionPanel';
import type { MarkUpStore } from './MarkUpStore';
import { Selected } from './Selected';

export const MarkUpSettings = observer(function MarkUpSettings({ store }: { store: MarkUpStore }): ReactElement | null {
  const { t } = useTranslation(['image', 'watermark']);
  const { editor, layer, index } = store;
  if (!layer || index === undefined) return null;
  const style =
    layer.kind === 'text' ? (
      <TextStyleControls style={layer.style} onChange={(to) => store.adjust({ style: to })} onSettle={editor.settle} />
    ) : (
      <>
        <Swatches
          label={t('stickerColour')}
          inks={TEXT_INKS}
          value={layer.color}
          onChange={(color) => store.adjust({ color })}
          onSettle={editor.settle}
        />
        <Note text={t('markHint')} />
      </>
    );
  const size = <MarkSliders layer={layer} onChange={store.adjust} onSettle={editor.settle} />;
  const move = <PositionPanel bare editor={editor} index={index} />;
  return (
    <Selected title={t('tools.markUp')} pages={{ style, size, move }} onRemove={store.remove} onDone={store.deselect}>
      {layer.kind === 'text' && (
        <IconButton icon={Pencil} label={t('watermark:editText')} onPress={store.startTyping} />
      )}
    </Selected>
  );
});
