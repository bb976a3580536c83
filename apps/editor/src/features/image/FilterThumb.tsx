import { frameOf, NO_ADJUSTMENTS, pictureEditOf, shortSide, type FilterName, type SourceMs } from '@video-stamp/model';
import { observer } from 'mobx-react-lite';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Bitmap } from '../../editing/Bitmap';
import type { EditorStore } from '../../editing/EditorStore';
import { toDevicePixels } from '../../editing/stage/pixels';
import { useLatestAnswer } from '../../editing/useLatestAnswer';
import { engine } from '../../platform/engine';
import { radius, space } from '../../theme/tokens';
import { usePalette } from '../../theme/usePalette';

/** On common phones, this leaves a thumbnail cut by the edge, which shows that there are more. */
const SIDE = 2 * space.xl;

type Props = { editor: EditorStore; name: FilterName };

/** The middle of the user's photo under one filter. */
export const FilterThumb = observer(function FilterThumb({ editor, name }: Props): ReactElement {
  const { raised } = usePalette();
  const frame = frameOf(editor.info, editor.edit);
  const scale = SIDE / shortSide(frame);
  const size = { width: frame.width * scale, height: frame.height * scale };
  const { answer } = useLatestAnswer(engine.frame, {
    uri: editor.source.uri,
    atMs: 0 as SourceMs,
    within: toDevicePixels(size),
    edit: { ...pictureEditOf(editor.edit), filters: [{ name, intensity: 1 }], adjust: NO_ADJUSTMENTS, overlays: [] },
  });
  return (
    <View style={[styles.window, { backgroundColor: raised }]}>
      <View style={size}>{answer && <Bitmap uri={answer.result.uri} />}</View>
    </View>
  );
});

const styles = StyleSheet.create({
  window: {
    width: SIDE,
    height: SIDE,
    alignItems: 'center',
    justifyContent: 'center',
    overflow: 'hidden',
    borderRadius: radius.picture,
  },
});
