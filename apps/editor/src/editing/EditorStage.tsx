import { observer } from 'mobx-react-lite';
import type { ComponentProps, ReactElement } from 'react';
import type { EditorStore } from './EditorStore';
import { SlideStage } from './slides/SlideStage';
import { Stage } from './stage/Stage';

type Props = Omit<ComponentProps<typeof Stage>, 'source' | 'counter' | 'edit'> & { editor: EditorStore };

/** An editor's picture. It reads the edit by itself, so that a change to that leaves the screen around it alone. */
export const EditorStage = observer(function EditorStage({ editor, ...stage }: Props): ReactElement {
  const { slidePlayhead, batch, source, edit } = editor;
  return slidePlayhead ? (
    <SlideStage playhead={slidePlayhead} edit={edit} handling={stage.handling} />
  ) : (
    <Stage key={batch?.file.id} source={source} counter={batch?.counter} edit={edit} {...stage} />
  );
});
